import {CACHE, DOCUMENTS, fakeDisk, nativeError} from './fakeDisk';

const TEXT = '{"name": "ベース 🎸"}';
const SIZE = Buffer.byteLength(TEXT);
const ORIGINAL = {
  android: {uri: 'content://cloud/doc%3A7', path: 'content://cloud/doc%3A7'},
  ios: {uri: 'file:///Inbox/set%20100%25%20%231.txt', path: '/Inbox/set 100% #1.txt'},
};

/** The adapter over the picker's real JavaScript, with the native modules faked. */
function backupsOn(os: 'android' | 'ios') {
  jest.resetModules();
  const disk = fakeDisk();
  const picker = {
    pick: jest.fn(),
    saveDocument: jest.fn(async () => ({uri: 'content://downloads/1'})),
    writeDocuments: jest.fn(async () => [{name: 'mine.json', error: null}]),
  };
  const open = jest.fn(async () => ({success: true}));
  const {copyFile} = disk.fs;
  jest.doMock('@dr.pogodin/react-native-fs', () => ({
    ...disk.fs,
    copyFile: (from, into) => copyFile(from.replace(/^file:\/\//, ''), into),
  }));
  jest.doMock('react-native-share', () => ({open}));
  jest.doMock('react-native', () => ({
    Platform: {OS: os},
    TurboModuleRegistry: {getEnforcing: () => picker},
  }));
  function offer(size: number | null) {
    disk.files.set(ORIGINAL[os].path, TEXT);
    picker.pick.mockResolvedValue([{uri: ORIGINAL[os].uri, name: 'set', type: 'text/plain', size}]);
  }
  return {...require('../../../device/backupFiles'), disk, picker, open, offer};
}

describe.each(['android', 'ios'] as const)('on %s', os => {
  test('saving twice under one name keeps both backups', async () => {
    const {backupFiles, disk} = backupsOn(os);
    await backupFiles.save('set.json', 'first');
    await backupFiles.save('set.json', TEXT);
    expect([...disk.files]).toEqual([
      [`${DOCUMENTS}/set.json`, 'first'],
      [`${DOCUMENTS}/set-2.json`, TEXT],
    ]);
  });

  test('a write that fails half way leaves nothing', async () => {
    const {backupFiles, disk} = backupsOn(os);
    disk.fs.writeFile.mockImplementation(async path => {
      disk.files.set(path, '{"na');
      throw nativeError('RNFS', 'No space left');
    });
    await expect(backupFiles.save('set.json', TEXT)).rejects.toThrow('No space left');
    expect([...disk.files]).toEqual([]);
  });

  test('a shared backup has its name and stays in the cache for the other app', async () => {
    const {backupFiles, disk, open} = backupsOn(os);
    expect(await backupFiles.share('set.json', TEXT)).toBe(true);
    const [options] = open.mock.lastCall;
    expect(options).toMatchObject({type: 'application/json', failOnCancel: false});
    expect(options.url).toMatch(new RegExp(`^file://${encodeURI(CACHE)}/.*/set\\.json$`));
    expect(disk.at(options.url)).toBe(TEXT);
  });

  test('a dismissed share sheet is believed only on iOS, and a failed one rejects', async () => {
    const {backupFiles, open} = backupsOn(os);
    open.mockResolvedValueOnce({success: false, dismissedAction: true});
    expect(await backupFiles.share('set.json', TEXT)).toBe(os === 'android');
    open.mockRejectedValueOnce(new Error('No sheet'));
    await expect(backupFiles.share('set.json', TEXT)).rejects.toThrow('No sheet');
  });

  test.each([SIZE, null, 0])(
    'a file that reports a size of %s is read up to the limit only',
    async size => {
      const {backupFiles, disk, picker, offer} = backupsOn(os);
      offer(size);
      expect(await backupFiles.pick(SIZE - 1)).toEqual({ok: false, reason: 'tooLarge'});
      expect(disk.fs.readFile).not.toHaveBeenCalled();
      expect(disk.fs.copyFile).toHaveBeenCalledTimes(size ? 0 : 1);
      expect(await backupFiles.pick(SIZE)).toEqual({ok: true, text: TEXT});
      expect(picker.pick.mock.lastCall[0].type).toEqual([os === 'ios' ? 'public.item' : '*/*']);
      expect([...disk.files]).toEqual([[ORIGINAL[os].path, TEXT]]);
    },
  );

  test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('%s is a cancel', async code => {
    const {backupFiles, picker} = backupsOn(os);
    picker.pick.mockRejectedValue(nativeError(code));
    expect(await backupFiles.pick(SIZE)).toEqual({ok: false, reason: 'cancelled'});
  });

  test('a file that cannot be fetched rejects with the cause', async () => {
    const {backupFiles, disk, offer} = backupsOn(os);
    offer(SIZE);
    disk.fs.copyFile.mockRejectedValue(nativeError('ENOENT', 'Not downloaded'));
    await expect(backupFiles.pick(SIZE)).rejects.toThrow('Not downloaded');
  });
});

test('on iOS a backup is found in Files, with no dialog', async () => {
  const {backupFiles, picker} = backupsOn('ios');
  expect(await backupFiles.save('set.json', TEXT)).toMatch(/set\.json in Files/);
  expect(picker.writeDocuments).not.toHaveBeenCalled();
});

test('on Android a copy goes where the user says, under the name that they gave', async () => {
  const {backupFiles, disk, picker} = backupsOn('android');
  expect(await backupFiles.save('set.json', TEXT)).toContain('mine.json');
  const [{sourceUris, ...options}] = picker.saveDocument.mock.lastCall;
  expect(options).toEqual({fileName: 'set.json', mimeType: 'application/json'});
  expect(sourceUris.map(disk.at)).toEqual([TEXT]);
});

test('on Android a backup without a copy that can be picked is not called saved', async () => {
  const {backupFiles, picker} = backupsOn('android');
  picker.saveDocument.mockRejectedValueOnce(nativeError('OPERATION_CANCELED'));
  await expect(backupFiles.save('set.json', TEXT)).rejects.toThrow('No folder was chosen');
  picker.writeDocuments.mockResolvedValueOnce([{name: null, error: 'No output stream'}]);
  await expect(backupFiles.save('set.json', TEXT)).rejects.toThrow('No output stream');
});
