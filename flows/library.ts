import {songRemoved} from '../slices/songs';
import {errorShown} from '../slices/toast';
import type {Flow} from './flow';

/** Takes an import out of the app and its playlists. The file itself is not touched. */
export const removeSong =
  (id: string): Flow<Promise<void>> =>
  async (dispatch, getState, {songFiles}) => {
    const {libraryRef} = getState().songs[id] ?? {};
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
