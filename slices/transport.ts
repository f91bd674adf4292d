import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Queue} from '../records/queue';
import {abLoopStored} from './abLoops';
import {songRemoved} from './songs';

interface Transport {
  /** The song in the deck. */
  songId: string | null;
  /** The song on its way in. The one before stays until it arrives. */
  loadingId: string | null;
  /** Counts the loads that have been asked for. Only the latest is wanted. */
  latestLoad: number;
  /** The song to reopen at the next launch. */
  lastSongId: string | null;
  playing: boolean;
  /** The user has put the paused playhead somewhere, so Play starts there and not at A. */
  placeChosen: boolean;
  queue: Queue | null;
}

const initialState: Transport = {
  songId: null,
  loadingId: null,
  latestLoad: 0,
  lastSongId: null,
  playing: false,
  placeChosen: false,
  queue: null,
};

function holding(id: string | null): Partial<Transport> {
  return {songId: id, lastSongId: id, playing: false, placeChosen: false};
}

export const transportSlice = createSlice({
  name: 'transport',
  initialState,
  reducers: {
    loadRequested(state, {payload: id}: PayloadAction<string>) {
      state.loadingId = id;
      state.latestLoad++;
    },
    loadSettled(state) {
      state.loadingId = null;
    },
    songLoaded(state, {payload: {id, queue}}: PayloadAction<{id: string; queue: Queue | null}>) {
      Object.assign(state, holding(id), {queue});
    },
    songLost(state) {
      Object.assign(state, holding(null));
    },
    playingChanged(state, {payload}: PayloadAction<boolean>) {
      state.playing = payload;
      state.placeChosen = false;
    },
    playheadMoved(state) {
      state.placeChosen = !state.playing;
    },
    queueChanged(state, {payload}: PayloadAction<Queue | null>) {
      state.queue = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(abLoopStored, state => {
        state.placeChosen = false;
      })
      .addCase(songRemoved, (state, {payload: id}) => {
        if (state.lastSongId === id) {
          Object.assign(state, holding(null));
        }
      }),
});

export const {
  loadRequested,
  loadSettled,
  songLoaded,
  songLost,
  playingChanged,
  playheadMoved,
  queueChanged,
} = transportSlice.actions;
