import {abLoopStored} from '../slices/abLoops';
import {selectAbLoop, selectLoopedRange, selectSong} from '../slices/selectors';
import {songChanged} from '../slices/songs';
import {playingChanged} from '../slices/transport';
import type {Flow} from './flow';

/** The playhead in whole milliseconds within the song. */
export const readPosition =
  (): Flow<number> =>
  (_, getState, {deck}) =>
    Math.max(0, Math.min(selectSong(getState())?.durationMs ?? 0, Math.round(deck.positionMs())));

export const rememberPosition = (): Flow => (dispatch, getState) => {
  const song = selectSong(getState());
  if (song) {
    dispatch(songChanged({id: song.id, lastPosMs: dispatch(readPosition())}));
  }
};

/** Seeking outside the A–B range turns looping off and keeps the markers. */
export const seek =
  (ms: number): Flow =>
  (dispatch, getState, {deck}) => {
    const [loop, range] = [selectAbLoop(getState()), selectLoopedRange(getState())];
    if (!loop) {
      return;
    }
    if (range && (ms < range.aMs || ms > range.bMs)) {
      dispatch(abLoopStored({...loop, enabled: false}));
    }
    deck.seek(ms);
    dispatch(rememberPosition());
  };

export const restart = (): Flow => (dispatch, getState) => {
  dispatch(seek(selectLoopedRange(getState())?.aMs ?? 0));
};

export const play =
  (): Flow =>
  (dispatch, getState, {deck}) => {
    const {songId, playing} = getState().transport;
    if (songId === null || playing) {
      return;
    }
    // So that one pedal replays a lick.
    if (selectLoopedRange(getState())) {
      dispatch(restart());
    }
    // First, so that the system's audio session is active before the sound starts.
    dispatch(playingChanged(true));
    deck.play();
  };

export const pause =
  (): Flow =>
  (dispatch, _, {deck}) => {
    deck.pause();
    dispatch(playingChanged(false));
    dispatch(rememberPosition());
  };

export const togglePlay = (): Flow => (dispatch, getState) => {
  dispatch(getState().transport.playing ? pause() : play());
};
