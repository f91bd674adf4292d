import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Song} from '../records/song';

export const songsSlice = createSlice({
  name: 'songs',
  initialState: {} as Record<string, Song>,
  reducers: {
    songStored(state, {payload: song}: PayloadAction<Song>) {
      state[song.id] = song;
    },
    songChanged(state, {payload}: PayloadAction<Pick<Song, 'id'> & Partial<Song>>) {
      if (state[payload.id]) {
        Object.assign(state[payload.id], payload);
      }
    },
    songRemoved(state, {payload: id}: PayloadAction<string>) {
      delete state[id];
    },
  },
});

export const {songStored, songChanged, songRemoved} = songsSlice.actions;
