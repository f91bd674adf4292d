import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {ROOT, under} from './project';
import {choosing, twinsPage} from './twinsPage';

const openPage = twinsPage([
  'songFiles',
  'audioSession',
  'keepAwake',
  'backupFiles',
  'connectivity',
]);
const mp3 = (name: string, text: string) => ({
  name,
  mimeType: 'audio/mpeg',
  buffer: Buffer.from(text),
});

const pick = (page, answer) => choosing(page, 'songFiles.pick()', answer);

const textOf = (page, {libraryRef}) =>
  page.evaluate(async ref => {
    const song = await window.songFiles.open(ref, '');
    return song && (await fetch(song.url)).text();
  }, libraryRef);

test('picked files outlive a reload and a second pick, until they are released', async () => {
  const page = await openPage();
  const files = [mp3('100% #1 ベース.MP3', 'first'), mp3('b.mp3', 'the second')];
  const {songs} = await pick(page, chooser => chooser.setFiles(files));
  assert.deepEqual(
    songs.map(song => [song.fileName, song.fileSize]),
    files.map(file => [file.name, file.buffer.length]),
  );
  await page.reload();
  assert.deepEqual((await pick(page, chooser => chooser.setFiles(files[0]))).songs, [songs[0]]);
  assert.equal(await textOf(page, songs[1]), 'the second');
  await page.evaluate(ref => window.songFiles.release(ref), songs[1].libraryRef);
  assert.deepEqual([await textOf(page, songs[0]), await textOf(page, songs[1])], ['first', null]);
});

test('cancelling is no error, and leaves no input behind', async () => {
  const page = await openPage();
  const result = await pick(page, chooser => chooser.element().dispatchEvent('cancel'));
  assert.deepEqual(result, {songs: [], failures: [], denied: false});
  assert.equal(await page.locator('input').count(), 0);
});

for (const [error, message, denied] of [
  ['QuotaExceededError', /no room left/, false],
  ['SecurityError', /could not keep this file: Blocked/, true],
]) {
  test(`storage that throws ${error} names the file and the cause`, async () => {
    const page = await openPage();
    await page.evaluate(
      `void (IDBObjectStore.prototype.put = () => { throw new DOMException('Blocked', '${error}'); })`,
    );
    const result = await pick(page, chooser => chooser.setFiles(mp3('a.mp3', 'music')));
    assert.deepEqual([result.songs, result.denied], [[], denied]);
    assert.equal(result.failures[0].fileName, 'a.mp3');
    assert.match(result.failures[0].message, message);
  });
}

test('every bundled loop is served whole, as a file of its own', async () => {
  const page = await openPage();
  for (const name of under('loops/audio').filter(each => each.endsWith('.mp3'))) {
    const url = await page.evaluate(file => window.songFiles.bundledUrl(file), name);
    const served = await (await page.request.get(new URL(url, page.url()).href)).body();
    assert.ok(served.equals(readFileSync(join(ROOT, 'loops/audio', name))), name);
  }
  await assert.rejects(page.evaluate('songFiles.bundledUrl("none.mp3")'), /not among the bundled/);
});

test("the browser's media controls follow the song", async () => {
  const page = await openPage();
  const show = now =>
    page.evaluate(song => {
      window.audioSession.show(song);
      return [navigator.mediaSession.playbackState, navigator.mediaSession.metadata?.title];
    }, now);
  assert.deepEqual(await show({title: 'Funk', playing: true}), ['playing', 'Funk']);
  assert.deepEqual(await show({title: 'Funk', playing: false}), ['paused', 'Funk']);
  assert.deepEqual(await show(null), ['none', undefined]);
});

test('one wake lock is held through a return to the page, and none once let go', async () => {
  const page = await openPage();
  await page.evaluate(`
    window.locks = 0;
    void (navigator.wakeLock.request = async () => (locks++, {release: () => locks--}));`);
  const locksAfter = async (script: string) => {
    await page.evaluate(`${script}; document.dispatchEvent(new Event('visibilitychange'))`);
    return page.evaluate('locks');
  };
  assert.equal(await locksAfter('keepAwake(true); keepAwake(true)'), 1);
  assert.equal(await locksAfter('keepAwake(false)'), 0);
});

const BACKUP = '{"name": "ベース 🎸 <b>"}';

for (const verb of ['save', 'share']) {
  test(`to ${verb} a backup downloads it`, async () => {
    const page = await openPage();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.evaluate(`backupFiles.${verb}('set.json', ${JSON.stringify(BACKUP)})`),
    ]);
    assert.equal(download.suggestedFilename(), 'set.json');
    assert.equal(readFileSync(await download.path(), 'utf8'), BACKUP);
  });
}

test('a backup is picked under any name and type, up to the limit', async () => {
  const page = await openPage();
  const file = {name: 'ATT0001.dat', mimeType: 'text/plain', buffer: Buffer.from(BACKUP)};
  const pickUpTo = (limit: number, answer = chooser => chooser.setFiles(file)) =>
    choosing(page, `backupFiles.pick(${limit})`, answer);
  assert.deepEqual(await pickUpTo(file.buffer.length), {ok: true, text: BACKUP});
  assert.deepEqual(await pickUpTo(file.buffer.length - 1), {ok: false, reason: 'tooLarge'});
  assert.deepEqual(await pickUpTo(99, chooser => chooser.element().dispatchEvent('cancel')), {
    ok: false,
    reason: 'cancelled',
  });
});

test('going offline and coming back are noticed without a request', async () => {
  const page = await openPage();
  const requests = [];
  page.on('request', request => requests.push(request.url()));
  await page.evaluate('window.returns = 0; connectivity.onOnline(() => returns++)');
  await page.context().setOffline(true);
  await page.waitForFunction('!navigator.onLine');
  assert.equal(await page.evaluate('connectivity.isOnline()'), false);
  await page.context().setOffline(false);
  await page.waitForFunction('returns === 1');
  assert.equal(await page.evaluate('connectivity.isOnline()'), true);
  assert.deepEqual(
    requests.filter(url => !url.endsWith('favicon.ico')),
    [],
  );
});
