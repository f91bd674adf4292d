import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  changedSlot,
  DEFAULT_EFFECTS,
  type EffectSlot,
  type SlotChange,
} from '../records/effectSlot';
import type {EffectKind} from '../records/effectTable';

export const effectsSlice = createSlice({
  name: 'effects',
  initialState: DEFAULT_EFFECTS,
  reducers: {
    effectChanged(state, {payload}: PayloadAction<SlotChange & {kind: EffectKind}>) {
      const index = state.findIndex(slot => slot.kind === payload.kind);
      state[index] = changedSlot(state[index], payload);
    },
    slotsReplaced: (state, {payload}: PayloadAction<EffectSlot[]>) =>
      state.map(slot => payload.find(({kind}) => kind === slot.kind) ?? slot),
  },
  selectors: {
    selectSlot: (slots, kind: EffectKind) => slots.find(slot => slot.kind === kind)!,
  },
});

export const {effectChanged, slotsReplaced} = effectsSlice.actions;
export const {selectSlot} = effectsSlice.selectors;
