/// <reference types="vite/client" />
import {createStore, del, get, set} from 'idb-keyval';
import {HEAD_BYTES} from '../records/songFile';
import type {SongFiles, SongPick} from './contract';
import {chooseFiles} from './fileInput.web';

const AUDIO = 'audio/*,.aac,.aif,.aiff,.flac,.m4a,.mp3,.ogg,.opus,.wav';

const BUNDLED = import.meta.glob<string>('../loops/audio/*.mp3', {
  query: '?url&no-inline',
  import: 'default',
  eager: true,
});

// A page cannot keep a reference to a file, so it keeps the bytes.
const store = createStore('song-files', 'files');

function whyNotKept(error: unknown): string {
  const {name, message} = error as Error;
  return name === 'QuotaExceededError'
    ? 'The browser has no room left for this file. Remove a song to make room.'
    : `The browser could not keep this file: ${message}`;
}

export const songFiles: SongFiles = {
  async pick() {
    const result: SongPick = {songs: [], failures: [], denied: false};
    for (const file of await chooseFiles({multiple: true, accept: AUDIO})) {
      // As on Android, the same file gets the same reference.
      const libraryRef = `browser:${file.size}:${file.name}`;
      try {
        // A stored File may only point at the original, which can then change or go.
        await set(libraryRef, {bytes: await file.arrayBuffer(), type: file.type}, store);
        result.songs.push({libraryRef, fileName: file.name, fileSize: file.size});
      } catch (error) {
        result.failures.push({fileName: file.name, message: whyNotKept(error)});
        result.denied ||= (error as Error).name === 'SecurityError';
      }
    }
    return result;
  },

  async open(libraryRef) {
    const kept = await get<{bytes: ArrayBuffer; type: string}>(libraryRef, store);
    if (!kept) {
      return null;
    }
    const url = URL.createObjectURL(new Blob([kept.bytes], {type: kept.type}));
    const head = String.fromCharCode(...new Uint8Array(kept.bytes.slice(0, HEAD_BYTES)));
    return {url, head: async () => head, close: () => URL.revokeObjectURL(url)};
  },

  release: libraryRef => del(libraryRef, store),

  async bundledUrl(fileName) {
    const url = BUNDLED[`../loops/audio/${fileName}`];
    if (!url) {
      throw new Error(`${fileName} is not among the bundled loops.`);
    }
    return url;
  },
};
