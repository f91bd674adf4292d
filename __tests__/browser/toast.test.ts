import assert from 'node:assert/strict';
import {find, importSongs, pickFiles, tap} from '../../tools/browser/user';
import {appTest} from './support';

/** The buttons in view whose middle is under the toast. */
const coveredButtons = page =>
  page.getByRole('alert').evaluate(toast => {
    return [...document.querySelectorAll('[role=button], [role=radio], [role=tab], [role=switch]')]
      .filter(button => {
        const {x, y, width, height} = button.getBoundingClientRect();
        const pile = document.elementsFromPoint(x + width / 2, y + height / 2);
        return !toast.contains(button) && pile.includes(toast) && pile.includes(button);
      })
      .map(button => button.ariaLabel ?? button.textContent);
  });

for (const viewport of [
  {width: 320, height: 568},
  {width: 667, height: 375},
]) {
  appTest(
    `a toast covers no button at ${viewport.width} by ${viewport.height}`,
    async page => {
      await tap(page, 'Settings');
      const notes = {name: 'notes.json', mimeType: 'application/json', buffer: Buffer.from('no')};
      await pickFiles(page, 'Restore from file', [notes]);
      await find(page, 'radio', /^4/).scrollIntoViewIfNeeded();
      assert.deepEqual(await coveredButtons(page), []);
      await tap(page, 'Back');
      // The play pedal, with no song.
      await page.keyboard.press('ArrowDown');
      assert.deepEqual(await coveredButtons(page), []);
      await importSongs(page, [{...notes, name: 'notes.mp3'}]);
      assert.deepEqual(await coveredButtons(page), []);
    },
    {viewport},
  );
}
