import assert from 'node:assert/strict';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, before, test} from 'node:test';
import {launchChromium} from '../../tools/setup/chromium';
import {ROOT, scratchFolder, under} from './project';

const root = join(scratchFolder(), 'page');
const mp3 = (name: string, text: string) => ({
  name,
  mimeType: 'audio/mpeg',
  buffer: Buffer.from(text),
});
let server, browser;

before(async () => {
  const {build, preview} = await import('vite');
  const twins = ['songFiles', 'audioSession', 'keepAwake'];
  mkdirSync(root);
  writeFileSync(join(root, 'index.html'), '<script type="module" src="./main.js"></script>');
  writeFileSync(
    join(root, 'main.js'),
    twins.map(name => `import {${name}} from 'device/${name}.web.ts';`).join('') +
      `Object.assign(window, {${twins}});`,
  );
  const config = {root, logLevel: 'error', resolve: {alias: {device: join(ROOT, 'device')}}};
  await build(config);
  server = await preview({...config, preview: {host: '127.0.0.1', port: 0}});
  browser = await launchChromium();
});

after(() => Promise.all([browser?.close(), server?.close()]));

async function openPage() {
  const page = await browser.newPage();
  await page.goto(server.resolvedUrls.local[0]);
  return page;
}

async function pick(page, answer) {
  const chooser = page.waitForEvent('filechooser');
  // A round trip, so that the chooser is intercepted before it opens.
  await page.title();
  const picked = page.evaluate('songFiles.pick()');
  await answer(await chooser);
  return picked;
}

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
