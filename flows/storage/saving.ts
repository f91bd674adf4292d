import {countLabel} from '../../labels/units';
import {withLoops} from '../../loops/songs';
import {emptyPlaylist, SLOTS} from '../../records/playlist';
import {stateReplaced} from '../../slices/root';
import {errorShown} from '../../slices/toast';
import type {Flow, FlowStore} from '../flow';
import type {Archive, Entries} from './Archive';
import {entriesOf, placeEntry} from './layout';

const GATHER_MS = 300;
const RETRY_MS = 5000;

export const readSaved =
  (): Flow<Promise<void>> =>
  async (dispatch, getState, {archive}) => {
    const draft = {...getState(), songs: {}, playlists: SLOTS.map(emptyPlaylist)};
    const problem = await archive
      .read((key, value) => placeEntry(draft, key, value))
      .then(
        count =>
          count > 0 &&
          errorShown(
            'Some saved data could not be read',
            `${countLabel(count, 'record')} set aside, not deleted.`,
          ),
        error => errorShown('Saved data could not be read', error),
      );
    dispatch(stateReplaced({...draft, songs: withLoops(draft.songs)}));
    archive.startFrom(entriesOf(getState()));
    if (problem) {
      dispatch(problem);
    }
  };

/**
 * Saves a change at once, then gathers those that follow, so that a single edit survives an
 * immediate close and a slider drag is a few writes. Returns a function that saves now.
 */
export function keepSaving(store: FlowStore, archive: Archive): () => void {
  const entries = (): Entries => entriesOf(store.getState());
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failing = false;

  function holdOff(ms: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      timer = undefined;
      saveIfDue();
    }, ms);
  }

  function saveIfDue(): void {
    if (timer === undefined && archive.isBehind(entries())) {
      save();
    }
  }

  function save(): void {
    holdOff(GATHER_MS);
    archive.write(entries).then(
      () => {
        failing = false;
        // A change may have been undone while it was being written.
        saveIfDue();
      },
      error => {
        holdOff(RETRY_MS);
        if (!failing) {
          failing = true;
          store.dispatch(errorShown('Could not save your changes. Trying again.', error));
        }
      },
    );
  }

  store.subscribe(saveIfDue);
  return save;
}
