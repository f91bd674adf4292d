import {errorShown, toastShown} from '../slices/toast';
import {queueChanged} from '../slices/transport';
import {matchScale} from './analysis';
import type {Flow} from './flow';
import {loadSong} from './loadSong';
import {pause, restart} from './transport';

/** Plays the first song that will, going from `index` in `direction`. Resolves to false if none. */
const playNearest =
  (slot: number, index: number, direction: 1 | -1): Flow<Promise<boolean>> =>
  async (dispatch, getState) => {
    const {songIds} = getState().playlists[slot - 1];
    for (let at = index; at >= 0 && at < songIds.length; at += direction) {
      if (getState().songs[songIds[at]]?.availability === 'available') {
        const outcome = await dispatch(loadSong(songIds[at], {autoplay: true, startMs: 0}));
        if (outcome === 'loaded') {
          dispatch(queueChanged({slot, index: at}));
          void dispatch(matchScale('playlist'));
        }
        if (outcome !== 'failed') {
          return true;
        }
      }
    }
    return false;
  };

export const playPlaylist =
  (slot: number, fromIndex = 0): Flow<Promise<void>> =>
  async dispatch => {
    if (!(await dispatch(playNearest(slot, fromIndex, 1)))) {
      dispatch(errorShown('Nothing here can be played', 'Import the unavailable songs again.'));
    }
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
    const from =
      at >= 0 ? at + direction : Math.min(songIds.length, index) + Math.min(0, direction);
    if (await dispatch(playNearest(slot, from, direction))) {
      return;
    }
    if (direction === -1) {
      dispatch(restart());
    } else {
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
