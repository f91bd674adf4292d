import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface Run {
  /** Tells one run of a song from the next. */
  runId: string;
  songId: string;
  percent: number;
}

/** The one analysis under way. A run that no longer finds itself here stops. */
export const analysisSlice = createSlice({
  name: 'analysis',
  initialState: null as Run | null,
  reducers: {runChanged: (_, {payload}: PayloadAction<Run | null>) => payload},
});

export const {runChanged} = analysisSlice.actions;
