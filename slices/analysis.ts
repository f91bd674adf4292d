import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Beats} from '../records/beats';
import {songRemoved} from './songs';
import {songLoaded} from './transport';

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
  extraReducers: builder =>
    builder
      .addCase(songLoaded, state => {
        state.tracked = null;
      })
      .addCase(songRemoved, (state, {payload: id}) => {
        if (state.run?.songId === id) {
          state.run = null;
        }
      }),
});

export const {runChanged, beatsTracked} = analysisSlice.actions;
