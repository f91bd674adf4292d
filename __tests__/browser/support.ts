import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {WaveFile} from 'wavefile';
import {openSite} from '../../tools/browser/site';
import {SAMPLE_RATE} from '../audio/support/signals';

let site;
after(async () => (await site)?.close());

/** A test on a fresh install. Any error in the page, or any request that leaves it, fails it. */
export function appTest(name, body, options = {}) {
  test(name, async () => {
    site ??= openSite();
    const {page, faults} = await (await site).visit(options);
    try {
      await body(page, faults);
      assert.deepEqual(faults, []);
    } finally {
      await page.context().close();
    }
  });
}

export function wavUpload(name, samples) {
  const wav = new WaveFile();
  wav.fromScratch(
    1,
    SAMPLE_RATE,
    '16',
    Int16Array.from(samples, sample => sample * 32767),
  );
  return {name, mimeType: 'audio/wav', buffer: Buffer.from(wav.toBuffer())};
}

export function assertNear(value, wanted, within) {
  assert.ok(Math.abs(value - wanted) <= within, `${value} is not within ${within} of ${wanted}`);
}

/** Seconds at which sound starts after at least 30 ms of quiet. */
export function onsets(samples, threshold = 0.02) {
  const times = [];
  let lastLoud = 0;
  samples.forEach((sample, i) => {
    if (Math.abs(sample) > threshold) {
      if (i - lastLoud > 0.03 * SAMPLE_RATE) {
        times.push(i / SAMPLE_RATE);
      }
      lastLoud = i;
    }
  });
  return times;
}

/** Reloads as after closing the app, once its last write has had its moment. */
export async function reopen(page) {
  await page.waitForTimeout(600);
  await page.reload();
  await page.getByRole('tab', {name: 'Single'}).waitFor();
}

export const listedTitles = page =>
  page
    .getByRole('button', {name: /^Actions for /})
    .evaluateAll(rows => rows.map(row => row.ariaLabel.replace('Actions for ', '')));

/** Everything that the app has stored, once its last write has had its moment. */
export async function storedData(page) {
  await page.waitForTimeout(600);
  return page.evaluate(async () => {
    const done = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const store = (await done(indexedDB.open('bass-scale-trainer')))
      .transaction('entries')
      .objectStore('entries');
    const [keys, values] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
    return Object.fromEntries(keys.map((key, i) => [key, values[i]]));
  });
}
