import {combineSlices, createAction, type UnknownAction} from '@reduxjs/toolkit';
import type {Saved} from '../records/saved';
import {abLoopsSlice} from './abLoops';
import {analysisSlice} from './analysis';
import {effectsSlice} from './effects';
import {grantsSlice} from './grants';
import {noticesSlice} from './notices';
import {pedalsSlice} from './pedals';
import {playbackSlice} from './playback';
import {playlistsSlice} from './playlists';
import {preferencesSlice} from './preferences';
import {withSaved} from './saved';
import {scaleSlice} from './scale';
import {songsSlice} from './songs';
import {toastSlice} from './toast';
import {transportSlice} from './transport';

const slices = combineSlices(
  abLoopsSlice,
  analysisSlice,
  effectsSlice,
  grantsSlice,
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

/** Replaces all that is saved, in one step. */
export const savedReplaced = createAction<Saved>('savedReplaced');

export function rootReducer(state: State | undefined, action: UnknownAction): State {
  const next = slices(state, action);
  return savedReplaced.match(action) ? withSaved(next, action.payload) : next;
}
