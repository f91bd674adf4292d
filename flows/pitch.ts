import type {UnknownAction} from '@reduxjs/toolkit';
import {playbackChanged} from '../slices/playback';
import {preferencesChanged} from '../slices/preferences';
import {scaleChanged} from '../slices/scale';
import {selectShownScale} from '../slices/selectors';
import type {Flow} from './flow';

/** Hidden notes are places on the neck, so they mean nothing once the shown key has moved. */
const retune =
  (action: UnknownAction): Flow =>
  (dispatch, getState) => {
    const before = selectShownScale(getState()).keyRoot;
    dispatch(action);
    if (selectShownScale(getState()).keyRoot !== before) {
      dispatch(scaleChanged({hiddenNotes: []}));
    }
  };

export const setPitch = (pitchSemitones: number): Flow => retune(playbackChanged({pitchSemitones}));

export const setSpeedAndPitch = (speedPct: number, pitchSemitones: number): Flow =>
  retune(playbackChanged({speedPct, pitchSemitones}));

export const setFollowPitch = (followPitch: boolean): Flow =>
  retune(preferencesChanged({followPitch}));
