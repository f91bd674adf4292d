import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_PEDAL_MAPPINGS, type PedalAction, type PedalMapping} from '../records/pedalMapping';

interface Pedals {
  mappings: PedalMapping[];
  /** The screen on top is one that pedals work on. */
  live: boolean;
  /** The action that the next key will be given to. */
  learning: PedalAction | null;
}

const initialState: Pedals = {mappings: DEFAULT_PEDAL_MAPPINGS, live: false, learning: null};

export const pedalsSlice = createSlice({
  name: 'pedals',
  initialState,
  reducers: {
    pedalsLiveChanged(state, {payload}: PayloadAction<boolean>) {
      state.live = payload;
      state.learning = null;
    },
    learningChanged(state, {payload}: PayloadAction<PedalAction | null>) {
      state.learning = payload;
    },
    keyLearnt(state, {payload}: PayloadAction<PedalMapping>) {
      state.mappings = [
        ...state.mappings.filter(({keyCode}) => keyCode !== payload.keyCode),
        payload,
      ];
      state.learning = null;
    },
    keysForgotten(state, {payload}: PayloadAction<PedalAction>) {
      state.mappings = state.mappings.filter(({action}) => action !== payload);
    },
  },
});

export const {pedalsLiveChanged, learningChanged, keyLearnt, keysForgotten} = pedalsSlice.actions;
