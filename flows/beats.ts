import {createSelector} from '@reduxjs/toolkit';
import {beatsOf} from '../analysis/beats';
import {type Rhythm, rhythmOf} from '../analysis/rhythm';
import type {Beats} from '../records/beats';
import {beatsTracked} from '../slices/analysis';
import type {State} from '../slices/root';
import {selectSong, selectTempo} from '../slices/selectors';
import {type FlowStore, type Services, watch} from './flow';
import {inTurns} from './inTurns';

/** Null while another song is on its way, which needs the memory, and so also between two loads. */
function selectImportId(state: State): string | null {
  const song = selectSong(state);
  return song?.source === 'library' && state.transport.loadingId === null ? song.id : null;
}

/** Key and tempo are shown first. */
const selectJob = createSelector(
  [selectImportId, selectTempo, (state: State) => selectSong(state)?.analysisState === 'running'],
  (songId, bpm, analysing) => (songId === null || bpm === null || analysing ? null : {songId, bpm}),
);

/** Tracks the loaded import's beats at each load, and again whenever its tempo is corrected. */
export function trackBeats(store: FlowStore, {deck, yieldToScreen}: Services): void {
  /** The costly part, which serves for any tempo. */
  let load: {rhythm?: Promise<Rhythm | undefined>};

  async function track(bpm: number, isWanted: () => boolean): Promise<Beats | null | undefined> {
    const [mine, samples] = [load, deck.samples()];
    if (samples) {
      mine.rhythm ??= inTurns(rhythmOf(samples), {yieldToScreen, isWanted: () => load === mine});
    }
    const rhythm = await mine.rhythm;
    return rhythm && inTurns(beatsOf(rhythm, bpm), {yieldToScreen, isWanted});
  }

  watch(store, selectImportId, () => (load = {}));
  watch(store, selectJob, async job => {
    if (job) {
      const isWanted = (): boolean => selectJob(store.getState()) === job;
      // A song whose tracking fails has no beat to trust, and plays on.
      const beats = await track(job.bpm, isWanted).catch(() => null);
      if (isWanted()) {
        store.dispatch(beatsTracked({...job, beats: beats ?? null}));
      }
    }
  });
}
