import {countLabel} from '../../labels/units';
import {withLoops} from '../../loops/songs';
import {emptyPlaylist, SLOTS} from '../../records/playlist';
import type {Saved} from '../../records/saved';
import {savedReplaced} from '../../slices/root';
import {savedOf} from '../../slices/saved';
import {errorShown, toastShown} from '../../slices/toast';
import type {Flow} from '../flow';
import {laidOver, withEverySong} from './assemble';
import {changedNames, type Texts} from './layout';
import {withOlder} from './merge';
import {sortOut} from './reading';

const TRIES_AT_LAUNCH = 3;
export const RETRY_MS = 5000;

const takeIn =
  (texts: Texts, initial: Saved, isLate: boolean): Flow =>
  (dispatch, getState, {archive}) => {
    const found = sortOut(texts);
    const stored = laidOver(initial, found.records);
    const now = savedOf(getState());
    const isUntouched = changedNames(initial, now).length === 0;
    const all = found.broughtBack.reduce(
      (newer, older) => withOlder(newer, older, initial),
      isUntouched ? stored : withOlder(now, found.records, initial),
    );
    archive.startFrom(stored, found);
    dispatch(savedReplaced(withEverySong(all)));
    if (found.unreadable > 0) {
      const detail = `${countLabel(found.unreadable, 'record')} set aside, not deleted.`;
      dispatch(errorShown('Some saved data could not be read', detail));
    } else if (found.broughtBack.length > 0 || isLate) {
      dispatch(toastShown({text: 'Your saved data is back'}));
    }
  };

/** If storage cannot be read, the app starts afresh, and what was saved joins it once it can. */
export const readSaved =
  (): Flow<Promise<void>> =>
  async (dispatch, getState, {archive}) => {
    const initial = {
      ...savedOf(getState()),
      songs: withLoops({}),
      playlists: SLOTS.map(emptyPlaylist),
    };
    dispatch(savedReplaced(initial));
    const attempt = (count: number): Promise<void> =>
      archive.read().then(
        texts => dispatch(takeIn(texts, initial, count > TRIES_AT_LAUNCH)),
        error => {
          if (count < TRIES_AT_LAUNCH) {
            return attempt(count + 1);
          }
          if (count === TRIES_AT_LAUNCH) {
            dispatch(errorShown('Saved data could not be read. Trying again.', error));
          }
          setTimeout(() => attempt(count + 1), RETRY_MS);
        },
      );
    await attempt(1);
  };
