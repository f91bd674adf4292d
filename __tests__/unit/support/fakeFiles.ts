import {wait} from './wait';

export function fakeSongFiles(disk) {
  const files = {
    nextPick: [],
    denied: false,
    released: [],
    openCopies: 0,
    pick: async () => ({
      songs: files.nextPick.map(fileName => ({
        fileName,
        fileSize: 1000,
        libraryRef: `ref:${fileName}`,
      })),
      failures: [],
      denied: files.denied,
    }),
    async open(ref) {
      const url = ref.slice('ref:'.length);
      await wait(disk[url]?.copyMs ?? 1);
      if (!disk[url]) {
        return null;
      }
      files.openCopies++;
      return {url, close: () => files.openCopies--};
    },
    release: async ref => files.released.push(ref),
    bundledUrl: async name => name,
  };
  return files;
}

export function fakeBackupFiles() {
  const files = {
    saved: [],
    shared: [],
    /** What the picker gives: a file's text, or a refusal. */
    nextPick: {ok: false, reason: 'cancelled'},
    save: async (fileName, text) => `${files.saved.push({fileName, text})}`,
    share: async (fileName, text) => files.shared.push({fileName, text}) > 0,
    pick: async () =>
      typeof files.nextPick === 'string' ? {ok: true, text: files.nextPick} : files.nextPick,
  };
  return files;
}
