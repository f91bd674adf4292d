import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_SCALE_SELECTION, type ScaleSelection, VIEW_MODES} from '../records/scaleSelection';
import {PATTERNS} from '../theory/patterns';
import {inMode, type Key} from '../theory/scales';

function changed(state: ScaleSelection, change: Partial<ScaleSelection>): ScaleSelection {
  const next = {...state, ...change};
  const sameNotes = next.type === state.type && next.keyRoot === state.keyRoot;
  return sameNotes ? next : {...next, hiddenNotes: []};
}

function wrapped<Item>(items: readonly Item[], from: Item, step: number): Item {
  return items[(items.indexOf(from) + step + items.length) % items.length];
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
      state.pattern = wrapped(PATTERNS, state.pattern, step);
    },
    octaveChanged(state, {payload: up}: PayloadAction<boolean>) {
      state.octaveUpFrom = up ? state.pattern : null;
    },
    viewStepped(state, {payload: step}: PayloadAction<1 | -1>) {
      state.viewMode = wrapped(VIEW_MODES, state.viewMode, step);
    },
    noteToggled(state, {payload: id}: PayloadAction<string>) {
      const others = state.hiddenNotes.filter(each => each !== id);
      state.hiddenNotes = others.length < state.hiddenNotes.length ? others : [...others, id];
    },
  },
});

export const {scaleChanged, keyApplied, patternStepped, octaveChanged, viewStepped, noteToggled} =
  scaleSlice.actions;
