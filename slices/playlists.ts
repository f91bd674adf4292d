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
  },
  extraReducers: builder =>
    builder.addCase(songRemoved, (state, {payload: id}) => {
      for (const playlist of state.filter(({songIds}) => songIds.includes(id))) {
        playlist.songIds.splice(playlist.songIds.indexOf(id), 1);
      }
    }),
});

export const {playlistStored} = playlistsSlice.actions;
