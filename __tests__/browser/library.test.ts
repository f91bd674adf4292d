import assert from 'node:assert/strict';
import {LOOPS} from '../../loops/catalogue';
import {
  addToPlaylist,
  drag,
  find,
  importSongs,
  listen,
  openLibrary,
  pickFiles,
  songRow,
  tap,
  text,
} from '../../tools/browser/user';
import {between, frequencyHz} from '../audio/support/measure';
import {minorCadence} from '../audio/support/music';
import {noise, tone} from '../audio/support/signals';
import {appTest, assertNear, listedTitles, reopen, wavUpload} from './support';

const TONES = {Low: 110, Mid: 220, High: 440};

async function makePlaylist(page, seconds = 30) {
  await importSongs(
    page,
    Object.entries(TONES).map(([name, hz]) => wavUpload(`${name}.wav`, tone(hz, seconds))),
  );
  await text(page, 'Imported 3 songs').click();
  for (const title of Object.keys(TONES)) {
    await addToPlaylist(page, title, 'Playlist 2');
    await text(page, 'Added to Playlist 2').click();
  }
}

async function openPlaylist(page, name = 'Playlist 2') {
  await tap(page, 'Playlists', 'tab');
  await songRow(page, name).click();
}

appTest('loops are filtered by style and difficulty', async page => {
  await openLibrary(page, 'Loops');
  await tap(page, 'Funk', 'radio');
  await tap(page, 'Medium', 'radio');
  const wanted = LOOPS.filter(loop => loop.style === 'Funk' && loop.difficulty === 'medium');
  assert.deepEqual(
    await listedTitles(page),
    wanted.map(loop => loop.title),
  );
  await text(page, 'A minor · 120 BPM · Funk · Medium').waitFor();
});

appTest(
  'a swipe uncovers the actions without playing; removal from a playlist asks first',
  async page => {
    await makePlaylist(page);
    await drag(songRow(page, 'Mid'), -120);
    await tap(page, 'Add to playlist');
    await songRow(page, 'Playlist 2').click();
    await text(page, 'Already in Playlist 2').waitFor();
    await tap(page, 'Back');
    for (const answer of ['Cancel', 'Remove']) {
      await drag(songRow(page, 'Mid'), -120);
      await tap(page, 'Remove');
      await page.getByRole('dialog').getByRole('button', {name: answer}).click();
    }
    await openPlaylist(page);
    assert.deepEqual(await listedTitles(page), ['Low', 'High']);
  },
);

appTest('a playlist is reordered by drag and by tap, and renamed as typed', async page => {
  await makePlaylist(page);
  await openPlaylist(page);
  await drag(page.getByTestId('drag-handle').first(), 0, 130);
  assert.deepEqual(await listedTitles(page), ['Mid', 'High', 'Low']);
  await tap(page, 'Actions for High');
  await tap(page, 'Move up');

  const name = '<i>Set</i> 🎸 練習';
  await find(page, 'textbox', 'Name').fill('x'.repeat(41));
  await text(page, 'A name can have at most 40 characters').waitFor();
  await find(page, 'textbox', 'Name').fill(name);
  await reopen(page);
  await tap(page, 'Library');
  await openPlaylist(page, name);
  assert.deepEqual(await listedTitles(page), ['High', 'Mid', 'Low']);
});

appTest('a playlist moves on at the end of a song, and Previous goes back', async page => {
  await makePlaylist(page, 6);
  await openPlaylist(page);
  await tap(page, 'Play from the top');
  await find(page, 'button', /^Low.*Open the player$/).waitFor();
  await find(page, 'button', /^Mid.*Open the player$/).waitFor();
  assertNear(frequencyHz(between(await listen(page, 1), 0.5)), 220, 1);
  await tap(page, 'Previous song');
  await find(page, 'button', /^Low.*Open the player$/).waitFor();
});

appTest('an edit survives closing the app straight after it', async page => {
  await openLibrary(page, 'Loops');
  await addToPlaylist(page, 'Sunday Porch', 'Playlist 1');
  await page.reload();
  await openLibrary(page, 'Playlists');
  await find(page, 'button', 'Playlist 1 1 song').waitFor();
});

appTest('a bad backup is refused with its cause', async page => {
  await tap(page, 'Settings');
  for (const [buffer, cause] of [
    [Buffer.from('{"version": 9}'), /newer version/],
    [Buffer.alloc(11 * 1024 * 1024), /10 MB/],
  ]) {
    await pickFiles(page, 'Restore from file', [
      {name: 'b.json', mimeType: 'application/json', buffer},
    ]);
    await text(page, cause).waitFor();
    await text(page, 'Backup file invalid').click();
  }
});

appTest(
  'an analysed import drives the synced effects, and its ×2 survives a restart',
  async page => {
    await importSongs(page, [
      wavUpload('Cadence.wav', minorCadence(98, 30)),
      wavUpload('Hiss.wav', noise(10)),
    ]);
    await text(page, 'Imported 2 songs').click();
    await songRow(page, 'Hiss').click();
    await text(page, 'Key uncertain').waitFor();
    assert.ok(await find(page, 'button', 'Apply').isDisabled());
    await tap(page, 'Keep current scale');

    await openLibrary(page, 'My Songs');
    await songRow(page, 'Cadence').click();
    await tap(page, 'Apply');
    await tap(page, 'Effects');
    for (const effect of [/^Flanger,/, /^Delay,/]) {
      await tap(page, effect);
      await tap(page, 'Sync to BPM', 'switch');
    }
    await text(page, /1\/4 · 612 ms$/).waitFor();
    await text(page, '1 bar · 0.41 Hz').waitFor();
    await tap(page, '98 BPM. Correct the tempo');
    await tap(page, /double the tempo/);
    await reopen(page);
    await text(page, '196 BPM').waitFor();
  },
);

appTest('a lick is looped by pedal alone, also after a slider was dragged', async page => {
  await openLibrary(page, 'Loops');
  await songRow(page, 'Night Shift Funk').click();
  await tap(page, 'Apply');
  await tap(page, /Open the player/);
  await drag(find(page, 'slider', 'Speed'), -140);
  await page.keyboard.press('ArrowUp');
  await listen(page, 2);
  await page.keyboard.press('ArrowUp');
  await page.getByRole('button', {name: 'Loop A–B', pressed: true}).waitFor();
  await page.keyboard.press('ArrowDown');
  await find(page, 'button', 'Play').waitFor();
});
