import {createSelector} from '@reduxjs/toolkit';
import {passagesOf} from '../../loops/chart';
import {findLoop} from '../../loops/songs';
import type {State} from '../../slices/root';
import {selectLoopedRange} from '../../slices/selectors';
import {pitchClass} from '../../theory/scales';

/** The loaded loop's chords, and the key that they are heard in. Null for an import. */
export const selectChart = createSelector(
  [
    (state: State) => state.transport.songId,
    (state: State) => state.playback.pitchSemitones,
    selectLoopedRange,
  ],
  (songId, shift, range) => {
    const loop = songId === null ? undefined : findLoop(songId);
    if (!loop) {
      return null;
    }
    const key = {keyRoot: pitchClass(loop.keyRoot + shift), mode: loop.mode};
    return {key, bars: loop.bars, passages: passagesOf(loop, range)};
  },
);
