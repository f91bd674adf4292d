import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Playlist} from '../records/playlist';
import {songRemoved} from './songs';

/** All 16, in the order of their slots, once saved data has been read. */
export const playlistsSlice = createSlice({
  name: 'playlists',
  initialState: [] as Playlist[],
  reducers: {
    playlistStored(state, {payload}: PayloadAction<Playlist>) {
      state[payload.slot - 1] = payload;
    },
    songPlaced(state, {payload}: PayloadAction<{slot: number; id: string; index: number}>) {
      const {songIds} = state[payload.slot - 1];
      if (!songIds.includes(payload.id)) {
        songIds.splice(payload.index, 0, payload.id);
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(songRemoved, (state, {payload: id}) => {
      for (const playlist of state.filter(({songIds}) => songIds.includes(id))) {
        playlist.songIds.splice(playlist.songIds.indexOf(id), 1);
      }
    }),
});

export const {playlistStored, songPlaced} = playlistsSlice.actions;
