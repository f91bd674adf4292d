import {wait} from './wait';

/** Grants outlive a launch, as the disk does. */
const grantsByDisk = new WeakMap();

/** A file of `disk` may give `copyMs`, and `head` for its first bytes. */
export function fakeSongFiles(disk) {
  const granted = grantsByDisk.get(disk) ?? new Set();
  grantsByDisk.set(disk, granted);
  const files = {
    nextPick: [],
    denied: false,
    granted,
    openCopies: 0,
    async pick() {
      const songs = files.nextPick.map(fileName => ({
        fileName,
        fileSize: disk[fileName]?.head === '' ? 0 : (disk[fileName]?.fileSize ?? 1000),
        libraryRef: `ref:${fileName}`,
      }));
      songs.forEach(song => granted.add(song.libraryRef));
      return {songs, failures: [], denied: files.denied};
    },
    async open(ref) {
      const url = ref.slice('ref:'.length);
      await wait(disk[url]?.copyMs ?? 1);
      if (!disk[url]) {
        return null;
      }
      files.openCopies++;
      return {url, head: async () => disk[url].head ?? 'ID3', close: () => files.openCopies--};
    },
    release: async ref => granted.delete(ref),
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
