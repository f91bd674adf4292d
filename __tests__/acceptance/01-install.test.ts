import assert from 'node:assert/strict';
import {find, openLibrary, tap, text} from '../../tools/browser/user';
import {appTest} from '../browser/support';

appTest('1. A fresh install has 40 loops, the import prompt and 16 empty playlists', async page => {
  await openLibrary(page, 'Loops');
  await text(page, '40 loops').waitFor();
  // The list draws only the rows near the screen.
  const titles = new Set();
  const rows = find(page, 'button', /^Actions for /);
  for (let scroll = 0; scroll < 40 && titles.size < 40; scroll++) {
    (await rows.evaluateAll(all => all.map(row => row.ariaLabel))).forEach(title =>
      titles.add(title),
    );
    await page.mouse.move(150, 500);
    await page.mouse.wheel(0, 300);
    await page.waitForTimeout(150);
  }
  assert.equal(titles.size, 40);

  await tap(page, 'My Songs', 'tab');
  await text(page, 'Import songs from your music library').waitFor();
  await tap(page, 'Playlists', 'tab');
  assert.equal(await find(page, 'button', /^Playlist \d+ Empty$/).count(), 16);
});
