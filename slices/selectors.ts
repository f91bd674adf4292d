import {createSelector} from '@reduxjs/toolkit';
import {type ABLoop, playedRange} from '../records/abLoop';
import type {Beats} from '../records/beats';
import {centsOutOfTune, type Song, tempoOf} from '../records/song';
import {FORMULAS, type Key, pitchClass, type Scale} from '../theory/scales';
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

/** How far the loaded song is above A440, if "Tune to A440" is on offer for it. */
export function selectCentsOutOfTune(state: State): number | null {
  const song = selectSong(state);
  return song ? centsOutOfTune(song) : null;
}

/** How far "Follow pitch" moves the keys on screen. */
export function selectKeyShift({preferences, playback}: State): number {
  return preferences.followPitch ? playback.pitchSemitones : 0;
}

/** The chosen key and mode, before any shift. */
export const selectScaleKey = createSelector(
  [(state: State) => state.scale.keyRoot, (state: State) => FORMULAS[state.scale.type].mode],
  (keyRoot, mode): Key => ({keyRoot, mode}),
);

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

export const selectLoopedRange = createSelector([selectAbLoop, selectBeats], (loop, beats) =>
  loop?.enabled ? playedRange(loop, beats) : null,
);

/** From bar 1 at 0 ms to the beat on which the loop comes round. */
const selectLoopBeats = createSelector(
  [
    (state: State) => selectSong(state)?.source === 'loop',
    (state: State) => selectSong(state)?.bpm,
    (state: State) => selectSong(state)?.durationMs ?? 0,
  ],
  (isLoop, bpm, durationMs): Beats | null =>
    isLoop && bpm
      ? Array.from(
          {length: Math.round((durationMs * bpm) / 60000) + 1},
          (_, n) => (n * 60000) / bpm,
        )
      : null,
);

/** Undefined until the loaded song has been tracked at its present tempo. */
function selectTrackedBeats(state: State): Beats | null | undefined {
  const {tracked} = state.analysis;
  return tracked?.songId === state.transport.songId && tracked.bpm === selectTempo(state)
    ? tracked.beats
    : undefined;
}

/** The loaded song's beats; null where there is no trustworthy beat, or none yet. */
export function selectBeats(state: State): Beats | null {
  return selectLoopBeats(state) ?? selectTrackedBeats(state) ?? null;
}

/** With 'bars', the first beat and every fourth after it starts a bar. */
export function selectBeatStatus(state: State): 'bars' | 'beats' | 'tracking' | 'none' {
  if (selectBeats(state)) {
    return selectLoopBeats(state) ? 'bars' : 'beats';
  }
  const isDue = selectTempo(state) !== null && selectTrackedBeats(state) === undefined;
  return isDue || selectSong(state)?.analysisState === 'running' ? 'tracking' : 'none';
}
