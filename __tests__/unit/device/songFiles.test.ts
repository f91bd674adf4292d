import {CACHE, fakeDisk, nativeError} from './fakeDisk';

const NOTHING = {songs: [], failures: [], denied: false};
const uri = (id: string | number) => `content://media/document/${id}`;
const picked = (name: string, more = {}) => ({
  uri: uri(name),
  name,
  size: 9,
  type: 'audio/mpeg',
  nativeType: 'audio/mpeg',
  error: null,
  ...more,
});

/** The adapter over the picker's real JavaScript, with the native modules faked. */
function phone(os: 'android' | 'ios', apiLevel = 34) {
  jest.resetModules();
  const disk = fakeDisk();
  const picker = {pick: jest.fn(), releaseSecureAccess: jest.fn(), keepLocalCopy: jest.fn()};
  const held = new Set<string>();
  const grants = {
    held: async () => [...held],
    take: jest.fn(async (file: string) => {
      held.add(file);
      if (held.size > (apiLevel >= 30 ? 512 : 128)) {
        held.delete([...held][0]);
      }
    }),
    release: async (file: string) => held.delete(file),
  };
  jest.doMock('@dr.pogodin/react-native-fs', () => disk.fs);
  jest.doMock('react-native', () => ({
    Platform: {OS: os, Version: apiLevel},
    TurboModuleRegistry: {
      getEnforcing: () => picker,
      get: (name: string) => (os === 'android' && name === 'FileGrants' ? grants : null),
    },
  }));
  const {songFiles} = require('../../../device/songFiles');

  async function importSong(name: string, content = 'ID3 and music') {
    const bookmark = Buffer.from(name).toString('base64');
    picker.pick.mockResolvedValue([picked(name, {bookmarkStatus: 'success', bookmark})]);
    const {libraryRef} = (await songFiles.pick()).songs[0];
    disk.files.set(libraryRef, content);
    return libraryRef;
  }
  return {songFiles, disk, picker, grants, held, importSong};
}

describe.each(['android', 'ios'] as const)('on %s', os => {
  test.each([
    ['OPERATION_CANCELED', false],
    ['ASYNC_OP_IN_PROGRESS', false],
    ['UNABLE_TO_OPEN_FILE_TYPE', true],
    ['OTHER_PRESENTING_ERROR', true],
  ])('the picker failing with %s gives no songs, and denied is %s', async (code, denied) => {
    const {songFiles, picker} = phone(os);
    picker.pick.mockRejectedValue(nativeError(code));
    expect(await songFiles.pick()).toEqual({...NOTHING, denied});
  });

  test('any other picker failure reaches the caller', async () => {
    const {songFiles, picker} = phone(os);
    picker.pick.mockRejectedValue(nativeError('NULL_PRESENTER', 'No screen'));
    await expect(songFiles.pick()).rejects.toThrow('No screen');
  });

  test.each([
    ['100% #1 hit?.MP3', 'ID3 and music', '.mp3'],
    ['Übung №1 – ベース練習.Flac', 'fLaC and music', '.flac'],
    ['../../escape.wav', 'RIFF and music', '.wav'],
    ['Song.M4A', '....ftypM4A ', '.m4a'],
    ['Lesson.m4b', '....ftypM4B ', '.m4a'],
    ['Really AAC.mp3', '....ftypdash', '.m4a'],
    ['No extension', '....ftypM4A ', '.m4a'],
    ['Empty.mp3', '', '.mp3'],
  ])('%s is opened through a safely named copy', async (name, content, extension) => {
    const {songFiles, disk, picker, importSong} = phone(os);
    const libraryRef = await importSong(name, content);
    const song = await songFiles.open(libraryRef, name);
    expect(song.url).toMatch(/^file:\/\/\/data\/My%20Cache\/working-copies\/[a-z0-9.-]+$/);
    expect(song.url.endsWith(extension)).toBe(true);
    expect(disk.at(song.url)).toBe(content);
    expect(await song.head()).toBe(content.slice(0, 8));

    song.close();
    song.close();
    await songFiles.release(libraryRef);
    expect([...disk.files]).toEqual([[libraryRef, content]]);
    expect(picker.keepLocalCopy).not.toHaveBeenCalled();
  });

  test("clears the last run's copies, and never this run's", async () => {
    const {songFiles, disk, importSong} = phone(os);
    disk.files.set(`${CACHE}/working-copies/copy-7.mp3`, 'stale');
    const libraryRef = await importSong('a.mp3');
    const open = () => songFiles.open(libraryRef, 'a.mp3');
    const [first, second] = await Promise.all([open(), open()]);
    await open();
    first.close();
    expect(disk.cached().map(path => disk.files.get(path))).toEqual([
      'ID3 and music',
      'ID3 and music',
    ]);
    expect(disk.at(second.url)).toBe('ID3 and music');
  });

  test.each([
    '/data/private.db',
    'file:///data/private.db',
    'content://com.bassscaletrainer.rnshare.fileprovider/private.db',
    'bookmark://not base64',
    'bookmark://',
    'browser:9:a.mp3',
  ])('the foreign reference %s is never opened', async libraryRef => {
    const {songFiles, disk} = phone(os);
    expect(await songFiles.open(libraryRef, 'a.mp3')).toBeNull();
    expect(disk.fs.copyFile).not.toHaveBeenCalled();
  });
});

test.each([
  ['android', 'ENOENT', `ENOENT: Missing file, open '${uri('a.mp3')}'`],
  ['android', 'RNFS', 'Permission Denial: opening provider'],
  ['android', 'RNFS', 'Failed to determine: java.io.FileNotFoundException: Missing file'],
  ['ios', 'NSCocoaErrorDomain:4', 'The file does not exist.'],
  ['ios', 'NSCocoaErrorDomain:257', 'No permission to view it.'],
  ['ios', 'NSCocoaErrorDomain:260', 'There is no such file.'],
] as const)('on %s, %s (%s) means that the song is gone', async (os, code, message) => {
  const {songFiles, disk, importSong} = phone(os);
  const libraryRef = await importSong('a.mp3');
  disk.fs.copyFile.mockRejectedValue(nativeError(code, message));
  expect(await songFiles.open(libraryRef, 'a.mp3')).toBeNull();
});

test.each([
  ['android', 'RNFS', 'write failed: ENOSPC (No space left on device)'],
  ['android', 'ENOENT', `ENOENT: open failed: ENOSPC, open '${CACHE}/working-copies/copy-1.mp3'`],
  ['ios', 'NSCocoaErrorDomain:640', 'There is not enough space.'],
] as const)(
  'on %s, a full disk (%s) rejects and leaves no part copy',
  async (os, code, message) => {
    const {songFiles, disk, importSong} = phone(os);
    const libraryRef = await importSong('a.mp3');
    disk.fs.copyFile.mockImplementation(async (_from, into) => {
      disk.files.set(into, 'half');
      throw nativeError(code, message);
    });
    await expect(songFiles.open(libraryRef, 'a.mp3')).rejects.toThrow(message);
    expect(disk.cached()).toEqual([]);
  },
);

describe('iOS', () => {
  test('keeps bookmarks, names each file that has none, and closes every scope', async () => {
    const {songFiles, picker} = phone('ios');
    picker.pick.mockResolvedValue([
      picked('a.mp3', {bookmarkStatus: 'success', bookmark: 'Ym9vaw=='}),
      picked('b.mp3', {bookmarkStatus: 'error', bookmarkError: 'No permission'}),
      {uri: 'file:///Music/c%20d.mp3', name: null, size: null, error: 'sourceAccessError'},
    ]);
    const message = expect.stringContaining('refused lasting access');
    expect(await songFiles.pick()).toEqual({
      songs: [{libraryRef: 'bookmark://Ym9vaw==', fileName: 'a.mp3', fileSize: 9}],
      failures: [
        {fileName: 'b.mp3', message},
        {fileName: 'c d.mp3', message},
      ],
      denied: true,
    });
    expect(picker.pick.mock.calls[0][0]).toMatchObject({mode: 'open', requestLongTermAccess: true});
    expect(picker.releaseSecureAccess.mock.calls[0][0]).toHaveLength(3);
  });

  test('plays a loop from the app bundle', async () => {
    const {songFiles, disk} = phone('ios');
    disk.files.set('/apps/Bass 100%.app/audio/funk-band.mp3', 'band');
    expect(disk.at(await songFiles.bundledUrl('funk-band.mp3'))).toBe('band');
  });
});

describe('Android', () => {
  test.each([
    [29, 128],
    [30, 512],
  ])('API %i refuses the import past %i files, and loses no grant', async (apiLevel, cap) => {
    const {songFiles, picker, held} = phone('android', apiLevel);
    const older = Array.from({length: cap - 1}, (_, index) => uri(index));
    older.forEach(file => held.add(file));
    picker.pick.mockResolvedValue([picked('fits.mp3'), picked('over.mp3'), picked('0')]);
    const {songs, failures, denied} = await songFiles.pick();
    expect(songs.map(song => song.libraryRef)).toEqual([uri('fits.mp3'), uri(0)]);
    expect(failures).toEqual([
      {fileName: 'over.mp3', message: expect.stringContaining(`${cap} files`)},
    ]);
    expect(denied).toBe(false);
    expect([...held]).toEqual([...older, uri('fits.mp3')]);
    expect(picker.pick.mock.calls[0][0].requestLongTermAccess).toBeFalsy();
  });

  test('a file picked twice has one reference, which works until it is released', async () => {
    const {songFiles, importSong} = phone('android');
    const libraryRef = await importSong('a.mp3');
    expect(await importSong('a.mp3')).toBe(libraryRef);
    expect(await songFiles.open(libraryRef, 'a.mp3')).not.toBeNull();
    await songFiles.release(libraryRef);
    expect(await songFiles.open(libraryRef, 'a.mp3')).toBeNull();
  });

  test('a refused grant is a denial, and the other files are kept', async () => {
    const {songFiles, picker, grants} = phone('android');
    picker.pick.mockResolvedValue([picked('a.mp3'), picked('b.mp3', {size: null})]);
    grants.take.mockRejectedValueOnce(nativeError('ACCESS_REFUSED'));
    expect(await songFiles.pick()).toMatchObject({
      songs: [{fileName: 'b.mp3', fileSize: 0}],
      failures: [{fileName: 'a.mp3'}],
      denied: true,
    });
  });

  test('a loop is copied out of the assets, to one file however often it is asked for', async () => {
    const {songFiles, disk} = phone('android');
    disk.files.set('asset:funk-band.mp3', 'band');
    const urls = await Promise.all([1, 2, 3].map(() => songFiles.bundledUrl('funk-band.mp3')));
    expect(urls.map(disk.at)).toEqual(['band', 'band', 'band']);
    expect(urls[0]).toMatch(/^file:\/\/.*\.mp3$/);
    expect(disk.cached()).toHaveLength(1);
  });
});
