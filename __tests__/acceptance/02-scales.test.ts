import assert from 'node:assert/strict';
import {find, notesShown, tap, text} from '../../tools/browser/user';
import {appTest} from '../browser/support';

const C_ON_FOUR_STRINGS = ['E8', 'E20', 'A3', 'A15', 'D10', 'D22', 'G5', 'G17'];

async function showRoots(page) {
  await text(page, 'C major').waitFor();
  await tap(page, 'Fretboard', 'tab');
  await tap(page, 'Root notes', 'radio');
}

appTest('2. C major with the root filter marks only C, on E, A, D and G', async page => {
  await showRoots(page);
  assert.deepEqual(await notesShown(page, 'button'), C_ON_FOUR_STRINGS);
  assert.deepEqual(await find(page, 'button', /string, fret/).allInnerTexts(), Array(8).fill('C'));
});

appTest('3. Five strings add the low B, and the pattern has notes on it', async page => {
  await find(page, 'img', 'C, E string, fret 8').waitFor();
  const fourStrings = await notesShown(page);
  await showRoots(page);
  await tap(page, /Choose a scale/);
  await tap(page, '5 strings', 'radio');
  await tap(page, 'Done');
  assert.deepEqual(await notesShown(page, 'button'), ['B1', 'B13', ...C_ON_FOUR_STRINGS]);
  await tap(page, 'Single', 'tab');
  assert.deepEqual(await notesShown(page), ['B8', 'B10', ...fourStrings]);
});
