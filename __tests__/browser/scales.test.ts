import assert from 'node:assert/strict';
import {boxOf, drag, find, notesShown, playLoop, slide, tap, text} from '../../tools/browser/user';
import {appTest, reopen} from './support';

appTest('the picker sets type, key, pattern and labels, and they survive a restart', async page => {
  await tap(page, /Choose a scale/);
  await tap(page, 'Minor pentatonic', 'radio');
  await find(page, 'combobox', 'Key').selectOption('A');
  await tap(page, 'Degrees', 'radio');
  await tap(page, 'Done');
  await reopen(page);
  await text(page, 'A minor pentatonic').waitFor();
  await text(page, 'Pattern 1 · frets 5–8 · 4 strings').waitFor();
  assert.equal(await find(page, 'img', 'C, degree flat 3, E string, fret 8').innerText(), '♭3');
});

appTest('Summary shows five patterns, and a tap selects one for Zoom', async page => {
  await tap(page, 'Summary', 'tab');
  assert.equal(await find(page, 'radio', /^Pattern \d, frets/).count(), 5);
  await tap(page, /^Pattern 4/, 'radio');
  await tap(page, 'Zoom', 'tab');
  assert.deepEqual(await notesShown(page), [
    'E3',
    'E5',
    'A2',
    'A3',
    'A5',
    'D2',
    'D3',
    'D5',
    'G2',
    'G4',
    'G5',
  ]);
});

appTest(
  'a tap hides a note and shows it again, a drag does not, and Reset shows all',
  async page => {
    await tap(page, 'Fretboard', 'tab');
    await tap(page, 'Open the fretboard full screen');
    const note = 'C, E string, fret 8';
    await drag(find(page, 'button', note), -40);
    await tap(page, note);
    await tap(page, `${note}, hidden`);
    await tap(page, note);
    await find(page, 'button', 'G, D string, fret 5').press('Enter');
    assert.equal(await find(page, 'button', /, hidden$/).count(), 2);
    await tap(page, 'Reset hidden');
    assert.equal(await find(page, 'button', /, hidden$/).count(), 0);
  },
);

appTest(
  'a finger scrolls the fretboard without hiding the note under it',
  async page => {
    await tap(page, 'Fretboard', 'tab');
    const note = find(page, 'button', 'C, E string, fret 8');
    const {x, y} = await boxOf(note);
    const touch = await page.context().newCDPSession(page);
    const send = (type, ...touchPoints) =>
      touch.send('Input.dispatchTouchEvent', {type, touchPoints});
    await send('touchStart', {x: x + 10, y: y + 10});
    for (let step = 1; step <= 10; step++) {
      await send('touchMove', {x: x + 10 + 12 * step, y: y + 10});
    }
    await send('touchEnd');
    assert.ok((await note.boundingBox()).x > x + 50);
    assert.equal(await find(page, 'button', /, hidden$/).count(), 0);
  },
  {hasTouch: true},
);

appTest('"Use song key" with "Follow pitch" shifts the shown key once', async page => {
  await playLoop(page);
  await tap(page, /Open the player/);
  await slide(page, 'Pitch', 4 / 12);
  await tap(page, 'Follow pitch', 'switch');
  await tap(page, 'Back');
  await tap(page, /Choose a scale/);
  await tap(page, 'Use song key');
  await tap(page, 'Use song key');
  await tap(page, 'Done');
  await find(page, 'button', /^G minor, pattern 1/).waitFor();
  await text(page, '−2 st').waitFor();
});
