export const CACHE = '/data/My Cache';
export const DOCUMENTS = '/data/My Documents';

export function nativeError(code: string, message = code) {
  return Object.assign(new Error(message), {code});
}

/** The file library over a map of paths to contents. Like the real one, it makes no parents. */
export function fakeDisk() {
  const files = new Map<string, string>();
  const folders = new Set([DOCUMENTS]);
  const write = (path: string, content: string) => {
    if (!folders.has(path.replace(/\/[^/]*$/, ''))) {
      throw nativeError('ENOENT', `ENOENT: no such folder, open '${path}'`);
    }
    files.set(path, content);
  };
  const fs = {
    CachesDirectoryPath: CACHE,
    DocumentDirectoryPath: DOCUMENTS,
    MainBundlePath: '/apps/Bass 100%.app',
    mkdir: async (path: string) => folders.add(path),
    copyFile: jest.fn(async (from: string, into: string) => write(into, files.get(from)!)),
    copyFileAssets: async (from: string, into: string) => write(into, files.get(`asset:${from}`)!),
    writeFile: jest.fn(async (path: string, content: string) => write(path, content)),
    readFile: jest.fn(async (path: string) => files.get(path)),
    exists: async (path: string) => files.has(path),
    stat: async (path: string) => ({size: Buffer.byteLength(files.get(path)!)}),
    async moveFile(from: string, into: string) {
      write(into, files.get(from)!);
      files.delete(from);
    },
    async read(path: string, length: number, position: number) {
      const content = files.get(path)!;
      if (position >= content.length) {
        throw nativeError('RNFS', 'length=-1');
      }
      return content.slice(position, position + length);
    },
    async unlink(path: string) {
      const doomed = [...files.keys()].filter(name => `${name}/`.startsWith(`${path}/`));
      doomed.forEach(name => files.delete(name));
      if (!folders.delete(path) && doomed.length === 0) {
        throw nativeError('ENOENT');
      }
    },
  };
  return {
    fs,
    files,
    cached: () => [...files.keys()].filter(path => path.startsWith(CACHE)),
    /** What the audio library would find at a URL: it strips the scheme and decodes the rest. */
    at: (url: string) => files.get(decodeURIComponent(url.replace(/^file:\/\//, ''))),
  };
}
