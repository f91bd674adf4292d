import {createSelector} from '@reduxjs/toolkit';
import {type ABLoop, rangeOf} from '../records/abLoop';
import {type Song, tempoOf} from '../records/song';
import {pitchClass, type Scale} from '../theory/scales';
import type {State} from './root';

export function selectSong({songs, transport}: State): Song | undefined {
  return transport.songId === null ? undefined : songs[transport.songId];
}

export function selectTempo(state: State): number | null {
  const song = selectSong(state);
  return song ? tempoOf(song) : null;
}

/** The tempo as heard, at the nominal speed. */
export function selectHeardTempo(state: State): number | null {
  const bpm = selectTempo(state);
  return bpm === null ? null : (bpm * state.playback.speedPct) / 100;
}

/** How far "Follow pitch" moves the keys on screen. */
export function selectKeyShift({preferences, playback}: State): number {
  return preferences.followPitch ? playback.pitchSemitones : 0;
}

export const selectShownScale = createSelector(
  [(state: State) => state.scale.type, (state: State) => state.scale.keyRoot, selectKeyShift],
  (type, keyRoot, shift): Scale => ({type, keyRoot: pitchClass(keyRoot + shift)}),
);

/** The loaded song's markers; empty ones if it has none yet. */
export const selectAbLoop = createSelector(
  [(state: State) => state.transport.songId, (state: State) => state.abLoops],
  (songId, abLoops): ABLoop | null =>
    songId === null ? null : (abLoops[songId] ?? {songId, enabled: false}),
);

export const selectLoopedRange = createSelector([selectAbLoop], loop =>
  loop?.enabled ? rangeOf(loop) : null,
);
