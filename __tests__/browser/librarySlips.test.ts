import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {LOOPS} from '../../loops/catalogue';
import {
  addToPlaylist,
  boxOf,
  find,
  importSongs,
  openLibrary,
  pickFiles,
  playLoop,
  songRow,
  tap,
  text,
} from '../../tools/browser/user';
import {tone} from '../audio/support/signals';
import {appTest, listedTitles, reopen, storedData, wavUpload} from './support';

const SMALL = {viewport: {width: 320, height: 568}};

/** Restores a backup whose first playlist has `count` songs that are not on this device. */
async function openMissingSongs(page, count) {
  const backup = JSON.parse(readFileSync('__tests__/fixtures/backup-v1.json', 'utf8'));
  const songs = Array.from({length: count}, (_, i) => ({
    ...backup.songs.at(-1),
    id: crypto.randomUUID(),
    title: `Song ${i}`,
    fileName: `${i}.mp3`,
  }));
  const songIds = songs.map(song => song.id);
  backup.songs.push(...songs);
  Object.assign(backup.playlists[0], {name: 'Friday gig', songIds: [...songIds, LOOPS[0].id]});
  await tap(page, 'Settings');
  const buffer = Buffer.from(JSON.stringify(backup));
  await pickFiles(page, 'Restore from file', [{name: 'b.json', mimeType: 'text/plain', buffer}]);
  await tap(page, 'Restore');
  await text(page, 'Backup restored').click();
  await tap(page, 'Back');
  await openLibrary(page, 'Playlists');
  await songRow(page, 'Friday gig').click();
  return songIds;
}

async function assertInView(page, control) {
  const {x, y, width, height} = await control.boundingBox();
  const screen = page.viewportSize();
  assert.ok(x >= 0 && y >= 0 && x + width <= screen.width && y + height <= screen.height);
}

appTest(
  'an emptied name, an unavailable row and a deletion cost a playlist nothing',
  async page => {
    await openMissingSongs(page, 2);
    await songRow(page, 'Song 1').click();
    await text(page, 'Unavailable: Song 1').click();

    await find(page, 'textbox', 'Name').click();
    await page.keyboard.press('End');
    for (let left = 'Friday gig'.length; left > 0; left--) {
      await page.keyboard.press('Backspace');
    }
    await text(page, 'A name needs at least one character').waitFor();
    await tap(page, 'Back');
    await songRow(page, 'Friday gig').click();

    await find(page, 'button', /^Hold to delete/).click({delay: 900});
    assert.ok(await find(page, 'button', /^Hold to delete/).isDisabled());
    await tap(page, 'Undo');
    assert.equal(await find(page, 'textbox', 'Name').inputValue(), 'Friday gig');
    assert.deepEqual(await listedTitles(page), ['Song 0', 'Song 1', LOOPS[0].title]);
  },
);

appTest('a row held at the edge scrolls a long playlist, to its end and back', async page => {
  const songIds = await openMissingSongs(page, 60);
  const order = async () => JSON.parse((await storedData(page))['playlist/1']).value.songIds;
  async function carry(handle, toY, until) {
    const {x, y} = await boxOf(handle);
    await page.mouse.move(x + 20, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + 20, toY, {steps: 40});
    await until.waitFor();
    await page.waitForFunction(
      element => {
        const {top, bottom} = element.getBoundingClientRect();
        return top > 60 && bottom < innerHeight - 40;
      },
      await until.elementHandle(),
    );
    await page.waitForTimeout(500);
    await page.mouse.up();
  }
  const handles = page.getByTestId('drag-handle');
  await carry(handles.first(), 835, songRow(page, LOOPS[0].title));
  assert.deepEqual(await order(), [...songIds.slice(1), LOOPS[0].id, songIds[0]]);
  await carry(handles.last(), 65, find(page, 'button', 'Play from the top'));
  assert.deepEqual(await order(), [...songIds, LOOPS[0].id]);
});

appTest('what is no audio is not added, and a removed import comes back whole', async page => {
  const upload = (name, words) => ({name, mimeType: 'audio/mpeg', buffer: Buffer.from(words)});
  await importSongs(page, [
    wavUpload('Low.wav', tone(110, 2)),
    upload('Empty.mp3', ''),
    upload('Notes.mp3', 'Set list for Friday'),
  ]);
  await text(page, 'Imported 1 song').waitFor();
  await text(page, /Empty.mp3: It is empty.\sNotes.mp3: It is not audio.$/).click();
  assert.deepEqual(await listedTitles(page), ['Low']);

  await addToPlaylist(page, 'Low', 'Playlist 1');
  await tap(page, 'Actions for Low');
  await tap(page, 'Remove');
  await page.getByRole('dialog').getByRole('button', {name: 'Remove'}).click();
  await tap(page, 'Undo');
  await reopen(page);
  await openLibrary(page, 'Playlists');
  await songRow(page, 'Playlist 1').click();
  await tap(page, 'Play from the top');
  await find(page, 'button', /^Low.*Open the player$/).waitFor();
});

appTest(
  'on a small phone every style and the cloud copy’s Retry are in view, and filters stay',
  async page => {
    await openLibrary(page, 'Loops');
    for (const style of new Set(LOOPS.map(loop => loop.style))) {
      await assertInView(page, find(page, 'radio', style));
    }
    await tap(page, 'Funk', 'radio');
    await tap(page, 'Back');
    await playLoop(page);
    await tap(page, 'Library');
    assert.ok(await find(page, 'radio', 'Funk').isChecked());

    await tap(page, 'Back');
    await tap(page, 'Settings');
    await page.context().setOffline(true);
    await tap(page, 'Copy to cloud');
    await text(page, 'No connection').waitFor();
    await assertInView(page, find(page, 'button', 'Retry'));
  },
  SMALL,
);
