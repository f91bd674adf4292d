import assert from 'node:assert/strict';
import {
  addToPlaylist,
  boxOf,
  find,
  openLibrary,
  songRow,
  tap,
  text,
} from '../../tools/browser/user';
import {appTest, listedTitles} from './support';

const TITLES = ['Night Shift Funk', 'Sunday Porch', 'Harbour Samba'];

/** Taps one spot again and again, whatever has come to be there, and lets the effects show. */
async function tapSpot(target, times = 2) {
  const {x, y, width, height} = await boxOf(target);
  await target.click({trial: true});
  for (let n = 0; n < times; n++) {
    await target.page().mouse.click(x + width / 2 + n, y + height / 2);
  }
  await target.page().waitForTimeout(700);
}

const isShown = (page, name, role = 'button') => find(page, role, name).isVisible();

appTest('Done twice stays on Practice', async page => {
  await tap(page, /^C major/);
  await tapSpot(find(page, 'button', 'Done'));
  assert.ok(await isShown(page, 'Single', 'tab'));
});

appTest('Apply twice leaves the song playing as it was', async page => {
  await openLibrary(page, 'Loops');
  await songRow(page, TITLES[0]).click();
  await text(page, /^Key:/).waitFor();
  await tapSpot(find(page, 'button', /^Apply/));
  assert.ok(await isShown(page, 'Pause'));
  assert.equal(await find(page, 'button', 'Mute bass').getAttribute('aria-pressed'), 'false');
});

appTest('a playlist twice in Add to playlist plays nothing', async page => {
  await openLibrary(page, 'Loops');
  await tap(page, `Actions for ${TITLES[0]}`);
  await tap(page, 'Add to playlist');
  const fetched = [];
  page.on('request', request => request.url().endsWith('.mp3') && fetched.push(request.url()));
  await tapSpot(songRow(page, 'Playlist 8'));
  assert.deepEqual(fetched, []);
  assert.ok(await isShown(page, 'Loops', 'tab'));
});

appTest("a row's dots twice remove nothing, and Move up twice plays nothing", async page => {
  await openLibrary(page, 'Loops');
  for (const title of TITLES) {
    await addToPlaylist(page, title, 'Playlist 1');
  }
  await tap(page, 'Playlists', 'tab');
  await songRow(page, 'Playlist 1').click();
  await tapSpot(find(page, 'button', `Actions for ${TITLES[2]}`));
  assert.deepEqual(await listedTitles(page), TITLES);
  await tapSpot(find(page, 'button', 'Move up'));
  assert.deepEqual(await listedTitles(page), [TITLES[0], TITLES[2], TITLES[1]]);
  await tapSpot(find(page, 'button', 'Back'));
  await tap(page, 'Back');
  assert.ok(await text(page, 'Choose a loop or song').isVisible());
});

appTest(
  'quick taps on a control that stays in place all count',
  async page => {
    await tapSpot(find(page, 'button', 'Next pattern'), 3);
    assert.ok(await text(page, /^Pattern 4/).isVisible());
  },
  {viewport: {width: 844, height: 390}},
);
