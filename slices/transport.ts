import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface Transport {
  /** The song in the deck. */
  songId: string | null;
  /** The song on its way in. The one before stays until it arrives. */
  loadingId: string | null;
  /** The song to reopen at the next launch. */
  lastSongId: string | null;
  playing: boolean;
}

const initialState: Transport = {songId: null, loadingId: null, lastSongId: null, playing: false};

export const transportSlice = createSlice({
  name: 'transport',
  initialState,
  reducers: {
    loadingChanged(state, {payload}: PayloadAction<string | null>) {
      state.loadingId = payload;
    },
    songLoaded: (state, {payload: id}: PayloadAction<string>) => ({
      ...state,
      songId: id,
      lastSongId: id,
      playing: false,
    }),
    playingChanged(state, {payload}: PayloadAction<boolean>) {
      state.playing = payload;
    },
  },
});

export const {loadingChanged, songLoaded, playingChanged} = transportSlice.actions;
