import {wait} from './wait';

/** Each call is one transaction, as in AsyncStorage. */
export function fakeStorage(initial = {}) {
  const storage = {
    data: {...initial},
    writes: [],
    /** Names of the methods that reject. */
    broken: [],
    /** Asked at each call, with the method's name. */
    fails: name => storage.broken.includes(name),
    /** Asked before a call takes effect, and again before it answers. */
    lagMs: () => 0,
  };
  const lag = async () => {
    const ms = storage.lagMs();
    return ms > 0 && wait(ms);
  };
  const method = (name, body) => async arg => {
    await lag();
    if (storage.fails(name)) {
      throw new Error('The disk is full.');
    }
    if (Object.keys(arg ?? {}).length > 999) {
      throw new Error('too many SQL variables');
    }
    const result = body(arg);
    await lag();
    return result;
  };
  return Object.assign(storage, {
    getAllKeys: method('getAllKeys', () => Object.keys(storage.data)),
    getMany: method('getMany', keys =>
      Object.fromEntries(keys.map(key => [key, storage.data[key] ?? null])),
    ),
    setMany: method('setMany', entries => {
      storage.writes.push(Object.keys(entries));
      Object.assign(storage.data, entries);
    }),
    removeMany: method('removeMany', keys => keys.forEach(key => delete storage.data[key])),
  });
}
