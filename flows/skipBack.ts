import {selectLoopedRange} from '../slices/selectors';
import type {Flow} from './flow';
import {readPosition, seek} from './transport';

export const SKIP_MS = 5000;

/** Back 5 s, but not out of a range that is looping, which would end the loop. */
export const skipBack = (): Flow => (dispatch, getState) => {
  const earliestMs = selectLoopedRange(getState())?.aMs ?? 0;
  dispatch(seek(Math.max(earliestMs, dispatch(readPosition()) - SKIP_MS)));
};
