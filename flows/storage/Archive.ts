import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

const STORAGE_VERSION = 1;
const BATCH = 500;
const SET_ASIDE = 'set-aside/';

const envelopeSchema = v.object({version: v.literal(STORAGE_VERSION), value: v.unknown()});

export type KeyValueStore = Pick<AsyncStorage, 'getAllKeys' | 'getMany' | 'setMany' | 'removeMany'>;
export type Entries = ReadonlyMap<string, unknown>;

/** Before Android 12, one query can name at most 999 keys. */
function batches(keys: string[]): string[][] {
  return Array.from({length: Math.ceil(keys.length / BATCH)}, (_, i) =>
    keys.slice(i * BATCH, (i + 1) * BATCH),
  );
}

/** Versioned records in a key-value store. It never writes over what it could not read. */
export class Archive {
  /** Keys that may hold text which has not been read; null, before a read, for all of them. */
  private unread: Set<string> | null = null;
  private readonly written = new Set<string>();
  /** Values are immutable, so identity shows what has changed since. */
  private saved = new Map<string, unknown>();
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly store: KeyValueStore) {}

  /** Hands each record to `accept`. One that it throws on is set aside; resolves to how many were. */
  async read(accept: (key: string, value: unknown) => void): Promise<number> {
    const keys = (await this.store.getAllKeys()).filter(key => !key.startsWith(SET_ASIDE));
    const unreadable: string[] = [];
    for (const [key, text] of Object.entries(await this.get(keys))) {
      try {
        accept(key, v.parse(envelopeSchema, JSON.parse(text ?? '')).value);
      } catch {
        unreadable.push(key);
      }
    }
    this.unread = new Set(unreadable);
    // Should this fail, a write to one of these keys tries it again first.
    await this.setAside(unreadable).catch(() => {});
    return unreadable.length;
  }

  isBehind(entries: Entries): boolean {
    return (
      entries.size !== this.saved.size ||
      [...entries].some(([key, value]) => this.saved.get(key) !== value)
    );
  }

  /** Declares that `entries` need no writing until they change. */
  startFrom(entries: Entries): void {
    this.saved = new Map(entries);
  }

  /**
   * Makes the store hold what `entries` gives when this write's turn comes. All that changed is one
   * transaction. `onWritten` runs before any later write begins.
   */
  write(entries: () => Entries, onWritten?: () => void): Promise<void> {
    const done = this.queue.then(() => this.writeNow(entries())).then(onWritten);
    this.queue = done.catch(() => {});
    return done;
  }

  private async writeNow(entries: Entries): Promise<void> {
    const changed = [...entries].filter(([key, value]) => this.saved.get(key) !== value);
    const removed = [...this.saved.keys()].filter(key => !entries.has(key));
    if (changed.length > 0) {
      await this.setAside(
        changed
          .map(([key]) => key)
          .filter(key => !this.written.has(key) && (this.unread?.has(key) ?? true)),
      );
      await this.store.setMany(
        Object.fromEntries(
          changed.map(([key, value]) => [key, JSON.stringify({version: STORAGE_VERSION, value})]),
        ),
      );
      for (const [key, value] of changed) {
        this.saved.set(key, value);
        this.written.add(key);
      }
    }
    if (removed.length > 0) {
      await this.remove(removed);
      removed.forEach(key => this.saved.delete(key));
    }
  }

  private async get(keys: string[]): Promise<Record<string, string | null>> {
    return Object.assign(
      {},
      ...(await Promise.all(batches(keys).map(batch => this.store.getMany(batch)))),
    );
  }

  private async remove(keys: string[]): Promise<void> {
    await Promise.all(batches(keys).map(batch => this.store.removeMany(batch)));
  }

  private async setAside(keys: string[]): Promise<void> {
    const found = await this.get(keys);
    const present = keys.filter(key => found[key] !== null);
    if (present.length > 0) {
      const folder = `${SET_ASIDE}${Date.now()}/`;
      await this.store.setMany(
        Object.fromEntries(present.map(key => [folder + key, found[key] ?? ''])),
      );
      await this.remove(present);
    }
  }
}
