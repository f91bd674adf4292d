import type {Saved} from '../../records/saved';
import {savedOf} from '../../slices/saved';
import {errorShown} from '../../slices/toast';
import {type FlowStore, watch} from '../flow';
import type {Archive} from './Archive';
import {RETRY_MS} from './opening';

const GATHER_MS = 300;

/**
 * Saves a change at once, then gathers those that follow, so that a single edit survives an
 * immediate close and a slider drag is a few writes. Returns a function that saves now.
 */
export function keepSaving(store: FlowStore, archive: Archive): () => void {
  const saved = (): Saved => savedOf(store.getState());
  let timer: ReturnType<typeof setTimeout> | undefined;
  let warned = false;

  function holdOff(ms: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      timer = undefined;
      saveIfDue();
    }, ms);
  }

  function saveIfDue(): void {
    if (timer === undefined && archive.isBehind(saved())) {
      save();
    }
  }

  function save(): void {
    holdOff(GATHER_MS);
    archive.write(saved).then(
      () => {
        warned = false;
        // A change may have been undone while it was being written.
        saveIfDue();
      },
      error => {
        holdOff(RETRY_MS);
        if (!warned) {
          warned = true;
          store.dispatch(errorShown('Could not save your changes. Trying again.', error));
        }
      },
    );
  }

  // "Added to…" must not be the last word while nothing is being saved.
  watch(
    store,
    state => state.toast,
    toast => (warned &&= !toast || Boolean(toast.isError)),
  );
  store.subscribe(saveIfDue);
  saveIfDue();
  return save;
}
