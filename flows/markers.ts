import {type ABLoop, isTooShort, rangeOf, withA, withB} from '../records/abLoop';
import {MIN_RANGE_MS} from '../records/songLimits';
import {abLoopCleared, abLoopStored} from '../slices/abLoops';
import {selectAbLoop, selectSong} from '../slices/selectors';
import {errorShown} from '../slices/toast';
import type {Flow} from './flow';
import {readPosition, rememberPosition, restart} from './transport';

export type Marker = 'A' | 'B';

export const NUDGE_MS = 50;

const edit =
  (change: (loop: ABLoop) => ABLoop): Flow =>
  (dispatch, getState) => {
    const loop = selectAbLoop(getState());
    const next = loop && change(loop);
    if (next && isTooShort(next)) {
      dispatch(errorShown('Loop too short', `B must be more than ${MIN_RANGE_MS} ms after A.`));
    } else if (next) {
      dispatch(abLoopStored(next));
      // A new B may have sent the playhead back to A.
      dispatch(rememberPosition());
    }
  };

/** A dragged or nudged marker. */
export const moveMarker =
  (marker: Marker, ms: number): Flow =>
  (dispatch, getState) => {
    const at = Math.max(0, Math.min(selectSong(getState())?.durationMs ?? 0, Math.round(ms)));
    dispatch(edit(loop => (marker === 'A' ? withA : withB)(loop, at)));
  };

/** Puts a marker at the playhead. Setting B starts the loop. */
export const setMarker =
  (marker: Marker): Flow =>
  dispatch => {
    const at = dispatch(readPosition());
    dispatch(
      edit(loop => (marker === 'A' ? withA(loop, at) : {...withB(loop, at), enabled: true})),
    );
  };

export const toggleLooping = (): Flow => (dispatch, getState) => {
  const loop = selectAbLoop(getState());
  const range = loop && rangeOf(loop);
  if (range) {
    dispatch(edit(() => ({...loop, enabled: !loop.enabled})));
    if (!loop.enabled && dispatch(readPosition()) < range.aMs) {
      dispatch(restart());
    }
  }
};

export const clearMarkers = (): Flow => (dispatch, getState) => {
  const {songId} = getState().transport;
  if (songId !== null) {
    dispatch(abLoopCleared(songId));
  }
};

/** One pedal does it all: set A, then set B and loop, then clear. */
export const stepMarkers = (): Flow => (dispatch, getState) => {
  const loop = selectAbLoop(getState());
  dispatch(
    loop?.bMs !== undefined ? clearMarkers() : setMarker(loop?.aMs === undefined ? 'A' : 'B'),
  );
};
