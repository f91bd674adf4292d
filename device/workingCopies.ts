import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
  moveFile,
  read,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {HEAD_BYTES} from '../records/songFile';

const FOLDER = `${CachesDirectoryPath}/working-copies`;

let lastRunCleared: Promise<void> | undefined;
let copies = 0;

/** What cannot be removed now, or is gone already, is left to the next launch. */
export function discard(path: string): Promise<void> {
  return unlink(path).catch(() => {});
}

/** Without the scheme, Android release builds take a path for a bundled resource. */
export function fileUrl(path: string): string {
  return `file://${encodeURI(path)}`;
}

export async function workingPath(name: string): Promise<string> {
  lastRunCleared ??= discard(FOLDER);
  await lastRunCleared;
  // Every time, since the system may empty the cache while the app runs.
  await mkdir(FOLDER);
  return `${FOLDER}/${name}`;
}

export function freshWorkingPath(extension: string): Promise<string> {
  return workingPath(`copy-${++copies}${extension}`);
}

/** The first bytes, a character for each. */
export function headOf(path: string): Promise<string> {
  // Android fails to read past the end of an empty file.
  return read(path, HEAD_BYTES, 0, 'ascii').catch(() => '');
}

/** Copies a song to a path of our own, with the extension by which the decoder will be chosen. */
export async function makeWorkingCopy(source: string, fileName: string): Promise<string> {
  const extension = /\.[a-z0-9]{1,5}$/.exec(fileName.toLowerCase())?.[0] ?? '';
  const path = await freshWorkingPath(extension);
  try {
    await copyFile(source, path);
    if (extension === '.m4a' || (await headOf(path)).slice(4) !== 'ftyp') {
      return path;
    }
    await moveFile(path, `${path}.m4a`);
    return `${path}.m4a`;
  } catch (error) {
    await discard(path);
    throw error;
  }
}
