import assert from 'node:assert/strict';
import {
  boxOf,
  drag,
  find,
  importAndPlay,
  listen,
  markerSec,
  playLoop,
  slide,
  tap,
  tapWaveform,
  text,
} from '../../tools/browser/user';
import {tone} from '../audio/support/signals';
import {appTest, assertNear, wavUpload} from './support';

const shown = (page, id) => page.getByTestId(id).innerText();
const bothSec = async page => [await markerSec(page, 'A'), await markerSec(page, 'B')];
const isLooping = async page =>
  (await find(page, 'button', 'Loop A–B').getAttribute('aria-pressed')) === 'true';

/** Paused on Player, with the markers at these fractions of the song. */
async function markRange(page, a, b) {
  await tapWaveform(page, a);
  await tap(page, 'Set A');
  await tapWaveform(page, b);
  await tap(page, 'Set B');
}

async function openPaused(page) {
  await tap(page, 'Pause');
  await tap(page, /Open the player/);
}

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
  await tap(page, 'Undo');
  assertNear(await markerSec(page, 'B'), b + 0.05, 0.011);
});

appTest('in a long song with no beat, close markers survive a tap and a drag', async page => {
  await importAndPlay(page, wavUpload('Drone.wav', tone(220, 240)));
  await openPaused(page);
  await tap(page, /^Aids/);
  await tap(page, 'Snap to beat', 'switch');
  await text(page, /^No steady beat was found/).waitFor();
  await tap(page, /^Aids, No steady beat/);
  await markRange(page, 100 / 240, 102 / 240);
  const [[a, b], playhead] = [await bothSec(page), await shown(page, 'playhead')];
  assertNear(a, 100, 0.8);

  await tap(page, 'Marker A', 'slider');
  await tap(page, 'Marker B', 'slider');
  assert.deepEqual([await shown(page, 'playhead'), await isLooping(page)], [playhead, true]);
  await drag(find(page, 'slider', 'Marker A'), 30);
  assertNear(await markerSec(page, 'A'), b - 0.501, 0.011);
  assert.deepEqual([await markerSec(page, 'B'), await isLooping(page)], [b, true]);
});

appTest('a snapped drag is followed by the time, the length and the shading', async page => {
  await playLoop(page);
  await openPaused(page);
  await tap(page, /^Aids/);
  await tap(page, 'Snap to beat', 'switch');
  await markRange(page, 8.14 / 32, 12.14 / 32);
  await text(page, '2 bars').waitFor();
  await tap(page, 'Zoom to A–B');
  assert.equal(await shown(page, 'waveform-to'), '0:12.8');
  const lines = async id => (await page.getByTestId(id).getAttribute('d')).split('M').length - 1;
  assert.deepEqual([await lines('beat-lines'), await lines('bar-lines')], [11, 3]);

  const before = await boxOf(page.getByTestId('range'));
  const {x, y} = await boxOf(find(page, 'slider', 'Marker B'));
  await page.mouse.move(x + 20, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 20 - before.width / 7, y + 10, {steps: 10});
  await text(page, '7 beats').waitFor();
  assert.equal(await shown(page, 'time-B'), '0:11.50');
  assertNear((await boxOf(page.getByTestId('range'))).width, (before.width * 7) / 8, 1);
  await page.mouse.up();
  await tap(page, 'Move A later');
  assert.deepEqual(await bothSec(page), [8.5, 11.5]);
});

appTest('with no range, the zoomed waveform keeps to the playhead', async page => {
  await playLoop(page);
  await openPaused(page);
  await tapWaveform(page, 0.5);
  await tap(page, 'Zoom to the playhead');
  const edges = async () =>
    [await shown(page, 'waveform-from'), await shown(page, 'waveform-to')].map(time =>
      Math.round(Number(time.slice(2))),
    );
  assert.deepEqual(await edges(), [12, 24]);
  await tap(page, 'Back 5 s');
  assert.deepEqual(await edges(), [7, 19]);
  await tapWaveform(page, 0.9);
  await tap(page, 'Play');
  await page
    .getByTestId('waveform-to')
    .filter({hasText: /^0:2[67]/})
    .waitFor();
});

appTest('a double tap on Set B sets it once', async page => {
  await playLoop(page);
  await tap(page, /Open the player/);
  await tap(page, 'Set A');
  await listen(page, 1.5);
  await find(page, 'button', 'Set B').dblclick({delay: 40});
  const [a, b] = await bothSec(page);
  assert.ok(b - a > 1.3, `${a} to ${b}`);
  assert.equal(await page.getByRole('alert').count(), 0);
});
