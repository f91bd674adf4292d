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
  await text(page, 'A minor → G minor').waitFor();
});

appTest('hidden notes survive a slip in the picker, but not a new scale', async page => {
  const pick = async (...types) => {
    await tap(page, /Choose a scale/);
    for (const type of types) {
      await tap(page, type, 'radio');
    }
    await tap(page, 'Done');
    await find(page, 'tab', 'Fretboard').waitFor();
    return find(page, 'button', /, hidden$/).count();
  };
  await tap(page, 'Fretboard', 'tab');
  await tap(page, 'C, E string, fret 8');
  assert.equal(await pick('Minor', 'Major blues', 'Major'), 1);
  assert.equal(await pick('Major pentatonic'), 0);
  assert.equal(await pick('Major'), 0);
});

appTest('Octave up raises this pattern and those after it, and survives a restart', async page => {
  await tap(page, 'Pattern 4', 'radio');
  await tap(page, 'Octave up');
  await reopen(page);
  await text(page, 'Pattern 4 · frets 14–17 · 4 strings').waitFor();
  await tap(page, 'Pattern 1', 'radio');
  await text(page, 'Pattern 1 · frets 7–10 · 4 strings').waitFor();
  await tap(page, 'Pattern 5', 'radio');
  await text(page, 'Pattern 5 · frets 16–20 · 4 strings').waitFor();
  await tap(page, 'Octave up');
  await text(page, 'Pattern 5 · frets 4–8 · 4 strings').waitFor();
});

appTest('Left-handed mirrors every view, and a tap hides the note under it', async page => {
  await tap(page, 'Settings');
  await tap(page, 'Left-handed', 'switch');
  await tap(page, 'Back');
  for (const view of ['Single', 'Summary', 'Zoom', 'Fretboard']) {
    await tap(page, view, 'tab');
    const [b, c] = await Promise.all(
      ['B, E string, fret 7', 'C, E string, fret 8'].map(name =>
        find(page, view === 'Fretboard' ? 'button' : 'img', name)
          .first()
          .boundingBox(),
      ),
    );
    assert.ok(c.x > 0 && c.x < b.x && b.x < 390, view);
  }
  await tap(page, 'C, E string, fret 8');
  await find(page, 'button', 'C, E string, fret 8, hidden').waitFor();
});

appTest('the keyboard never reaches a covered view', async page => {
  await tap(page, 'Fretboard', 'tab');
  await tap(page, 'C, E string, fret 8');
  await tap(page, 'Zoom', 'tab');
  await tap(page, 'Pattern 2', 'radio');
  for (let presses = 0; presses < 25; presses++) {
    await page.keyboard.press('Tab');
    assert.equal(await page.locator('[aria-hidden=true] :focus').count(), 0);
  }
});

for (const [width, height] of [
  [320, 568],
  [568, 320],
]) {
  appTest(
    `at ${width}x${height} with chords, five-string Summary is legible and Fretboard slices no note`,
    async page => {
      await playLoop(page);
      await tap(page, /Choose a scale/);
      await tap(page, '5 strings', 'radio');
      await tap(page, 'Pattern 4', 'radio');
      await tap(page, 'Done');
      await tap(page, 'Summary', 'tab');
      const sizes = await find(page, 'img', /string, fret/).evaluateAll(notes =>
        notes.map(note => parseFloat(getComputedStyle(note.firstChild).fontSize)),
      );
      assert.ok(sizes.length > 50 && Math.min(...sizes) >= 12, `${Math.min(...sizes)} px`);

      await tap(page, 'Fretboard', 'tab');
      await tap(page, 'Open the fretboard full screen');
      await find(page, 'button', 'Back').waitFor();
      await tap(page, 'Pause');
      const sliced = await find(page, 'button', /string, fret/).evaluateAll(notes => {
        let scroller = notes[0];
        while (getComputedStyle(scroller).overflowX !== 'auto') {
          scroller = scroller.parentElement;
        }
        const {left, right} = scroller.getBoundingClientRect();
        return notes
          .filter(note => {
            const box = note.getBoundingClientRect();
            return [left, right].some(edge => box.left < edge && edge < box.right);
          })
          .map(note => note.ariaLabel);
      });
      assert.deepEqual(sliced, []);
    },
    {viewport: {width, height}},
  );
}
