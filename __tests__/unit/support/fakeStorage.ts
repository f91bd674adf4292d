export function fakeStorage(initial = {}) {
  const storage = {
    data: {...initial},
    writes: [],
    /** Names of the methods that reject. */
    broken: [],
  };
  const method = (name, body) => async arg => {
    if (storage.broken.includes(name)) {
      throw new Error('The disk is full.');
    }
    if (arg?.length > 999) {
      throw new Error('too many SQL variables');
    }
    return body(arg);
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
