import {songRemoved} from '../slices/songs';
import {errorShown} from '../slices/toast';
import {cancelAnalysis, matchScale} from './analysis';
import type {Flow} from './flow';
import {emptyDeck, loadSong} from './loadSong';

export const chooseSong =
  (id: string): Flow<Promise<void>> =>
  async dispatch => {
    if ((await dispatch(loadSong(id, {autoplay: true}))) === 'loaded') {
      await dispatch(matchScale('chosen'));
    }
  };

export const reopenLastSong = (): Flow<Promise<void>> => async (dispatch, getState) => {
  const {songs, transport} = getState();
  const id = transport.lastSongId;
  if (id !== null && songs[id]?.availability === 'available') {
    if ((await dispatch(loadSong(id, {autoplay: false}))) === 'loaded') {
      await dispatch(matchScale('reopened'));
    }
  }
};

/** Takes an import out of the app and its playlists. The file itself is not touched. */
export const removeSong =
  (id: string): Flow<Promise<void>> =>
  async (dispatch, getState, {songFiles}) => {
    const {songs, transport, analysis} = getState();
    const {libraryRef} = songs[id] ?? {};
    if (analysis.run?.songId === id) {
      dispatch(cancelAnalysis());
    }
    if (transport.songId === id) {
      dispatch(emptyDeck());
    }
    dispatch(songRemoved(id));
    // On Android a file that has grown or been renamed is a second song with the same grant.
    if (
      libraryRef &&
      !Object.values(getState().songs).some(song => song.libraryRef === libraryRef)
    ) {
      await songFiles
        .release(libraryRef)
        .catch(error => dispatch(errorShown('Could not let go of the file', error)));
    }
  };
