import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {check, unwrap} from '../../flows/storage/layout';
import {PEDAL_ACTION_NAMES} from '../../labels/pedals';
import {
  download,
  drag,
  find,
  listen,
  openLibrary,
  playLoop,
  sliderText,
  songRow,
  tap,
  tapWaveform,
  text,
} from '../../tools/browser/user';
import {levelDb, peak} from '../audio/support/measure';
import {minorCadence} from '../audio/support/music';
import {seededRandom, tone} from '../audio/support/signals';
import {appTest, reopen, storedData, wavUpload} from './support';

const STEPS = 3000;
const SEED = Number(process.env.SEED ?? 1);
const MARKER_KEY = 'KeyM';
const KEYS = [MARKER_KEY, 'ArrowDown', 'ArrowUp', 'ArrowRight', 'PageUp', 'PageDown', 'KeyQ'];

/** Runs in the page: a point on one of the controls that a finger could reach. */
function pointOnControl([which, along]) {
  const controls = [
    ...document.querySelectorAll(
      'button, input, [role=tab], [role=radio], [role=switch], [role=slider], [data-testid]',
    ),
  ]
    .map(control => {
      const {x, y, width, height} = control.getBoundingClientRect();
      return {control, x: x + width * (0.1 + 0.8 * along), y: y + height / 2};
    })
    .filter(({control, x, y}) => control.contains(document.elementFromPoint(x, y)));
  const {control, x, y} = controls[Math.floor(which * controls.length)];
  return {x, y, label: control.ariaLabel};
}

/** From Practice, whatever the filters and whether or not its sheet opens, plays the first loop. */
async function playAgain(page) {
  await openLibrary(page, 'Loops');
  await tap(page, 'All styles', 'radio');
  await tap(page, 'All levels', 'radio');
  await songRow(page, 'Night Shift Funk').click();
  await find(page, 'button', /^Night Shift Funk.*Open the player$/)
    .or(text(page, /^Key:/))
    .first()
    .waitFor();
  await page.waitForTimeout(2000);
  if (await find(page, 'button', 'Apply').isVisible()) {
    await tap(page, 'Keep current scale');
  }
}

/** Paused, which is the hard case: the playhead never gets far enough from A for a B. */
async function assertPedalClears(page) {
  await tap(page, 'Pause');
  const handles = find(page, 'slider', /^Marker/);
  for (let presses = 0; (await handles.count()) > 0; presses++) {
    assert.ok(presses < 3, `Three presses left A at ${await sliderText(page, 'Marker A')}`);
    await page.keyboard.press(MARKER_KEY);
  }
  await tap(page, 'Play');
}

/** From Practice, with whatever speed, aids and markers the run has left. It ends on Player. */
async function shakeMarkers(page, random) {
  await tap(page, 'Settings');
  await tap(page, `Learn: ${PEDAL_ACTION_NAMES.setAB}`);
  await page.keyboard.press(MARKER_KEY);
  await tap(page, 'Back');
  await playAgain(page);
  await tap(page, /Open the player/);
  await assertPedalClears(page);

  // The loop comes round among these presses.
  for (let round = 0; round < 3; round++) {
    await tapWaveform(page, 1 - random() / 50);
    for (let presses = 1 + Math.floor(4 * random()); presses > 0; presses--) {
      await page.keyboard.press(MARKER_KEY);
      await page.waitForTimeout(500 * random());
    }
    await assertPedalClears(page);
  }

  await tapWaveform(page, random() / 2);
  await tap(page, 'Set A');
  await tapWaveform(page, 0.6 + random() / 4);
  await tap(page, 'Set B');
  for (const marker of 'ABAB') {
    await drag(find(page, 'slider', `Marker ${marker}`), 500 * (random() - 0.5));
    assert.equal(await find(page, 'slider', /^Marker/).count(), 2);
    assert.equal(await find(page, 'button', 'Loop A–B').getAttribute('aria-pressed'), 'true');
  }
}

appTest(
  `${STEPS} random taps, double taps, drags, pedal presses, imports and reloads leave all well`,
  async page => {
    const random = seededRandom(SEED);
    const pick = items => items[Math.floor(random() * items.length)];
    await tap(page, 'Settings');
    const backup = {
      name: 'b.json',
      mimeType: 'application/json',
      buffer: readFileSync(await download(page, 'Create backup')),
    };
    const files = [
      wavUpload('Cadence.wav', minorCadence(98, 8)),
      wavUpload('Blip.wav', tone(220, 0.4)),
      {...backup, name: 'Not audio.mp3'},
    ];
    let wanted = [];
    // A reload may take the picker away.
    page.on('filechooser', chooser => chooser.setFiles(wanted).catch(() => {}));
    page.on('dialog', dialog => dialog.dismiss());

    for (let step = 1; step <= STEPS; step++) {
      const kind = random();
      if (step % 200 === 0) {
        await page.reload();
        await find(page, 'tab', 'Single').waitFor();
        if (step % 600 === 0) {
          await shakeMarkers(page, random);
        }
      } else if (kind < 0.12) {
        await page.keyboard.press(pick(KEYS));
      } else {
        const {x, y, label} = await page.evaluate(pointOnControl, [random(), random()]);
        wanted = [label === 'Restore from file' ? backup : pick(files)];
        await page.mouse.move(x, y);
        if (kind < 0.18) {
          await page.mouse.wheel(0, 900 * (random() - 0.4));
        } else if (kind > 0.85) {
          await page.mouse.dblclick(x, y, {delay: 60 * random()});
        } else {
          await page.mouse.down();
          if (kind < 0.3) {
            await page.mouse.move(x + 240 * (random() - 0.5), y + pick([0, 0, 80, -80]), {
              steps: 3,
            });
          }
          await page.mouse.up();
        }
        assert.notEqual(label, 'Back to Practice', `A screen threw by step ${step}`);
      }
    }

    // A song that is still loading may yet open its sheet.
    await page.waitForTimeout(3000);

    // Whatever is going on, a loop still plays, and pausing ends all sound once its tails have.
    for (let i = 0; i < 6 && !(await find(page, 'tab', 'Single').isVisible()); i++) {
      await find(page, 'button', /^(Cancel|Keep current scale|Close|Back)$/)
        .last()
        .click();
    }
    await playAgain(page);
    await tap(page, 'Effects');
    await tap(page, 'Reset all effects');
    assert.ok(levelDb(await listen(page, 2)) > -45);
    await tap(page, 'Pause');
    let loudest = 1;
    for (let second = 0; second < 120 && loudest > 0; second++) {
      loudest = peak(await listen(page, 1));
    }
    assert.equal(loudest, 0);

    for (const [key, stored] of Object.entries(await storedData(page))) {
      // An empty text is a removed record.
      if (stored !== '') {
        check(unwrap(key, stored), {});
      }
    }
    await reopen(page);
    assert.equal(await page.getByRole('alert').count(), 0);
  },
);

appTest(
  'a screen that throws shows a way back, and the music and data are untouched',
  async (page, faults) => {
    await playLoop(page);
    await tap(page, 'Pattern 3', 'radio');
    await page.evaluate(() => {
      // Drawing a neck needs this.
      const {from} = Array;
      window.mend = () => (Array.from = from);
      Array.from = () => {
        throw new Error('Broken on purpose');
      };
      document.querySelector('[aria-label$="Choose a scale"]').click();
    });
    await page.waitForTimeout(500);
    await page.evaluate('mend()');
    await text(page, /^This screen ran into a problem/).waitFor();
    await tap(page, 'Back to Practice');
    await find(page, 'button', /^C major, pattern 3/).waitFor();
    assert.ok(levelDb(await listen(page, 1)) > -35);
    assert.match(faults.splice(0).join(), /Broken on purpose/);
  },
);
