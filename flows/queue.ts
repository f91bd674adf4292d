import {indexAfterEdit} from '../records/queue';
import type {State} from '../slices/root';
import {songRemoved} from '../slices/songs';
import {errorShown, toastShown} from '../slices/toast';
import {queueChanged} from '../slices/transport';
import {after, type Flow, type FlowStore} from './flow';
import {loadSong, type LoadResult} from './loadSong';
import {matchScale} from './songKey';
import {pause, restart} from './transport';

/** Tries a song that has failed before too: its file may be back, or memory may have been short. */
const open =
  (slot: number, index: number, autoplay = true): Flow<Promise<LoadResult>> =>
  async (dispatch, getState) => {
    const id = getState().playlists[slot - 1].songIds[index];
    const result = await dispatch(loadSong(id, {autoplay, queue: {slot, index}}));
    if (result === 'loaded') {
      void dispatch(matchScale({mayAsk: false}));
    }
    return result;
  };

/** Opens the first song that will, going from `index` in `direction`. Resolves to false if none. */
const openNearest =
  (slot: number, index: number, direction: 1 | -1, autoplay = true): Flow<Promise<boolean>> =>
  async (dispatch, getState) => {
    const listed = (): string[] => getState().playlists[slot - 1].songIds;
    const candidates =
      direction === 1
        ? listed().slice(index)
        : listed()
            .slice(0, index + 1)
            .reverse();
    for (const id of candidates) {
      // The list may be edited while a song is being tried.
      const at = listed().indexOf(id);
      if (at >= 0 && (await dispatch(open(slot, at, autoplay))) !== 'failed') {
        return true;
      }
    }
    return false;
  };

/**
 * From the top, passing over what cannot be played; or from exactly the song at `index`, which says
 * why if it cannot. Resolves to false if nothing came of it.
 */
export const playPlaylist =
  (slot: number, index?: number): Flow<Promise<boolean>> =>
  async dispatch => {
    if (index !== undefined) {
      return (await dispatch(open(slot, index))) === 'loaded';
    }
    const opened = await dispatch(openNearest(slot, 0, 1));
    if (!opened) {
      dispatch(errorShown('Nothing here can be played', 'Import the unavailable songs again.'));
    }
    return opened;
  };

/** Next or previous. The list stops after its last song. */
export const skip =
  (direction: 1 | -1): Flow<Promise<void>> =>
  async (dispatch, getState) => {
    const {playlists, transport} = getState();
    if (!transport.queue) {
      return;
    }
    const {slot, index} = transport.queue;
    const {name, songIds} = playlists[slot - 1];
    // From the song that is on its way, so that two quick taps move two songs.
    const at = songIds.indexOf(transport.loadingId ?? transport.songId ?? '');
    const from = at >= 0 ? at + direction : index + Math.min(0, direction);
    if (await dispatch(openNearest(slot, from, direction))) {
      return;
    }
    if (direction === -1) {
      dispatch(restart());
    } else if (getState().transport.loadingId === null) {
      dispatch(pause());
      dispatch(queueChanged(null));
      dispatch(toastShown({text: `End of ${name}`}));
    }
  };

export const songEnded = (): Flow => (dispatch, getState) => {
  dispatch(pause());
  // A song that the user has just asked for comes before the playlist's next.
  if (getState().transport.loadingId === null) {
    void dispatch(skip(1));
  }
};

const keepPlace =
  (before: State): Flow =>
  (dispatch, getState) => {
    const {playlists, transport} = getState();
    if (transport.queue) {
      const {slot, index} = transport.queue;
      const [old, edited] = [before.playlists[slot - 1], playlists[slot - 1]];
      const stood = old.songIds.indexOf(before.transport.songId ?? '');
      const place = {
        slot,
        index: indexAfterEdit(old.songIds, edited.songIds, stood >= 0 ? stood : index),
      };
      // A playlist that is deleted leaves another in its slot.
      dispatch(queueChanged(edited.id === old.id ? place : null));
    }
  };

const replaceRemovedSong =
  (autoplay: boolean): Flow<Promise<void>> =>
  async (dispatch, getState) => {
    const {queue, songId, loadingId} = getState().transport;
    if (queue && songId === null && loadingId === null) {
      if (!(await dispatch(openNearest(queue.slot, queue.index, 1, autoplay)))) {
        dispatch(queueChanged(null));
      }
    }
  };

/** Keeps the queue's place through any edit of its playlist, and moves on from a removed import. */
export function followPlaylist(store: FlowStore): void {
  after(
    store,
    (_, now, before) => now.playlists !== before.playlists && before.transport.queue !== null,
    (_, before) => store.dispatch(keepPlace(before)),
  );
  after(
    store,
    (action, _, before) => songRemoved.match(action) && action.payload === before.transport.songId,
    (_, before) => void store.dispatch(replaceRemovedSong(before.transport.playing)),
  );
}
