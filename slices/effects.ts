import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {changedSlot, DEFAULT_EFFECTS, type SlotChange} from '../records/effectSlot';
import type {EffectKind} from '../records/effectTable';

export const effectsSlice = createSlice({
  name: 'effects',
  initialState: DEFAULT_EFFECTS,
  reducers: {
    effectChanged(state, {payload}: PayloadAction<SlotChange & {kind: EffectKind}>) {
      const index = state.findIndex(slot => slot.kind === payload.kind);
      state[index] = changedSlot(state[index], payload);
    },
    effectsReset: () => DEFAULT_EFFECTS,
  },
});

export const {effectChanged, effectsReset} = effectsSlice.actions;
