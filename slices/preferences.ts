import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_PREFERENCES, type Preferences} from '../records/preferences';
import {effectChanged} from './effects';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged(state, {payload}: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(effectChanged, (state, {payload}) => {
      // An effect is switched on to be heard.
      state.bypassEffects &&= !payload.enabled;
    }),
});

export const {preferencesChanged} = preferencesSlice.actions;
