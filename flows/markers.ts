import {createSelector} from '@reduxjs/toolkit';
import {
  type ABLoop,
  isTooShort,
  type Marker,
  markerMs,
  placeOn,
  rangeOf,
  type Ruler,
  withA,
  withB,
  withMoved,
} from '../records/abLoop';
import {nearestBeat} from '../records/beats';
import {MIN_RANGE_MS} from '../records/songLimits';
import {abLoopCleared, abLoopStored} from '../slices/abLoops';
import type {State} from '../slices/root';
import {selectAbLoop, selectBeats, selectSong} from '../slices/selectors';
import {errorShown, toastDismissed, toastShown} from '../slices/toast';
import type {Flow} from './flow';
import {readPosition, seek} from './transport';

const NUDGE_MS = 50;
const MESSAGES = {tooShort: 'Loop too short', cleared: 'Markers cleared'};
const TOO_SHORT = `B must be more than ${MIN_RANGE_MS} ms after A.`;

export const selectRuler = createSelector(
  [
    (state: State) => selectSong(state)?.durationMs ?? 0,
    (state: State) => (state.preferences.snapToBeat ? selectBeats(state) : null),
  ],
  (durationMs, beats): Ruler => ({durationMs, beats}),
);

/** Whether the change was made. */
const edit =
  (change: (loop: ABLoop) => ABLoop, refusal = TOO_SHORT): Flow<boolean> =>
  (dispatch, getState) => {
    const loop = selectAbLoop(getState());
    if (!loop) {
      return false;
    }
    const next = change(loop);
    if (isTooShort(next)) {
      dispatch(errorShown(MESSAGES.tooShort, refusal));
      return false;
    }
    dispatch(abLoopStored(next));
    // Neither holds any longer, and a player with both hands busy cannot tap it away.
    if (Object.values(MESSAGES).includes(getState().toast?.text ?? '')) {
      dispatch(toastDismissed());
    }
    return true;
  };

export const moveMarker =
  (marker: Marker, ms: number): Flow =>
  (dispatch, getState) => {
    dispatch(edit(loop => withMoved(loop, marker, ms, selectRuler(getState()))));
  };

/** By 50 ms or, when snapping, to the next beat that way. */
export const nudgeMarker =
  (marker: Marker, direction: 1 | -1): Flow =>
  (dispatch, getState) => {
    const loop = selectAbLoop(getState());
    const from = loop ? markerMs(loop, marker) : undefined;
    const {beats} = selectRuler(getState());
    if (from !== undefined) {
      const side = direction > 0 ? [from + 1, Infinity] : [-Infinity, from - 1];
      const beatMs = beats && nearestBeat(beats, from, side[0], side[1]);
      dispatch(moveMarker(marker, beatMs ?? from + direction * NUDGE_MS));
    }
  };

/** Where a press puts `marker`: at the playhead, or on the beat nearest to it. */
const pressedPlace =
  (marker: Marker): Flow<number> =>
  (dispatch, getState) => {
    const state = getState();
    const ruler = selectRuler(state);
    const playheadMs = dispatch(readPosition());
    const ms = placeOn(ruler, playheadMs) ?? playheadMs;
    const comesRound =
      ruler.beats && state.transport.playing && selectSong(state)?.source === 'loop';
    if (!comesRound || ms % ruler.durationMs !== 0) {
      return ms;
    }
    // The beat on which a loop comes round is both its first and its last.
    return marker === 'A' ? 0 : (selectAbLoop(state)?.aMs ?? 0) > 0 ? ruler.durationMs : ms;
  };

/** Puts a marker at the playhead, and tells whether it could. Setting B starts the loop. */
export const setMarker =
  (marker: Marker, refusal?: string): Flow<boolean> =>
  dispatch => {
    const ms = dispatch(pressedPlace(marker));
    return dispatch(
      edit(
        loop => (marker === 'A' ? withA(loop, ms) : {...withB(loop, ms), enabled: true}),
        refusal,
      ),
    );
  };

export const toggleLooping = (): Flow => (dispatch, getState) => {
  const loop = selectAbLoop(getState());
  const range = loop && rangeOf(loop);
  if (range) {
    dispatch(edit(() => ({...loop, enabled: !loop.enabled})));
    if (!loop.enabled && dispatch(readPosition()) < range.aMs) {
      dispatch(seek(range.aMs));
    }
  }
};

export const clearMarkers = (): Flow => (dispatch, getState) => {
  const loop = selectAbLoop(getState());
  if (loop && (loop.aMs ?? loop.bMs) !== undefined) {
    dispatch(abLoopCleared(loop.songId));
    dispatch(toastShown({text: MESSAGES.cleared, undo: [abLoopStored(loop)]}));
  }
};

/** Lone As that a press has moved, or has failed to give a B. */
const missed = new WeakSet<ABLoop>();

/**
 * One pedal does it all: set A, then set B and loop, then clear. A press before A moves A. One too
 * soon after A may be a slip of the foot and is refused, but after such a miss it clears A, so that
 * there is a way out even while the song is paused.
 */
export const stepMarkers = (): Flow => (dispatch, getState) => {
  const loop = selectAbLoop(getState());
  const bMs = dispatch(pressedPlace('B'));
  if (loop?.aMs === undefined && loop?.bMs === undefined) {
    dispatch(setMarker('A'));
  } else if (loop.bMs !== undefined) {
    dispatch(clearMarkers());
  } else if (bMs < (loop.aMs ?? 0)) {
    dispatch(setMarker('A'));
    missed.add(getState().abLoops[loop.songId]);
  } else if (missed.has(loop) && isTooShort({...loop, bMs})) {
    dispatch(clearMarkers());
  } else if (!dispatch(setMarker('B', `${TOO_SHORT} Too short again clears A.`))) {
    missed.add(loop);
  }
};
