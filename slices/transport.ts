import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface Queue {
  slot: number;
  /** Where the song stood when it began, in case it is taken out of the playlist. */
  index: number;
}

interface Transport {
  /** The song in the deck. */
  songId: string | null;
  /** The song on its way in. The one before stays until it arrives. */
  loadingId: string | null;
  /** The song to reopen at the next launch. */
  lastSongId: string | null;
  playing: boolean;
  /** The playlist that is being played through. */
  queue: Queue | null;
}

const initialState: Transport = {
  songId: null,
  loadingId: null,
  lastSongId: null,
  playing: false,
  queue: null,
};

export const transportSlice = createSlice({
  name: 'transport',
  initialState,
  reducers: {
    loadingChanged(state, {payload}: PayloadAction<string | null>) {
      state.loadingId = payload;
    },
    /** Null when the deck has been emptied. */
    songLoaded: (state, {payload: id}: PayloadAction<string | null>) => ({
      ...initialState,
      loadingId: state.loadingId,
      songId: id,
      lastSongId: id,
    }),
    playingChanged(state, {payload}: PayloadAction<boolean>) {
      state.playing = payload;
    },
    queueChanged(state, {payload}: PayloadAction<Queue | null>) {
      state.queue = payload;
    },
  },
});

export const {loadingChanged, songLoaded, playingChanged, queueChanged} = transportSlice.actions;
