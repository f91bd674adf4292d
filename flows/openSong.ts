import {analyseSong} from './analysis';
import type {Flow} from './flow';
import {loadSong} from './loadSong';
import {matchScale} from './songKey';

export const chooseSong =
  (id: string): Flow<Promise<void>> =>
  async dispatch => {
    if ((await dispatch(loadSong(id, {autoplay: true}))) === 'loaded') {
      await dispatch(matchScale({mayAsk: true}));
    }
  };

/** A file that is known to be gone is not reported again at every launch. */
export const reopenLastSong = (): Flow<Promise<void>> => async (dispatch, getState) => {
  const {songs, transport} = getState();
  const id = transport.lastSongId;
  if (id !== null && songs[id]?.availability !== 'unavailable') {
    if ((await dispatch(loadSong(id, {autoplay: false, reopening: true}))) === 'loaded') {
      await dispatch(analyseSong());
    }
  }
};
