import {abLoopStored} from '../slices/abLoops';
import {selectAbLoop, selectBeatStatus, selectLoopedRange, selectSong} from '../slices/selectors';
import {errorShown, toastShown} from '../slices/toast';
import {playheadMoved, playingChanged} from '../slices/transport';
import type {Flow} from './flow';

const NO_COUNT_IN = {tracking: 'Still finding the beat.', none: 'This song has no steady beat.'};

/** The playhead in whole milliseconds within the song. */
export const readPosition =
  (): Flow<number> =>
  (_, getState, {deck}) =>
    Math.max(0, Math.min(selectSong(getState())?.durationMs ?? 0, Math.round(deck.positionMs())));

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
    dispatch(playheadMoved());
  };

const rewind = (): Flow => (dispatch, getState) => {
  dispatch(seek(selectLoopedRange(getState())?.aMs ?? 0));
};

/** Whether a count-in is both wanted and possible. Says why if it is only wanted. */
const checkCountIn =
  (quietly = false): Flow<boolean> =>
  (dispatch, getState) => {
    const wanted = getState().preferences.countIn;
    const status = selectBeatStatus(getState());
    if (status === 'bars' || status === 'beats') {
      return wanted;
    }
    if (wanted && !quietly) {
      dispatch(toastShown({text: 'No count-in', detail: NO_COUNT_IN[status]}));
    }
    return false;
  };

export const restart =
  (): Flow =>
  (dispatch, getState, {deck}) => {
    dispatch(rewind());
    if (getState().transport.playing && dispatch(checkCountIn())) {
      deck.play(true);
    }
  };

/** A song that has just loaded starts `unasked`, and an import has no beats by then. */
export const play =
  ({unasked = false}: {unasked?: boolean} = {}): Flow =>
  (dispatch, getState, {deck}) => {
    const {songId, playing, placeChosen} = getState().transport;
    if (songId === null || playing) {
      return;
    }
    // So that one pedal replays a lick.
    if (selectLoopedRange(getState()) && !placeChosen) {
      dispatch(rewind());
    }
    // First, so that the system's audio session is active before the sound starts.
    dispatch(playingChanged(true));
    deck.play(dispatch(checkCountIn(unasked)));
  };

export const pause =
  (): Flow =>
  (dispatch, _, {deck}) => {
    deck.pause();
    dispatch(playingChanged(false));
  };

export const togglePlay = (): Flow => (dispatch, getState) => {
  dispatch(getState().transport.playing ? pause() : play());
};

export const soundFailed = (): Flow => (dispatch, getState) => {
  // The speaker also runs for tails and meters, and nobody is waiting for those.
  if (getState().transport.playing) {
    dispatch(playingChanged(false));
    dispatch(
      errorShown(
        'The sound could not be started',
        'Check the headphones or speaker, then press Play.',
      ),
    );
  }
};
