import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {cleanParams, DEFAULT_EFFECTS, type EffectSlot} from '../records/effectSlot';

/** Only the named parameters change. */
type SlotChange = Pick<EffectSlot, 'kind'> & Partial<EffectSlot>;

export const effectsSlice = createSlice({
  name: 'effects',
  initialState: DEFAULT_EFFECTS,
  reducers: {
    effectChanged(state, {payload}: PayloadAction<SlotChange>) {
      const index = state.findIndex(slot => slot.kind === payload.kind);
      const params = cleanParams(payload.kind, {...state[index].params, ...payload.params});
      state[index] = {...state[index], ...payload, params};
    },
    effectsReset: () => DEFAULT_EFFECTS,
  },
});

export const {effectChanged, effectsReset} = effectsSlice.actions;
