import {createSelector} from '@reduxjs/toolkit';
import type {Pedal} from '../device/contract';
import {PEDAL_ACTION_NAMES, pedalKeyLabel} from '../labels/pedals';
import type {PedalAction} from '../records/pedalMapping';
import {keyLearnt} from '../slices/pedals';
import type {State} from '../slices/root';
import {patternStepped, viewStepped} from '../slices/scale';
import {toastShown} from '../slices/toast';
import {type Flow, type FlowStore, watch} from './flow';
import {stepMarkers} from './markers';
import {skip} from './queue';
import {restart, togglePlay} from './transport';

/** A foot cannot see a disabled button, so a press that does nothing says why. */
const withSong =
  (flow: () => Flow<unknown>): Flow =>
  (dispatch, getState) => {
    const {songId, loadingId} = getState().transport;
    if (songId !== null) {
      dispatch(flow());
    } else if (loadingId !== null) {
      dispatch(toastShown({text: 'The song is still opening'}));
    } else {
      dispatch(toastShown({text: 'No song is loaded', detail: 'Choose one in the Library.'}));
    }
  };

const nextSong: Flow = (dispatch, getState) => {
  if (getState().transport.queue) {
    void dispatch(skip(1));
  } else {
    dispatch(toastShown({text: 'No playlist is playing'}));
  }
};

/** Only Practice has views. */
const stepView =
  (step: 1 | -1): Flow =>
  (dispatch, _, {showPractice}) => {
    dispatch(viewStepped(step));
    showPractice();
  };

const ACTIONS: Record<PedalAction, Flow> = {
  playPause: withSong(togglePlay),
  nextView: stepView(1),
  prevView: stepView(-1),
  nextPattern: dispatch => void dispatch(patternStepped(1)),
  setAB: withSong(stepMarkers),
  restart: withSong(restart),
  nextSong,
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
      dispatch(ACTIONS[action]);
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
