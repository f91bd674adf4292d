import {combineSlices, createAction, type UnknownAction} from '@reduxjs/toolkit';
import {abLoopsSlice} from './abLoops';
import {analysisSlice} from './analysis';
import {effectsSlice} from './effects';
import {noticesSlice} from './notices';
import {pedalsSlice} from './pedals';
import {playbackSlice} from './playback';
import {playlistsSlice} from './playlists';
import {preferencesSlice} from './preferences';
import {scaleSlice} from './scale';
import {songsSlice} from './songs';
import {toastSlice} from './toast';
import {transportSlice} from './transport';

const slices = combineSlices(
  abLoopsSlice,
  analysisSlice,
  effectsSlice,
  noticesSlice,
  pedalsSlice,
  playbackSlice,
  playlistsSlice,
  preferencesSlice,
  scaleSlice,
  songsSlice,
  toastSlice,
  transportSlice,
);

export type State = ReturnType<typeof slices>;

/** Replaces whole slices in one step. */
export const stateReplaced = createAction<Partial<State>>('stateReplaced');

export function rootReducer(state: State | undefined, action: UnknownAction): State {
  const next = slices(state, action);
  return stateReplaced.match(action) ? {...next, ...action.payload} : next;
}
