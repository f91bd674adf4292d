import {refsSettled} from '../slices/grants';
import type {State} from '../slices/root';
import {savedOf} from '../slices/saved';
import {type FlowStore, type Services, watch} from './flow';

/** None while Undo may bring a song back, or an import may be taking the same grant again. */
function dueRefs({grants, toast}: State): string[] | null {
  return grants.looseRefs.length > 0 && grants.imports === 0 && !toast?.undo
    ? grants.looseRefs
    : null;
}

/** Gives up access to each file that no song uses any more. The file itself is not touched. */
export function releaseLooseFiles(store: FlowStore, {archive, songFiles}: Services): void {
  async function release(): Promise<void> {
    // First, so that no song in storage is left without its file.
    let written = savedOf(store.getState());
    await archive.write(() => (written = savedOf(store.getState())));
    const due = new Set(dueRefs(store.getState()));
    const refs = written.looseRefs.filter(ref => due.has(ref));
    // On Android a file that has grown or been renamed is a second song with the same grant.
    const used = new Set(
      [written, store.getState()].flatMap(({songs}) =>
        Object.values(songs).map(song => song.libraryRef),
      ),
    );
    await Promise.all(refs.filter(ref => !used.has(ref)).map(ref => songFiles.release(ref)));
    if (refs.length > 0) {
      store.dispatch(refsSettled(refs));
    }
  }
  // What fails stays in the list, for the next removal, import or launch.
  watch(store, dueRefs, refs => refs && release().catch(() => {}));
}
