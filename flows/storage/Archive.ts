import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {Saved} from '../../records/saved';
import {changedNames, type Texts, textsBetween} from './layout';
import type {Found} from './reading';

const BATCH = 500;

export const NOT_READ = 'Your saved data has not been read yet.';

export type KeyValueStore = Pick<AsyncStorage, 'getAllKeys' | 'getMany' | 'setMany' | 'removeMany'>;

type Chores = Pick<Found, 'moves' | 'outdated'>;

const NO_CHORES: Chores = {moves: {}, outdated: []};

/** Before Android 12, one query can name at most 999 keys. */
function batches(keys: string[]): string[][] {
  return Array.from({length: Math.ceil(keys.length / BATCH)}, (_, i) =>
    keys.slice(i * BATCH, (i + 1) * BATCH),
  );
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
   * Makes the store hold what `saved` gives when this write's turn comes, in one transaction.
   * `onWritten` runs before any later write begins.
   */
  write(saved: () => Saved, onWritten?: () => void): Promise<void> {
    const done = this.queue.then(() => this.writeNow(saved())).then(onWritten);
    this.queue = done.catch(() => {});
    return done;
  }

  private async writeNow(saved: Saved): Promise<void> {
    if (!this.stored) {
      throw new Error(NOT_READ);
    }
    const {moves, outdated} = this.chores;
    const texts = {...moves, ...textsBetween(this.stored, saved, outdated)};
    if (Object.keys(texts).length > 0) {
      await this.store.setMany(texts);
    }
    this.stored = saved;
    this.chores = NO_CHORES;
    // Emptying them was part of the transaction. What stays behind here goes at the next launch.
    const emptied = Object.keys(texts).filter(key => texts[key] === '');
    await Promise.allSettled(batches(emptied).map(batch => this.store.removeMany(batch)));
  }
}
