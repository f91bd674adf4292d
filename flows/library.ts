import {abLoopStored} from '../slices/abLoops';
import {refsLoosened} from '../slices/grants';
import {songPlaced} from '../slices/playlists';
import {songRemoved, songsStored} from '../slices/songs';
import {toastShown} from '../slices/toast';
import type {Flow} from './flow';

/** Takes an import out of the app and its playlists. The file itself is not touched. */
export const removeSong =
  (id: string): Flow =>
  (dispatch, getState) => {
    const {songs, abLoops, playlists} = getState();
    const song = songs[id];
    if (!song) {
      return;
    }
    const undo = [
      songsStored([song]),
      ...(abLoops[id] ? [abLoopStored(abLoops[id])] : []),
      ...playlists
        .filter(({songIds}) => songIds.includes(id))
        .map(({slot, songIds}) => songPlaced({slot, id, index: songIds.indexOf(id)})),
    ];
    dispatch(songRemoved(id));
    dispatch(toastShown({text: `Removed ${song.title}`, undo}));
    dispatch(refsLoosened(song.libraryRef ? [song.libraryRef] : []));
  };
