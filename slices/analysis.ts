import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Beats} from '../records/beats';

interface Run {
  /** Tells one run of a song from the next. */
  runId: string;
  songId: string;
  percent: number;
}

/** Holds only for this song at this tempo. */
interface Tracked {
  songId: string;
  bpm: number;
  /** Null if they cannot be trusted. */
  beats: Beats | null;
}

interface AnalysisState {
  /** The one analysis under way. A run that no longer finds itself here stops. */
  run: Run | null;
  tracked: Tracked | null;
}

const initialState: AnalysisState = {run: null, tracked: null};

export const analysisSlice = createSlice({
  name: 'analysis',
  initialState,
  reducers: {
    runChanged: (state, {payload: run}: PayloadAction<Run | null>): AnalysisState => ({
      ...state,
      run,
    }),
    beatsTracked: (state, {payload: tracked}: PayloadAction<Tracked>): AnalysisState => ({
      ...state,
      tracked,
    }),
  },
});

export const {runChanged, beatsTracked} = analysisSlice.actions;
