import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_SCALE_SELECTION, type ScaleSelection} from '../records/scaleSelection';
import {PATTERNS} from '../theory/patterns';
import {inMode, type Key} from '../theory/scales';

function changed(state: ScaleSelection, change: Partial<ScaleSelection>): ScaleSelection {
  const next = {...state, ...change};
  const sameNotes = next.type === state.type && next.keyRoot === state.keyRoot;
  return sameNotes ? next : {...next, hiddenNotes: []};
}

export const scaleSlice = createSlice({
  name: 'scale',
  initialState: DEFAULT_SCALE_SELECTION,
  reducers: {
    scaleChanged: (state, {payload}: PayloadAction<Partial<ScaleSelection>>) =>
      changed(state, payload),
    keyApplied: (state, {payload: {keyRoot, mode}}: PayloadAction<Key>) =>
      changed(state, {keyRoot, type: inMode(state.type, mode)}),
    patternStepped(state, {payload: step}: PayloadAction<1 | -1>) {
      state.pattern = ((state.pattern - 1 + step + PATTERNS.length) % PATTERNS.length) + 1;
    },
    noteToggled(state, {payload: id}: PayloadAction<string>) {
      const others = state.hiddenNotes.filter(each => each !== id);
      state.hiddenNotes = others.length < state.hiddenNotes.length ? others : [...others, id];
    },
  },
});

export const {scaleChanged, keyApplied, patternStepped, noteToggled} = scaleSlice.actions;
