import {find, importSongs, openLibrary, songRow, tap, text} from '../../tools/browser/user';
import {minorCadence} from '../audio/support/music';
import {appTest, wavUpload} from '../browser/support';

appTest('4. A fresh song in A minor shows A minor, and Apply selects it', async page => {
  await openLibrary(page, 'Loops');
  await songRow(page, 'Night Shift Funk').click();
  await text(page, 'Key: A minor, 120 BPM').waitFor();
  await tap(page, 'Apply');
  await find(page, 'button', /^A minor, pattern 1/).waitFor();

  await tap(page, /Choose a scale/);
  await tap(page, 'Major pentatonic', 'radio');
  await find(page, 'combobox', 'Key').selectOption('E');
  await tap(page, 'Done');
  await importSongs(page, [wavUpload('Cadence.wav', minorCadence(98, 30))]);
  await songRow(page, 'Cadence').click();
  await text(page, 'Key: A minor, 98 BPM').waitFor();
  await tap(page, 'Apply');
  await find(page, 'button', /^A minor pentatonic, pattern 1/).waitFor();
});
