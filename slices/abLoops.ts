import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ABLoop} from '../records/abLoop';
import {songRemoved} from './songs';

/** By song id. */
export const abLoopsSlice = createSlice({
  name: 'abLoops',
  initialState: {} as Record<string, ABLoop>,
  reducers: {
    abLoopStored(state, {payload}: PayloadAction<ABLoop>) {
      state[payload.songId] = payload;
    },
    abLoopCleared(state, {payload: songId}: PayloadAction<string>) {
      delete state[songId];
    },
  },
  extraReducers: builder =>
    builder.addCase(songRemoved, (state, {payload: songId}) => {
      delete state[songId];
    }),
});

export const {abLoopStored, abLoopCleared} = abLoopsSlice.actions;
