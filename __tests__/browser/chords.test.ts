import assert from 'node:assert/strict';
import {LOOPS} from '../../loops/catalogue';
import {chartedChordAt, watchChords} from '../../tools/browser/chords';
import {
  find,
  importAndPlay,
  openLibrary,
  playLoop,
  slide,
  songRow,
  tap,
  tapWaveform,
} from '../../tools/browser/user';
import {tone} from '../audio/support/signals';
import {appTest, wavUpload} from './support';

const shows = (page, words) => find(page, 'img', `Chord ${words}`).waitFor();

/** The rings of the view on top, such as "A8 F" for one with a name of its own. */
async function rings(page) {
  return page
    .getByTestId(/^ring /)
    .evaluateAll(all =>
      all
        .filter(ring => ring.checkVisibility() && !ring.parentElement.closest('[aria-hidden=true]'))
        .map(ring => `${ring.dataset.testid.slice(5)} ${ring.textContent}`.trim()),
    );
}

async function choose(page, type, key) {
  await tap(page, /Choose a scale/);
  await tap(page, type, 'radio');
  await find(page, 'combobox', 'Key').selectOption(key);
  await tap(page, 'Done');
}

appTest('the chord is spelt as heard, and its root is ringed, in the scale or not', async page => {
  await playLoop(page);
  await tap(page, 'Pause');
  await choose(page, 'Minor pentatonic', 'A');
  await tap(page, 'Zoom', 'tab');
  await slide(page, 'Position', 0.5 / 16);
  await shows(page, 'A minor 7, then D minor 9, bar 1 of 16');
  assert.deepEqual(await rings(page), ['E5', 'D7']);
  await slide(page, 'Position', 10.5 / 16);
  await shows(page, 'F major 7, then E minor 7, bar 11 of 16');
  assert.deepEqual(await rings(page), ['A8 F']);

  await tap(page, /Open the player/);
  await tap(page, 'Up a semitone');
  await shows(page, 'G flat major 7, then F minor 7, bar 11 of 16');
  assert.ok((await rings(page)).includes('A9 G♭'));
  await tap(page, 'Back');
  // Frets 5 to 8 have no G♭, so Zoom takes in the ninth.
  await find(page, 'tab', 'Zoom').waitFor();
  assert.deepEqual(await rings(page), ['A9 G♭']);

  await importAndPlay(page, wavUpload('Tone.wav', tone(220, 2)));
  assert.equal(await find(page, 'img', /^Chord /).count(), 0);
  assert.deepEqual(await rings(page), []);
});

appTest('no frame shows a stale chord, through seeks, speeds and A–B passes', async page => {
  const loop = LOOPS.find(each => each.slug === 'harbour-samba');
  await playLoop(page, loop.title);
  await tap(page, /Open the player/);
  const frames = [];
  const watch = async (seconds, meanwhile) =>
    frames.push((await Promise.all([watchChords(page, seconds), meanwhile()]))[0]);
  await watch(4, () => tapWaveform(page, 10.2 / 16));
  await watch(3, () => slide(page, 'Speed', 1));
  await tap(page, 'Pause');
  await tapWaveform(page, 13.25 / 16);
  await tap(page, 'Set A');
  await tapWaveform(page, 13.8 / 16);
  await tap(page, 'Set B');
  await watch(3, () => tap(page, 'Play'));
  await watch(4, () => slide(page, 'Speed', 0));

  for (const run of frames) {
    assert.ok(new Set(run.map(frame => frame.chord)).size > 1);
    // The display looked at the playhead between this frame's reading and the one before.
    const stale = run.slice(1).filter(({chord, positionMs}, i) => {
      const readings = [run[i].positionMs, positionMs].flatMap(ms => [ms, ms + 1]);
      return !readings.some(ms => chartedChordAt(loop, ms) === chord);
    });
    assert.deepEqual(stale, []);
  }
});

appTest('the chords move on behind the Analysis sheet', async page => {
  await openLibrary(page, 'Loops');
  await songRow(page, 'Night Shift Funk').click();
  await find(page, 'button', 'Keep current scale').waitFor();
  const display = page.getByLabel(/^Chord .*, bar /);
  const first = await display.getAttribute('aria-label');
  await display.and(page.locator(`:not([aria-label="${first}"])`)).waitFor();
  assert.ok(await find(page, 'button', 'Keep current scale').isVisible());
});
