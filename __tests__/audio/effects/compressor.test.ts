import {describeOnEngines} from '../support/engines';
import {it} from 'node:test';
import {compressorOutputDb} from '../../../audio/effects/curves';
import {cleanParams} from '../../../records/effectSlot';
import {between, differenceDb, toDb, toneLevelDb} from '../support/measure';
import {framesIn, SAMPLE_RATE} from '../support/signals';
import {channelsOf} from './inserts.sounds';
import {distortionPct, through} from './inserts.support';
import {assertBelow, assertNear} from './playChain';

const FOUR_TO_ONE = {thresholdDb: -18, ratio: 4, kneeDb: 0};

/** How long after `fromSec` the gain has made 63 % of its change up to `toSec`, in ms. */
function timeToSettleMs(output: Float32Array, input: Float32Array, fromSec, toSec) {
  const gainDb = (i: number) => toDb(output[i] / input[i]);
  const crestBefore = (sec: number) => framesIn(sec) - 6; // a quarter cycle of 2 kHz
  const [before, after] = [fromSec, toSec].map(sec => gainDb(crestBefore(sec)));
  const start = framesIn(fromSec);
  const frames = between(input, fromSec, toSec).findIndex(
    (sample, i) =>
      Math.abs(sample) > 0.05 && (gainDb(start + i) - before) / (after - before) > 0.63,
  );
  return (1000 * frames) / SAMPLE_RATE;
}

describeOnEngines('compressor', engine => {
  const compress = (settings, sound, seconds) =>
    through(engine, 'compressor', settings, sound, seconds);

  it('brings -6 dB down to -15 dB at 4:1 over -18 dB, from a low B up', async () => {
    for (const hz of [1000, 31, 41, 110, 375, 7000]) {
      const {left} = await compress(FOUR_TO_ONE, {wave: hz, db: -6}, 0.6);
      assertNear(toneLevelDb(between(left, 0.3), hz), -15, 0.5, `${hz} Hz`);
    }
  });

  it('follows its drawn curve for any threshold, ratio, knee and make-up', async () => {
    const levels = [-75, -66, -60, -54, -36, -30, -24, -18, -12, -6, 0, 12, 20];
    const steps = levels.map((db, i) => [i / 10, db]);
    for (const settings of [
      {},
      {thresholdDb: -60, ratio: 20, kneeDb: 24, makeupDb: 24},
      {thresholdDb: -60, ratio: 20, kneeDb: 0},
      {thresholdDb: -30, ratio: 2, kneeDb: 12, makeupDb: 6},
      {thresholdDb: 0, ratio: 8, kneeDb: 1},
    ]) {
      const params = cleanParams('compressor', {...settings, attackMs: 5});
      const {left} = await compress(params, {wave: 1000, db: -75, steps}, levels.length / 10);
      const errors = steps.map(([atSec, db]) => {
        const outputDb = toneLevelDb(between(left, atSec + 0.08, atSec + 0.1), 1000);
        return Math.abs(outputDb - compressorOutputDb(params, db));
      });
      assertBelow(Math.max(...errors), 0.5, `curve ${JSON.stringify(settings)}`);
    }
  });

  it('changes nothing under the knee, or at 1:1', async () => {
    for (const [settings, sound] of [
      [FOUR_TO_ONE, {wave: 'noise', db: -30}],
      [
        {thresholdDb: -60, ratio: 1},
        {wave: 'noise', db: 0},
      ],
    ]) {
      const {left} = await compress(settings, sound, 0.3);
      assertBelow(differenceDb(left, channelsOf(sound, 0.3)[0]), -120);
    }
  });

  it('attacks and releases in the times set, whatever the other is', async () => {
    const times = [
      [1, 60],
      [1.5, 100],
      [2, 60],
      [2.3, 60],
      [2.6, 60],
      [3, 60],
      [5, 1000],
      [15, 200],
      [50, 60],
    ];
    for (const [attackMs, releaseMs] of times) {
      const endSec = 0.8 + releaseMs / 200;
      const sound = {
        wave: 2000,
        db: -12,
        steps: [
          [0.4, -6],
          [0.8, -12],
        ],
      };
      const {left} = await compress({...FOUR_TO_ONE, attackMs, releaseMs}, sound, endSec);
      const [input] = channelsOf(sound, endSec);
      assertNear(timeToSettleMs(left, input, 0.4, 0.8), attackMs, 0.3 * attackMs, 'attack');
      assertNear(timeToSettleMs(left, input, 0.8, endSec), releaseMs, 0.3 * releaseMs, 'release');
    }
  });

  it('releases at the release time after a short hit too', async () => {
    const sound = {
      wave: 2000,
      db: -30,
      steps: [
        [0.1, -6],
        [0.12, -24],
      ],
    };
    const {left} = await compress({...FOUR_TO_ONE, attackMs: 2, releaseMs: 200}, sound, 1.2);
    assertNear(timeToSettleMs(left, channelsOf(sound, 1.2)[0], 0.12, 1.2), 200, 60, 'after a hit');
  });

  it('does not distort a bass note, even at its hardest and fastest', async () => {
    const hardest = {thresholdDb: -50, ratio: 20, attackMs: 1, releaseMs: 60};
    for (const [settings, limitPct] of [
      [{}, 0.2],
      [hardest, 1],
    ]) {
      for (const hz of [31, 41, 98]) {
        const {left} = await compress(settings, {wave: hz, db: -6}, 2);
        assertBelow(distortionPct(between(left, 1), hz), limitPct, `distortion at ${hz} Hz`);
      }
    }
  });

  it('turns both channels down by the louder one, in phase or not', async () => {
    for (const sides of [
      [1, -1],
      [1, 0.01],
      [0.01, 1],
      [-0.5, 1],
    ]) {
      const {left, right} = await compress(FOUR_TO_ONE, {wave: 1000, db: -6, sides}, 0.3);
      [left, right].forEach((side, i) => {
        const expectedDb = -15 + toDb(Math.abs(sides[i]));
        assertNear(toneLevelDb(between(side, 0.2), 1000), expectedDb, 0.5, `sides ${sides}`);
      });
    }
  });

  it('does not bring back an old reduction when switched on again', async () => {
    const slow = {...FOUR_TO_ONE, releaseMs: 1000};
    const sound = {wave: 1000, db: 0, steps: [[0.5, -30]]};
    const {left} = await compress(
      [
        [0, slow],
        [0.2, null],
        [0.6, slow],
      ],
      sound,
      0.9,
    );
    assertNear(toneLevelDb(between(left, 0.75), 1000), -30, 0.5, 'after waking');
  });
});
