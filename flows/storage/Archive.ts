import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {Saved} from '../../records/saved';
import {changedNames, SET_ASIDE, type Texts, textsBetween} from './layout';
import type {Found} from './reading';

/** Before Android 12, one call can name at most this many keys. */
const BATCH = 999;

export const NOT_READ = 'Your saved data has not been read yet.';

export type KeyValueStore = Pick<AsyncStorage, 'getAllKeys' | 'getMany' | 'setMany' | 'removeMany'>;

type Chores = Pick<Found, 'moves' | 'outdated'>;

const NO_CHORES: Chores = {moves: {}, outdated: []};

function batches<Item>(items: Item[]): Item[][] {
  return Array.from({length: Math.ceil(items.length / BATCH)}, (_, i) =>
    items.slice(i * BATCH, (i + 1) * BATCH),
  );
}

/**
 * In an order that may be cut short anywhere: a copy is set aside before its key is used again,
 * songs precede the settings that name or migrate them, and removals come last.
 */
function inParts(texts: Texts): Texts[] {
  const rank = ([key, text]: [string, string]): number =>
    text === '' ? 3 : key.startsWith(SET_ASIDE) ? 0 : key.startsWith('song/') ? 1 : 2;
  const ordered = Object.entries(texts).sort((a, b) => rank(a) - rank(b));
  return batches(ordered).map(part => Object.fromEntries(part));
}

/** Keeps a key-value store in step with `Saved`. It writes nothing until all has been read. */
export class Archive {
  private stored: Saved | null = null;
  private chores = NO_CHORES;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly store: KeyValueStore) {}

  get isRead(): boolean {
    return this.stored !== null;
  }

  async read(): Promise<Texts> {
    const keys = await this.store.getAllKeys();
    const found = await Promise.all(batches(keys).map(batch => this.store.getMany(batch)));
    return Object.fromEntries(
      found.flatMap(batch => Object.entries(batch)).map(([key, text]) => [key, text ?? '']),
    );
  }

  /** Declares what the store holds. The chores are done with the first write. */
  startFrom(stored: Saved, {moves, outdated}: Chores): void {
    this.stored = stored;
    this.chores = {moves, outdated};
  }

  isBehind(saved: Saved): boolean {
    return (
      this.stored !== null &&
      (this.chores !== NO_CHORES || changedNames(this.stored, saved).length > 0)
    );
  }

  /**
   * Makes the store hold what `saved` gives when this write's turn comes. That is one transaction,
   * unless more than `BATCH` records have changed.
   */
  write(saved: () => Saved): Promise<void> {
    return this.inTurn(() => this.writeNow(saved(), inParts));
  }

  /** As `write`, but all or nothing at any size. `onWritten` runs before any later write begins. */
  writeWhole(saved: () => Saved, onWritten: () => void): Promise<void> {
    return this.inTurn(() => this.writeNow(saved(), texts => [texts]).then(onWritten));
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const done = this.queue.then(work);
    this.queue = done.catch(() => {});
    return done;
  }

  private async writeNow(saved: Saved, split: (texts: Texts) => Texts[]): Promise<void> {
    if (!this.stored) {
      throw new Error(NOT_READ);
    }
    const {moves, outdated} = this.chores;
    const texts = {...moves, ...textsBetween(this.stored, saved, outdated)};
    for (const part of split(texts)) {
      await this.store.setMany(part);
    }
    this.stored = saved;
    this.chores = NO_CHORES;
    // Emptying them was part of the transaction. What stays behind here goes at the next launch.
    const emptied = Object.keys(texts).filter(key => texts[key] === '');
    await Promise.allSettled(batches(emptied).map(batch => this.store.removeMany(batch)));
  }
}
