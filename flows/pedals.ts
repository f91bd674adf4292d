import {createSelector} from '@reduxjs/toolkit';
import type {Pedal} from '../device/contract';
import {PEDAL_ACTION_NAMES, pedalKeyLabel} from '../labels/pedals';
import type {PedalAction} from '../records/pedalMapping';
import {keyLearnt} from '../slices/pedals';
import type {State} from '../slices/root';
import {patternStepped, viewStepped} from '../slices/scale';
import {toastShown} from '../slices/toast';
import {type Dispatch, type Flow, type FlowStore, watch} from './flow';
import {stepMarkers} from './markers';
import {skip} from './queue';
import {restart, togglePlay} from './transport';

const ACTIONS: Record<PedalAction, (dispatch: Dispatch) => unknown> = {
  playPause: dispatch => dispatch(togglePlay()),
  nextView: dispatch => dispatch(viewStepped(1)),
  prevView: dispatch => dispatch(viewStepped(-1)),
  nextPattern: dispatch => dispatch(patternStepped(1)),
  setAB: dispatch => dispatch(stepMarkers()),
  restart: dispatch => dispatch(restart()),
  nextSong: dispatch => dispatch(skip(1)),
};

const press =
  (keyCode: string): Flow =>
  (dispatch, getState) => {
    const {mappings, learning, live} = getState().pedals;
    const action = mappings.find(mapping => mapping.keyCode === keyCode)?.action;
    if (learning) {
      dispatch(keyLearnt({action: learning, keyCode}));
      dispatch(
        toastShown({
          text: `${pedalKeyLabel(keyCode)} is now “${PEDAL_ACTION_NAMES[learning]}”`,
          detail:
            action && action !== learning
              ? `Moved from “${PEDAL_ACTION_NAMES[action]}”.`
              : undefined,
        }),
      );
    } else if (live && action) {
      ACTIONS[action](dispatch);
    }
  };

const selectClaim = createSelector(
  [(state: State) => state.pedals],
  ({mappings, learning, live}) =>
    learning ? 'all' : live ? mappings.map(mapping => mapping.keyCode) : [],
);

export function routePedals(store: FlowStore, pedal: Pedal): void {
  pedal.start({
    onKey: (key, repeat) => {
      if (!repeat) {
        store.dispatch(press(key));
      }
    },
    onDisconnect: () => store.dispatch(toastShown({text: 'Pedal disconnected'})),
  });
  watch(store, selectClaim, keys => pedal.claim(keys));
}
