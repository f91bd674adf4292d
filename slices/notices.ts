import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const initialState = {
  /** The system refused the last import. */
  accessDenied: false,
  /** A cloud copy was asked for while offline. */
  cloudCopyQueued: false,
};

/** Standing conditions that a screen explains until they are dealt with. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticesChanged(state, {payload}: PayloadAction<Partial<typeof initialState>>) {
      Object.assign(state, payload);
    },
  },
});

export const {noticesChanged} = noticesSlice.actions;
