import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {
  drag,
  find,
  importAndPlay,
  listen,
  importSongs,
  playLoop,
  slide,
  sliderText,
  tap,
  text,
} from '../../tools/browser/user';
import {between, centsBetween, frequencyHz, levelDb, peak} from '../audio/support/measure';
import {tone} from '../audio/support/signals';
import {appTest, assertNear, reopen, wavUpload} from './support';

const markerSec = async (page, marker) =>
  Number((await sliderText(page, `Marker ${marker}`)).split(':')[1]);

appTest('an imported MP3 loops A–B at 60 %, two semitones down, and reopens so', async page => {
  const buffer = readFileSync('loops/audio/night-shift-funk-band.mp3');
  await importAndPlay(page, {name: '100% #1 練習.MP3', mimeType: 'audio/mpeg', buffer});
  assert.equal(await find(page, 'button', 'Mute bass').count(), 0);
  await tap(page, /Open the player/);
  await slide(page, 'Speed', 0.1);
  await slide(page, 'Pitch', 4 / 12);
  await tap(page, 'Set A');
  await listen(page, 1.5);
  await tap(page, 'Set B');
  assert.ok(levelDb(await listen(page, 3)) > -40);
  await find(page, 'img', 'C, E string, fret 8').waitFor();
  const [a, b] = [await markerSec(page, 'A'), await markerSec(page, 'B')];
  const at = Number((await page.getByTestId('playhead').innerText()).split(':')[1]);
  assert.ok(at >= a - 0.1 && at <= b, `${at} is outside ${a} to ${b}`);

  await reopen(page);
  await text(page, '60 % −2 st').waitFor();
  await tap(page, /Open the player/);
  assert.deepEqual([await markerSec(page, 'A'), await markerSec(page, 'B')], [a, b]);
  await tap(page, 'Play');
  assert.ok(levelDb(await listen(page, 2)) > -40);
});

appTest('markers are nudged by 50 ms, dragged, and dragged finer when zoomed', async page => {
  await playLoop(page);
  await tap(page, 'Pause');
  await slide(page, 'Position', 0.25);
  await tap(page, /Open the player/);
  await tap(page, 'Set B');
  const b = await markerSec(page, 'B');
  assertNear(b, 8, 0.15);
  await tap(page, 'Move B later');
  assertNear(await markerSec(page, 'B'), b + 0.05, 0.011);
  await drag(find(page, 'slider', 'Marker A'), 60);
  const a = await markerSec(page, 'A');
  assertNear(a, 5.2, 0.6);
  await tap(page, 'Zoom to A–B');
  await drag(find(page, 'slider', 'Marker A'), 60);
  assertNear((await markerSec(page, 'A')) - a, 0.65, 0.2);
  await tap(page, 'Clear A and B');
  assert.equal(await find(page, 'slider', /^Marker/).count(), 0);
});

appTest('files that are not audio are marked, and the music plays on', async (page, faults) => {
  await importAndPlay(page, wavUpload('Tone.wav', tone(220, 60)));
  await importSongs(page, [
    {name: 'Empty.mp3', mimeType: 'audio/mpeg', buffer: Buffer.alloc(0)},
    {name: 'Letter.m4a', mimeType: 'audio/mp4', buffer: Buffer.from('Dear bassist')},
  ]);
  await text(page, '2 files could not be used').click();
  assert.equal(await find(page, 'button', /Cannot be played/).count(), 2);
  await tap(page, /^Letter/);
  await text(page, 'Cannot be played: Letter').waitFor();
  assertNear(centsBetween(frequencyHz(await listen(page, 1)), 220), 0, 1);
  // Chromium's own note on being asked for a part of an empty file.
  faults.splice(0, Infinity, ...faults.filter(fault => !fault.includes('RANGE_NOT_SATISFIABLE')));
});

appTest('rapid seeks never leave two copies playing', async page => {
  await importAndPlay(page, wavUpload('Tone.wav', tone(220, 120)));
  const slider = find(page, 'slider', 'Position');
  for (let i = 0; i < 20; i++) {
    await slider.press(i % 3 ? 'ArrowRight' : 'ArrowLeft');
  }
  assertNear(peak(between(await listen(page, 1), 0.5)), 0.25, 0.01);
  await tap(page, 'Pause');
  assert.equal(peak(between(await listen(page, 1), 0.5)), 0);
});

appTest('an import stops at its end, ready to play again', async page => {
  await importAndPlay(page, wavUpload('Short.wav', tone(220, 4)));
  await find(page, 'button', 'Play').waitFor();
  assert.equal(await sliderText(page, 'Position'), '0:00 of 0:04');
});
