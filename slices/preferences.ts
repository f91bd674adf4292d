import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_PREFERENCES, type Preferences} from '../records/preferences';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged(state, {payload}: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
