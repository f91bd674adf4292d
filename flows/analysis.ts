import {nanoid} from '@reduxjs/toolkit';
import {analyse} from '../analysis/analyse';
import type {Analysis} from '../analysis/result';
import {findLoop} from '../loops/songs';
import {isUsableTempo, type Song} from '../records/song';
import {runChanged} from '../slices/analysis';
import {selectSong} from '../slices/selectors';
import {songChanged} from '../slices/songs';
import type {Flow} from './flow';
import {inTurns} from './inTurns';

/** Stops the run that is under way. Its song is analysed afresh at its next load. */
export const cancelAnalysis = (): Flow => (dispatch, getState) => {
  const {analysis, songs} = getState();
  if (analysis.run) {
    dispatch(runChanged(null));
    if (songs[analysis.run.songId]?.analysisState === 'running') {
      dispatch(songChanged({id: analysis.run.songId, analysisState: 'pending'}));
    }
  }
};

function verdictOf({source}: Song, {key, bpm}: Analysis): Partial<Song> {
  return {
    analysisState: 'done',
    detectedKeyRoot: key?.keyRoot,
    detectedMode: key?.mode,
    keyConfidence: key?.confidence,
    // Effects sync to a loop's exact tempo, which the song has from the catalogue.
    ...(source !== 'loop' && {bpm: bpm ?? undefined}),
  };
}

function offersOf({source}: Song, {keyGuesses, bpmGuesses, cents}: Analysis): Partial<Song> {
  // A loop's tempo and tuning are exact.
  return source === 'loop'
    ? {keyGuesses}
    : {
        keyGuesses,
        bpmGuesses: bpmGuesses.filter(isUsableTempo),
        detectedCents: cents === null ? undefined : Math.round(cents),
      };
}

/**
 * Finds what is not yet known about the loaded song. A key and tempo that have been shown stay as
 * they are. One analysis runs at a time, since each holds a whole song in memory.
 */
export const analyseSong =
  (): Flow<Promise<void>> =>
  async (dispatch, getState, {deck, yieldToScreen}) => {
    const song = selectSong(getState());
    const hasVerdict = song?.analysisState === 'done';
    if (!song || (hasVerdict && song.keyGuesses)) {
      return;
    }
    const run = {runId: nanoid(), songId: song.id, percent: 0};
    const isLatest = (): boolean => getState().analysis.run?.runId === run.runId;
    const change = (fields: Partial<Song>): unknown =>
      dispatch(songChanged({...fields, id: song.id}));
    dispatch(cancelAnalysis());
    dispatch(runChanged(run));
    change({analysisState: hasVerdict ? 'done' : 'running'});
    try {
      const samples = deck.samples();
      if (!samples) {
        throw new Error('The deck is empty');
      }
      const result = await inTurns(analyse(samples, findLoop(song.id)), {
        yieldToScreen,
        isWanted: () => isLatest() && !samples.isFreed,
        onProgress: fraction => {
          const percent = 5 * Math.floor(fraction * 20);
          if (percent !== getState().analysis.run?.percent) {
            dispatch(runChanged({...run, percent}));
          }
        },
      });
      if (result) {
        change({...offersOf(song, result), ...(!hasVerdict && verdictOf(song, result))});
      }
    } catch {
      change({analysisState: hasVerdict ? 'done' : 'failed'});
    } finally {
      // Also leaves a song pending if another took its memory before there was a result.
      if (isLatest()) {
        dispatch(cancelAnalysis());
      }
    }
  };
