import {tap, text} from '../../tools/browser/user';
import {appTest} from '../browser/support';

appTest('9. A pedal mapped to the next view takes Single to Summary', async page => {
  await tap(page, 'Settings');
  await tap(page, 'Learn: Next view');
  await page.keyboard.press('PageDown');
  await text(page, 'Page Down is now “Next view”').waitFor();
  await tap(page, 'Back');
  await page.getByRole('tab', {name: 'Single', selected: true}).waitFor();
  // Held down. Were its 21 repeats to count, they would not come round to Summary.
  for (let i = 0; i <= 21; i++) {
    await page.keyboard.down('PageDown');
  }
  await page.keyboard.up('PageDown');
  await page.getByRole('tab', {name: 'Summary', selected: true}).waitFor();
});
