import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {canScaleTempo, type Song} from '../records/song';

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
    tempoScaled(state, {payload: {id, factor}}: PayloadAction<{id: string; factor: 0.5 | 2}>) {
      if (state[id] && canScaleTempo(state[id], factor)) {
        state[id].tempoFactor *= factor;
      }
    },
  },
});

export const {songStored, songChanged, songRemoved, tempoScaled} = songsSlice.actions;
