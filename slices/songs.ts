import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Song} from '../records/song';

export const songsSlice = createSlice({
  name: 'songs',
  initialState: {} as Record<string, Song>,
  reducers: {
    songsStored(state, {payload: songs}: PayloadAction<Song[]>) {
      for (const song of songs) {
        state[song.id] = song;
      }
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

export const {songsStored, songChanged, songRemoved} = songsSlice.actions;
