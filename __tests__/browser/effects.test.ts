import assert from 'node:assert/strict';
import {EFFECT_PRESETS} from '../../records/effectPresets';
import {EFFECT_KINDS, EFFECT_NAMES} from '../../records/effectTable';
import {
  boxOf,
  find,
  importAndPlay,
  listen,
  playLoop,
  slide,
  sliderText,
  tap,
  text,
} from '../../tools/browser/user';
import {between, levelDb} from '../audio/support/measure';
import {tone} from '../audio/support/signals';
import {appTest, assertNear, reopen, wavUpload} from './support';

const open = (page, name) => tap(page, new RegExp(`^${name},`));
const drawn = page =>
  page
    .locator('svg:visible path')
    .evaluateAll(paths => paths.map(path => path.getAttribute('d')).join());

appTest('every preset switches its effect on and draws its own picture', async page => {
  await playLoop(page);
  await tap(page, 'Pause');
  await tap(page, 'Effects');
  for (const kind of EFFECT_KINDS) {
    await open(page, EFFECT_NAMES[kind]);
    const pictures = new Set();
    for (const {name} of EFFECT_PRESETS[kind]) {
      await tap(page, name, 'radio');
      await find(page, 'button', new RegExp(`^${EFFECT_NAMES[kind]}, ${name}`)).waitFor();
      await page.locator('svg:visible').first().waitFor();
      pictures.add(await drawn(page));
    }
    assert.equal(pictures.size, EFFECT_PRESETS[kind].length, kind);
    assert.doesNotMatch([...pictures].join(), /NaN|Infinity/);
  }
  await reopen(page);
  await text(page, 'FX 7').waitFor();
  await tap(page, 'Effects');
  await tap(page, 'Reset all effects');
  assert.equal(await page.getByRole('switch', {checked: true}).count(), 0);
});

appTest(
  'sync follows speed and the tempo correction, and gives the manual value back',
  async page => {
    await playLoop(page);
    await tap(page, /Open the player/);
    await slide(page, 'Speed', 0.1);
    await tap(page, 'Effects');
    await open(page, 'Flanger');
    await tap(page, 'Sync to BPM', 'switch');
    await text(page, '1 bar · 0.3 Hz').waitFor();
    await open(page, 'Delay');
    await tap(page, 'Sync to BPM', 'switch');
    await text(page, /1\/4 · 833 ms$/).waitFor();
    await tap(page, /double the tempo/);
    await text(page, /1\/4 · 417 ms$/).waitFor();
    assert.ok(await find(page, 'button', /double the tempo/).isDisabled());
    await tap(page, 'Sync to BPM', 'switch');
    assert.equal(await sliderText(page, 'Time'), '375 ms');
  },
);

appTest('a slider is heard before the finger lifts, and one slot can be reset', async page => {
  await importAndPlay(page, wavUpload('Tone.wav', tone(800, 60, 0.1)));
  await tap(page, 'Effects');
  await tap(page, 'Equalizer', 'switch');
  await open(page, 'Equalizer');
  const level = async () => levelDb(between(await listen(page, 0.8), 0.5));
  const flatDb = await level();
  const {x, y, width, height} = await boxOf(find(page, 'slider', '800 Hz'));
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, {steps: 5});
  assertNear((await level()) - flatDb, 15, 0.5);
  await page.mouse.up();
  await tap(page, 'Reset equalizer');
  assertNear((await level()) - flatDb, 0, 0.1);
});

appTest('the meters are live while their slot is open, and stop when it closes', async page => {
  await importAndPlay(page, wavUpload('Tone.wav', tone(1000, 60, 0.5)));
  await page.evaluate(() => {
    const read = AnalyserNode.prototype.getFloatFrequencyData;
    window.spectrumReads = 0;
    AnalyserNode.prototype.getFloatFrequencyData = function (bins) {
      window.spectrumReads++;
      read.call(this, bins);
    };
  });
  await tap(page, 'Effects');
  await open(page, 'Filter');
  await page.waitForFunction(() => window.spectrumReads > 5);
  await open(page, 'Compressor');
  const reads = await page.evaluate('spectrumReads');
  await tap(page, 'Compressor', 'switch');
  // 12 dB over the threshold at 3:1.
  await find(page, 'img', /^Gain reduction −(7\.[89]|8|8\.[12]) dB$/).waitFor();
  assert.equal(await page.evaluate('spectrumReads'), reads);
});

appTest('with no tempo, a synced slot uses the manual value and says so', async page => {
  await importAndPlay(page, wavUpload('Drone.wav', tone(220, 20)));
  await tap(page, 'Effects');
  await open(page, 'Delay');
  await tap(page, 'Sync to BPM', 'switch');
  await text(page, /375 ms · no tempo$/).waitFor();
  await find(page, 'slider', 'Time').press('ArrowRight');
  assert.equal(await sliderText(page, 'Time'), '421 ms');
});
