import assert from 'node:assert/strict';
import {EFFECT_PRESETS} from '../../records/effectPresets';
import {EFFECT_KINDS, EFFECT_NAMES, infoOf, paramsOf} from '../../records/effectTable';
import {
  boxOf,
  drag,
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
  await tap(page, 'Undo');
  await text(page, 'FX 7').waitFor();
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
    await tap(page, '2 bars', 'radio');
    await text(page, '2 bars · 0.15 Hz').waitFor();
    await open(page, 'Delay');
    await tap(page, 'Sync to BPM', 'switch');
    await text(page, /1\/4 · 833 ms$/).waitFor();
    await tap(page, '72 BPM. Correct the tempo');
    await tap(page, /double the tempo/);
    await tap(page, 'Close');
    await text(page, /1\/4 · 417 ms$/).waitFor();
    await tap(page, 'Dotted eighth note', 'radio');
    await text(page, '1/8D · 313 ms').waitFor();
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

appTest(
  'with no tempo, a synced slot uses the manual value and leads to tapping one',
  async page => {
    await importAndPlay(page, wavUpload('Drone.wav', tone(220, 20)));
    await tap(page, 'Effects');
    await open(page, 'Delay');
    await tap(page, 'Sync to BPM', 'switch');
    await text(page, /375 ms · no tempo$/).waitFor();
    await find(page, 'slider', 'Time').press('ArrowRight');
    assert.equal(await sliderText(page, 'Time'), '421 ms');
    await tap(page, 'Tap tempo');
    const pad = find(page, 'button', /^Tap the beat/);
    for (let beat = 0; beat < 5; beat++) {
      await pad.click();
      await page.waitForTimeout(500);
    }
    await tap(page, 'Close');
    await find(page, 'button', /^Delay, .*1\/4 · \d+ ms$/).waitFor();
  },
);

appTest('bypass is dry and says so, until an effect is switched on', async page => {
  await importAndPlay(page, wavUpload('Tone.wav', tone(3200, 60, 0.1)));
  const level = async () => levelDb(between(await listen(page, 0.8), 0.5));
  const dryDb = await level();
  await tap(page, 'Effects');
  await tap(page, 'Filter', 'switch');
  await tap(page, 'Bypass all effects');
  assertNear(await level(), dryDb, 0.1);
  await find(page, 'button', /^Filter, .*, bypassed$/).waitFor();
  await text(page, 'FX bypassed').waitFor();
  await tap(page, 'Equalizer', 'switch');
  await text(page, 'FX 2').waitFor();
  assertNear((await level()) - dryDb, -48, 1.5);
});

appTest(
  'points are dragged by touch without scrolling the list, and stepped by key',
  async page => {
    const touch = await page.context().newCDPSession(page);
    async function swipe({x, y}, dx, dy) {
      for (let step = 0; step <= 8; step++) {
        await touch.send('Input.dispatchTouchEvent', {
          type: step ? 'touchMove' : 'touchStart',
          touchPoints: [{x: x + (dx * step) / 8, y: y + (dy * step) / 8}],
        });
      }
      await touch.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
    }
    const point = name => find(page, 'slider', `${name} point`);
    async function middleOf(target) {
      const {x, y, width, height} = await boxOf(target);
      return {x: x + width / 2, y: y + height / 2};
    }
    await playLoop(page);
    await tap(page, 'Effects');
    await open(page, 'Equalizer');
    await point('80 Hz').click();
    const listAt = await middleOf(find(page, 'radiogroup', 'Presets'));
    for (const band of ['80 Hz', '250 Hz', '800 Hz', '2.5 kHz', '6 kHz']) {
      const from = await middleOf(point(band));
      await swipe(from, 10, -24);
      await find(page, 'slider', band).and(page.locator('[aria-valuetext="+8 dB"]')).waitFor();
      const to = await middleOf(point(band));
      assertNear(to.y, from.y - 24, 1);
      assert.equal(to.x, from.x);
      // A slider that was last touched leaves the arrows to the pedal, until Tab.
      await page.keyboard.press('Tab');
      await point(band).press('ArrowDown');
      assert.equal(await sliderText(page, band), '+7.5 dB');
    }
    assert.deepEqual(await middleOf(find(page, 'radiogroup', 'Presets')), listAt);

    await open(page, 'Filter');
    await point('Cutoff').click();
    const values = async () => [
      await sliderText(page, 'Cutoff'),
      await sliderText(page, 'Resonance'),
    ];
    assert.deepEqual(await values(), ['800 Hz', 'Q 0.71']);
    const home = await middleOf(point('Cutoff'));
    await drag(point('Cutoff'), -150, -100);
    assert.deepEqual(await values(), ['20 Hz', 'Q 8']);
    await page.keyboard.press('Tab');
    await point('Cutoff').press('ArrowUp');
    await point('Resonance').press('ArrowDown');
    assert.deepEqual(await values(), ['24 Hz', 'Q 7.46']);
    await tap(page, 'Reset filter');
    await open(page, 'Filter');
    await open(page, 'Filter');
    assertNear((await middleOf(point('Cutoff'))).x, home.x, 0.5);
  },
  {viewport: {width: 320, height: 568}, hasTouch: true},
);

for (const [width, height] of [
  [320, 568],
  [568, 320],
]) {
  appTest(
    `at ${width}×${height}, every slider shows in a head that stays in view`,
    async page => {
      const isOnTop = target =>
        target.evaluate(element => {
          const box = element.getBoundingClientRect();
          return [box.top + 4, box.bottom - 4].every(y =>
            element.contains(document.elementFromPoint(box.left + box.width / 2, y)),
          );
        });
      await playLoop(page);
      await tap(page, 'Pause');
      await tap(page, 'Effects');
      for (const kind of EFFECT_KINDS) {
        const {name, purpose} = infoOf(kind);
        await open(page, name);
        await text(page, purpose).waitFor();
        const row = find(page, 'button', new RegExp(`^${name},`));
        const head = row.locator('../..');
        await head.locator('svg').first().waitFor();
        // Until the guard against a second tap has lifted.
        await page.waitForTimeout(400);
        // A preset's name would go with any change, and so prove nothing.
        const shown = async () => (await head.innerHTML()).replaceAll(/(Flat|Quarter) · /g, '');
        for (const [, {label}] of paramsOf(kind).filter(([, param]) => !param.choices)) {
          const [slider, before] = [find(page, 'slider', label), await shown()];
          await slider.evaluate(element => {
            element.scrollIntoView({block: 'nearest'});
            element.focus({preventScroll: true});
          });
          await page.keyboard.press('ArrowUp');
          // The picture follows in a turn of its own.
          for (let tries = 0; tries < 50 && (await shown()) === before; tries++) {
            await page.waitForTimeout(20);
          }
          assert.notEqual(await shown(), before, `${name} ${label}`);
          assert.ok(await isOnTop(slider), `${name} ${label} is covered`);
          assert.ok(await isOnTop(find(page, 'switch', name)), `${name} has left`);
          assert.ok(await isOnTop(head), `${name}'s picture is covered`);
        }
      }
      assert.equal(await sliderText(page, 'Knee'), '7 dB');
    },
    {viewport: {width, height}},
  );
}

appTest('going round by the title leaves one Effects screen', async page => {
  await playLoop(page);
  await tap(page, 'Effects');
  await tap(page, /Open the player/);
  await tap(page, 'Effects');
  await tap(page, 'Back');
  await find(page, 'tab', 'Single').waitFor();
});
