import assert from 'node:assert/strict';
import {
  addToPlaylist,
  find,
  importSongs,
  openLibrary,
  playLoop,
  sliderText,
  songRow,
  tap,
  text,
} from '../../tools/browser/user';
import {minorCadence} from '../audio/support/music';
import {appTest, reopen, wavUpload} from './support';

const BADGES = /Correct the key or tempo$/;

/** Taps by the page's clock, so that a busy machine cannot make them uneven. */
async function tapTempo(page, bpm) {
  const start = Date.now();
  for (let n = 0; n < 6; n++) {
    await page.clock.setFixedTime(start + Math.round((n * 60000) / bpm));
    await tap(page, /^Tap the beat/);
  }
  await page.clock.setSystemTime(Date.now() + 10000);
}

appTest('key and tempo are corrected, taken back, and told by the badges', async page => {
  await importSongs(page, [wavUpload('Cadence.wav', minorCadence(98, 60))]);
  await songRow(page, 'Cadence').click();
  await text(page, 'Key: A minor, 98 BPM').waitFor();
  assert.equal(await find(page, 'button', 'Close').count(), 0);
  await tap(page, 'Wrong key?');
  await tap(page, 'E', 'radio');
  await tap(page, 'Major', 'radio');
  await tap(page, 'Apply');
  await find(page, 'button', /^E major.*Choose a scale/).waitFor();

  await tap(page, /Open the player/);
  for (const button of [
    'Slower',
    'Slower',
    'Slower',
    'Faster',
    'Down a semitone',
    'Down a semitone',
  ]) {
    await tap(page, button);
  }
  assert.equal(await sliderText(page, 'Speed'), '90 %');
  await tap(page, 'Back');
  await tap(page, BADGES);
  await tap(page, 'Wrong tempo?');
  await tapTempo(page, 0.9 * 160);
  await tap(page, '+1 BPM');
  await tap(page, 'Close');
  await reopen(page);
  await text(page, 'E major → D major').waitFor();
  await text(page, '161 BPM · 90 %').waitFor();

  await tap(page, BADGES);
  await tap(page, 'Wrong tempo?');
  await tap(page, 'Back to detected: 98 BPM');
  await tap(page, 'Wrong key?');
  await tap(page, 'Back to detected: A minor');
  await tap(page, 'Close');
  await find(page, 'button', /^A minor.*Choose a scale/).waitFor();
  await text(page, '98 BPM · 90 %').waitFor();
});

appTest('the player bar tells the place in a playlist, also after a restart', async page => {
  await openLibrary(page, 'Loops');
  for (const title of ['Night Shift Funk', 'On the One']) {
    await addToPlaylist(page, title, 'Playlist 1');
  }
  await tap(page, 'Playlists', 'tab');
  await songRow(page, 'Playlist 1').click();
  await tap(page, 'Play from the top');
  await text(page, '1 of 2').waitFor();
  await tap(page, 'Next song');
  await text(page, '2 of 2').waitFor();
  await reopen(page);
  await text(page, '2 of 2').waitFor();
});

appTest(
  'the Analysis sheet does not open over the screen that the user has moved on to',
  async page => {
    let release;
    const released = new Promise(resolve => (release = resolve));
    await page.route('**/*.mp3', route => released.then(() => route.continue()));
    await openLibrary(page, 'Loops');
    await songRow(page, 'Night Shift Funk').click();
    await tap(page, 'Settings');
    release();
    // Practice, beneath, takes the key without asking.
    await page.getByText('A minor', {exact: true}).nth(1).waitFor({state: 'attached'});
    assert.equal(await find(page, 'button', 'Apply').count(), 0);
    await tap(page, 'Back');
    await playLoop(page);
  },
);

appTest('a view pedal brings Practice forward, so that its change is seen', async page => {
  await tap(page, 'Settings');
  await tap(page, 'Learn: Next view');
  await page.keyboard.press('PageDown');
  await tap(page, 'Back');
  await tap(page, 'Fretboard', 'tab');
  await tap(page, 'Open the fretboard full screen');
  await find(page, 'button', 'Back').waitFor();
  await page.keyboard.press('PageDown');
  await page.getByRole('tab', {name: 'Single', selected: true}).waitFor();
  assert.equal(await find(page, 'button', 'Back').count(), 0);
});
