import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const initialState = {
  /** References that a song may no longer need. Saved, so that closing the app leaks none. */
  looseRefs: [] as string[],
  /** Imports under way, whose files have a grant but no song yet. */
  imports: 0,
};

/** The app's lasting access to files. */
export const grantsSlice = createSlice({
  name: 'grants',
  initialState,
  reducers: {
    refsLoosened(state, {payload: refs}: PayloadAction<string[]>) {
      state.looseRefs.push(...refs);
    },
    refsSettled(state, {payload: refs}: PayloadAction<string[]>) {
      const settled = new Set(refs);
      state.looseRefs = state.looseRefs.filter(ref => !settled.has(ref));
    },
    importsChanged(state, {payload: by}: PayloadAction<1 | -1>) {
      state.imports += by;
    },
  },
});

export const {refsLoosened, refsSettled, importsChanged} = grantsSlice.actions;
