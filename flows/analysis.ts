import {nanoid} from '@reduxjs/toolkit';
import {analyse} from '../analysis/analyse';
import type {Analysis} from '../analysis/result';
import {findLoop} from '../loops/songs';
import {keyOf} from '../records/song';
import {runChanged} from '../slices/analysis';
import {keyApplied} from '../slices/scale';
import {selectSong} from '../slices/selectors';
import {songChanged} from '../slices/songs';
import type {Flow} from './flow';

// Slices run back to back for this long, then the screen gets its turn.
const TURN_MS = 5;

/** Stops the run that is under way. Its song is analysed afresh at its next load. */
export const cancelAnalysis = (): Flow => (dispatch, getState) => {
  const {run} = getState().analysis;
  if (run) {
    dispatch(runChanged(null));
    dispatch(songChanged({id: run.songId, analysisState: 'pending'}));
  }
};

const store =
  (id: string, {key, bpm}: Analysis): Flow =>
  dispatch => {
    dispatch(
      songChanged({
        id,
        analysisState: 'done',
        detectedKeyRoot: key?.keyRoot,
        detectedMode: key?.mode,
        keyConfidence: key?.confidence,
        // Effects sync to a loop's exact tempo, which the song has from the catalogue.
        ...(!findLoop(id) && {bpm: bpm ?? undefined, tempoFactor: 1}),
      }),
    );
  };

/** Analyses the loaded song. One runs at a time, since each holds a whole song in memory. */
export const analyseSong =
  (): Flow<Promise<void>> =>
  async (dispatch, getState, {deck}) => {
    const {songId} = getState().transport;
    if (songId === null) {
      return;
    }
    const runId = nanoid();
    const isWanted = (): boolean => getState().analysis.run?.runId === runId;
    dispatch(cancelAnalysis());
    dispatch(runChanged({runId, songId, percent: 0}));
    dispatch(songChanged({id: songId, analysisState: 'running'}));
    try {
      const samples = deck.samples();
      if (!samples) {
        throw new Error('The deck is empty');
      }
      const slices = analyse(samples, findLoop(songId));
      for (;;) {
        await new Promise(resolve => setTimeout(resolve));
        if (!isWanted()) {
          return;
        }
        const until = Date.now() + TURN_MS;
        let step = slices.next();
        while (!step.done && Date.now() < until) {
          step = slices.next();
        }
        if (step.done) {
          return dispatch(store(songId, step.value));
        }
        const percent = 5 * Math.floor(step.value * 20);
        if (percent !== getState().analysis.run?.percent) {
          dispatch(runChanged({runId, songId, percent}));
        }
      }
    } catch {
      dispatch(songChanged({id: songId, analysisState: 'failed'}));
    } finally {
      if (isWanted()) {
        dispatch(runChanged(null));
      }
    }
  };

const applySongKey = (): Flow => (dispatch, getState) => {
  const song = selectSong(getState());
  const key = song && keyOf(song);
  if (key) {
    dispatch(keyApplied(key));
  }
};

/** The answer to the Analysis sheet. It holds for later loads of the song too. */
export const answerSheet =
  (apply: boolean): Flow =>
  (dispatch, getState) => {
    const song = selectSong(getState());
    if (song) {
      dispatch(songChanged({id: song.id, keepScale: !apply}));
      if (apply) {
        dispatch(applySongKey());
      }
    }
  };

/** What follows a load: the sheet, the analysis and the matching scale, as far as each is due. */
export const matchScale =
  (reason: 'chosen' | 'playlist' | 'reopened'): Flow<Promise<void>> =>
  async (dispatch, getState, {openAnalysisSheet}) => {
    const song = selectSong(getState());
    if (!song) {
      return;
    }
    const asking = reason === 'chosen' && song.keepScale === undefined;
    const analysing = song.analysisState === 'done' ? undefined : dispatch(analyseSong());
    if (asking) {
      openAnalysisSheet();
    }
    await analysing;
    const now = selectSong(getState());
    // At a launch the scale stays as it was left.
    if (!asking && reason !== 'reopened' && now?.id === song.id && !now.keepScale) {
      dispatch(applySongKey());
    }
  };
