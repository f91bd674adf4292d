import {centsOutOfTune, detectedKeyOf, isSameKey, isUsableTempo, keyOf} from '../records/song';
import {keyApplied} from '../slices/scale';
import {selectScaleKey, selectSong} from '../slices/selectors';
import {songChanged} from '../slices/songs';
import type {Key} from '../theory/scales';
import type {Flow} from './flow';
import {rememberKey} from './songKey';

/** Null goes back to what was detected. A scale that shows the song's key moves with it. */
export const correctKey =
  (key: Key | null): Flow =>
  (dispatch, getState) => {
    const song = selectSong(getState());
    if (!song) {
      return;
    }
    const detected = detectedKeyOf(song);
    const next = key ?? detected;
    dispatch(
      songChanged({id: song.id, correctedKey: key && !isSameKey(key, detected) ? key : undefined}),
    );
    if (next && isSameKey(selectScaleKey(getState()), keyOf(song))) {
      dispatch(keyApplied(next));
      dispatch(rememberKey());
    }
  };

/** Null goes back to what was detected. */
export const correctTempo =
  (bpm: number | null): Flow =>
  (dispatch, getState) => {
    const song = selectSong(getState());
    if (song && (bpm === null || isUsableTempo(bpm))) {
      dispatch(
        songChanged({
          id: song.id,
          correctedBpm: bpm === null || bpm === song.bpm ? undefined : bpm,
        }),
      );
    }
  };

export const tuneToA440 =
  (on: boolean): Flow =>
  (dispatch, getState) => {
    const song = selectSong(getState());
    const cents = song && centsOutOfTune(song);
    if (song && cents) {
      dispatch(songChanged({id: song.id, tuneCents: on ? -cents : undefined}));
    }
  };
