import {isSameKey, keyOf, scaleKeyOf} from '../records/song';
import {keyApplied} from '../slices/scale';
import {selectScaleKey, selectSong} from '../slices/selectors';
import {songChanged} from '../slices/songs';
import {analyseSong} from './analysis';
import type {Flow} from './flow';

/** Puts the loaded song's key on screen, if it has one. */
export const recallKey = (): Flow => (dispatch, getState) => {
  const song = selectSong(getState());
  const key = song && scaleKeyOf(song);
  if (key) {
    dispatch(keyApplied(key));
  }
};

/** The loaded song's own key is not copied, so that the scale goes on following corrections to it. */
export const rememberKey = (): Flow => (dispatch, getState) => {
  const [song, shown] = [selectSong(getState()), selectScaleKey(getState())];
  if (song) {
    const follows = !song.keepScale && isSameKey(shown, keyOf(song));
    dispatch(songChanged({id: song.id, scaleKey: follows ? undefined : shown}));
  }
};

/** The answer to the Analysis sheet. It holds for later loads of the song too. */
export const answerSheet =
  (apply: boolean): Flow =>
  (dispatch, getState) => {
    const song = selectSong(getState());
    if (song) {
      dispatch(songChanged({id: song.id, keepScale: !apply, scaleKey: undefined}));
      dispatch(apply ? recallKey() : rememberKey());
    }
  };

/** What follows a load: the analysis, and then the sheet or the key that was found. */
export const matchScale =
  ({mayAsk}: {mayAsk: boolean}): Flow<Promise<void>> =>
  async (dispatch, getState, {openAnalysisSheet}) => {
    const [song, shown] = [selectSong(getState()), selectScaleKey(getState())];
    const analysing = dispatch(analyseSong());
    const asked = mayAsk && song?.keepScale === undefined && openAnalysisSheet();
    await analysing;
    const {songId, loadingId} = getState().transport;
    const movedOn =
      (loadingId ?? songId) !== song?.id || !isSameKey(shown, selectScaleKey(getState()));
    if (!asked && !movedOn) {
      dispatch(recallKey());
    }
  };
