import assert from 'node:assert/strict';
import {
  addToPlaylist,
  download,
  find,
  importSongs,
  listen,
  openLibrary,
  pickFiles,
  playLoop,
  songRow,
  tap,
  text,
} from '../../tools/browser/user';
import {levelDb} from '../audio/support/measure';
import {tone} from '../audio/support/signals';
import {appTest, listedTitles, storedData, wavUpload} from '../browser/support';

async function openPlaylist3(page) {
  await openLibrary(page, 'Playlists');
  await songRow(page, 'Playlist 3').click();
}

appTest('10. A restored backup brings a deleted playlist back, in order', async page => {
  await openLibrary(page, 'Loops');
  await addToPlaylist(page, 'Sunday Porch', 'Playlist 3');
  await addToPlaylist(page, 'Night Shift Funk', 'Playlist 3');
  await tap(page, 'Back');
  await tap(page, 'Settings');
  const backup = await download(page, 'Create backup');
  await tap(page, 'Back');

  await openPlaylist3(page);
  await find(page, 'button', /^Hold to delete/).click({delay: 900});
  await text(page, 'Add songs from the Library').waitFor();
  await tap(page, 'Back');
  await tap(page, 'Back');

  await tap(page, 'Settings');
  await pickFiles(page, 'Restore from file', [backup]);
  await text(page, /with 1 playlist and 0 imported songs/).waitFor();
  await tap(page, 'Restore');
  await text(page, 'Backup restored').waitFor();
  await tap(page, 'Back');
  await openPlaylist3(page);
  assert.deepEqual(await listedTitles(page), ['Sunday Porch', 'Night Shift Funk']);
});

appTest(
  '11. With access denied, My Songs explains and links to settings, and loops play',
  async page => {
    // The browser refuses to keep the picked file.
    await page.evaluate(() => {
      const put = IDBObjectStore.prototype.put;
      IDBObjectStore.prototype.put = function (...args) {
        if (this.transaction.db.name === 'song-files') {
          throw new DOMException('Access is denied.', 'SecurityError');
        }
        return put.apply(this, args);
      };
    });
    await importSongs(page, [wavUpload('Tone.wav', tone(220, 1))]);
    await text(page, '1 file could not be used').click();
    await tap(page, 'Back');
    await openLibrary(page, 'My Songs');
    await text(page, /^Access to your music was denied/).waitFor();
    await find(page, 'button', 'Open system settings').waitFor();
    await tap(page, 'Back');
    await playLoop(page);
    assert.ok(levelDb(await listen(page, 2)) > -35);
  },
);

appTest('12. Offline, Copy to cloud shows an error and changes no data', async page => {
  await openLibrary(page, 'Loops');
  await addToPlaylist(page, 'Sunday Porch', 'Playlist 1');
  await tap(page, 'Back');
  await tap(page, 'Settings');
  const before = await storedData(page);
  assert.ok(before['playlist/1']);

  await page.context().setOffline(true);
  await tap(page, 'Copy to cloud');
  await page.getByRole('alert').getByText('No connection').waitFor();
  const {cloudCopyQueued, ...after} = await storedData(page);
  assert.deepEqual(after, before);
  assert.match(cloudCopyQueued, /true/);

  await page.context().setOffline(false);
  assert.ok(await download(page, 'Retry'));
});
