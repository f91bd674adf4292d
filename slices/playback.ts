import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_PLAYBACK, type PlaybackSettings} from '../records/playback';

export const playbackSlice = createSlice({
  name: 'playback',
  initialState: DEFAULT_PLAYBACK,
  reducers: {
    playbackChanged(state, {payload}: PayloadAction<Partial<PlaybackSettings>>) {
      Object.assign(state, payload);
    },
  },
});

export const {playbackChanged} = playbackSlice.actions;
