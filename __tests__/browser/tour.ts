import {EFFECT_NAMES} from '../../records/effectTable';
import {
  addToPlaylist,
  download,
  find,
  importSongs,
  listen,
  openLibrary,
  pickFiles,
  slide,
  songRow,
  tap,
  text,
} from '../../tools/browser/user';
import {tone} from '../audio/support/signals';
import {wavUpload} from './support';

const LONG = 'The Longest Title That Anyone Ever Gave to a Song (Live at the Hall, Remastered)';

/** Visits every screen at its fullest (five strings, long names, every badge), calling `look` on each. */
export async function tour(page, theme, look) {
  const dismissToast = () => page.getByRole('alert').getByRole('button').first().click();
  await look('first-launch');
  await tap(page, 'Settings');
  await tap(page, theme, 'radio');
  await tap(page, '5 strings', 'radio');
  await look('settings');
  await pickFiles(page, 'Restore from file', [await download(page, 'Create backup')]);
  await find(page, 'button', 'Restore').waitFor();
  await look('restore');
  await tap(page, 'Cancel');
  await tap(page, 'Back');

  await importSongs(page, [
    wavUpload(`A Band - ${LONG}.wav`, tone(220, 2)),
    {name: 'Locked.m4a', mimeType: 'audio/mp4', buffer: Buffer.from('    ftyp'.padEnd(2000))},
    {name: 'Letter.m4a', mimeType: 'audio/mp4', buffer: Buffer.from('Dear bassist')},
  ]);
  await text(page, /1 file could not be used/).waitFor();
  await look('toast');
  await dismissToast();
  await tap(page, `Actions for ${LONG}`);
  await look('my-songs');
  await tap(page, 'Add to playlist');
  await look('add-to-playlist');
  await songRow(page, 'Playlist 1').click();
  await dismissToast();
  await tap(page, 'Loops', 'tab');
  await look('loops');
  await addToPlaylist(page, 'Night Shift Funk', 'Playlist 1');
  await dismissToast();
  await songRow(page, 'Night Shift Funk').click();
  await text(page, /^Key:/).waitFor();
  await look('analysis');
  for (const part of ['key', 'tempo']) {
    await tap(page, `Wrong ${part}?`);
    await look(`wrong-${part}`);
  }
  await tap(page, 'Apply');

  await openLibrary(page, 'Playlists');
  await look('playlists');
  await songRow(page, 'Playlist 1').click();
  await find(page, 'textbox', 'Name').fill('Saturday night at the Working Men’s Club');
  await tap(page, 'Actions for Night Shift Funk');
  await look('playlist');
  await songRow(page, 'Night Shift Funk').click();
  await find(page, 'button', 'Next song').waitFor();

  await tap(page, /Choose a scale/);
  await tap(page, 'Minor pentatonic', 'radio');
  await look('picker');
  await tap(page, 'Done');
  await tap(page, /Open the player/);
  await slide(page, 'Speed', 0.1);
  await slide(page, 'Pitch', 4 / 12);
  await tap(page, 'Set A');
  await listen(page, 1.5);
  await tap(page, 'Set B');
  await tap(page, 'Pause');
  await look('player');
  await tap(page, 'Zoom to A–B');
  await tap(page, /^Aids/);
  await tap(page, 'Snap to beat', 'switch');
  await tap(page, 'Count-in', 'switch');
  await look('player-aids');
  await tap(page, 'Clear A and B');
  await look('undo');
  await tap(page, 'Undo');
  await tap(page, 'Effects');
  await look('effects');
  for (const name of Object.values(EFFECT_NAMES)) {
    await tap(page, new RegExp(`^${name},`));
    await find(page, 'radiogroup', 'Presets').getByRole('radio').nth(1).click();
    await look(name.toLowerCase());
  }
  await tap(page, 'Back');
  await tap(page, 'Back');
  for (const view of ['Single', 'Summary', 'Zoom', 'Fretboard']) {
    await tap(page, view, 'tab');
    await look(view.toLowerCase());
  }
  await tap(page, 'Open the fretboard full screen');
  await look('fretboard-screen');
}
