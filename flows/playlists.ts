import {emptyPlaylist, type Playlist} from '../records/playlist';
import {playlistStored, songPlaced} from '../slices/playlists';
import {errorShown, toastShown} from '../slices/toast';
import type {Flow} from './flow';

const edit =
  (slot: number, change: (playlist: Playlist) => Partial<Playlist>): Flow =>
  (dispatch, getState) => {
    const playlist = getState().playlists[slot - 1];
    dispatch(
      playlistStored({...playlist, ...change(playlist), updatedAt: new Date().toISOString()}),
    );
  };

/** Returns whether the song was added. */
export const addToPlaylist =
  (slot: number, songId: string): Flow<boolean> =>
  (dispatch, getState) => {
    const {name, songIds} = getState().playlists[slot - 1];
    if (songIds.includes(songId)) {
      dispatch(errorShown(`Already in ${name}`, 'A playlist holds a song once.'));
      return false;
    }
    dispatch(edit(slot, () => ({songIds: [...songIds, songId]})));
    dispatch(toastShown({text: `Added to ${name}`}));
    return true;
  };

export const removeFromPlaylist =
  (slot: number, id: string): Flow =>
  (dispatch, getState) => {
    const {playlists, songs} = getState();
    const {songIds} = playlists[slot - 1];
    const index = songIds.indexOf(id);
    if (index >= 0) {
      dispatch(edit(slot, () => ({songIds: songIds.filter(each => each !== id)})));
      dispatch(
        toastShown({text: `Removed ${songs[id].title}`, undo: [songPlaced({slot, id, index})]}),
      );
    }
  };

export const moveInPlaylist = (slot: number, songId: string, by: number): Flow =>
  edit(slot, ({songIds}) => {
    const others = songIds.filter(id => id !== songId);
    others.splice(Math.max(0, songIds.indexOf(songId) + by), 0, songId);
    return {songIds: others};
  });

/** `name` must have passed `playlistNameSchema`. */
export const renamePlaylist = (slot: number, name: string): Flow => edit(slot, () => ({name}));

export const deletePlaylist =
  (slot: number): Flow =>
  (dispatch, getState) => {
    const playlist = getState().playlists[slot - 1];
    dispatch(playlistStored(emptyPlaylist(slot)));
    dispatch(toastShown({text: `Deleted ${playlist.name}`, undo: [playlistStored(playlist)]}));
  };
