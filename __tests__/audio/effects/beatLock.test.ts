// The flanger's sweep against tracked beats, through the real deck. The song's left channel is a
// tone, whose level shows the delay. Its right has a tick wherever the sweep should be halfway.
import {describeOnEngines} from '../support/engines';
import assert from 'node:assert/strict';
import {it} from 'node:test';
import {msOfBeat} from '../../../records/beats';
import {openPhoneRig} from '../../../tools/engine/phone';
import {playSteps, type Step} from '../player/deck.scenes';
import {load, pace, playDeck} from '../player/playDeck';
import {between, fromDb, toneLevelDb} from '../support/measure';
import {framesIn, noise, SAMPLE_RATE, tone} from '../support/signals';
import {assertBelow} from './playChain';
import {on} from './script';

const [SONG_SEC, HZ, LEVEL] = [20, 200, 0.25];
const SHAPE = {delayMs: 0.5, depthMs: 1.5, feedbackPct: 0, lowCutHz: 20, mixPct: 100};
/** The phase lead of a two-pole low cut at 20 Hz. */
const LOW_CUT_LEAD = Math.atan2(Math.SQRT2 * 0.1, 1 - 0.1 ** 2);

/** From 0.7 s in, a band that goes from 120 BPM to 6 % faster. */
const BEATS = [700];
while (BEATS.at(-1) < SONG_SEC * 1000) {
  BEATS.push(BEATS.at(-1) + 500 / (1 + (0.06 * BEATS.at(-1)) / (SONG_SEC * 1000)));
}

function songFor(bars: number) {
  const halfways = Array.from({length: 80}, (_, n) => ({
    ms: msOfBeat(BEATS, bars * (1 + 2 * n)),
    way: n % 2 ? -1 : 1,
  })).filter(({ms}) => ms < SONG_SEC * 1000 - 500);
  const ticks = new Float32Array(framesIn(SONG_SEC));
  halfways.forEach(({ms}) => ticks.set(noise(0.004, 0.3), framesIn(ms / 1000)));
  const within = (fromMs, toMs) => halfways.filter(({ms}) => ms > fromMs && ms < toMs);
  return {channels: [tone(HZ, SONG_SEC, LEVEL), ticks], halfways, within};
}

function tickTimes(samples: Float32Array) {
  const times = [];
  samples.forEach((sample, i) => {
    if (Math.abs(sample) > 0.08 && !(i / SAMPLE_RATE < times.at(-1) + 0.1)) {
      times.push(i / SAMPLE_RATE);
    }
  });
  return times;
}

/** From -1 at the shortest delay to 1 at the longest. */
function sweepAt(samples: Float32Array, sec: number) {
  const gain = fromDb(toneLevelDb(between(samples, sec - 0.01, sec + 0.01), HZ)) / LEVEL;
  const lag = 2 * Math.acos(Math.min(1, gain / 2)) + LOW_CUT_LEAD;
  return (2 * ((1000 * lag) / (2 * Math.PI * HZ) - SHAPE.delayMs)) / SHAPE.depthMs - 1;
}

function assertLocked({left, right}, expected, sweepSec: number) {
  const times = tickTimes(right);
  assert.equal(times.length, expected.length, 'ticks heard');
  const errorsMs = times.map((sec, n) => {
    const change = sweepAt(left, sec + 0.05) - sweepAt(left, sec - 0.03);
    assert.equal(Math.sign(change), expected[n].way, `the way of the sweep at ${sec} s`);
    return (1000 * sweepSec * Math.abs(Math.asin(sweepAt(left, sec)))) / (2 * Math.PI);
  });
  assertBelow(Math.max(...errorsMs), 30, 'sweep against beat in ms');
}

const setUp = (engine, channels, bars: number, speedPct: number): Step[] => [
  load(engine, ...channels),
  pace(speedPct),
  ['setTempo', 123, BEATS],
  ['setEffects', [on('flanger', {...SHAPE, bars}, true)]],
];

/** A seek, then three passes of a range that is no whole number of bars. */
function seekAndLoop(engine, speedPct: number) {
  const {channels, within} = songFor(1);
  const [aMs, bMs] = [8800, 11400];
  const secOf = (ms: number) => ms / (10 * speedPct);
  const steps: Step[] = [
    ...setUp(engine, channels, 1, speedPct),
    ['play'],
    secOf(2700),
    ['seek', 7750],
    ['setRange', {aMs, bMs}],
    secOf(bMs - 7750 + 3 * (bMs - aMs)) + 0.1,
  ];
  const passes = [1, 2, 3].flatMap(() => within(aMs, bMs));
  return {steps, expected: [...within(0, 2700), ...within(7750, bMs), ...passes]};
}

describeOnEngines('the synced flanger', engine => {
  for (const [bars, speedPct] of [
    [1, 50],
    [1, 100],
    [1, 150],
    [0.5, 100],
    [4, 100],
  ]) {
    it(`follows a band that speeds up, over ${bars} bars at ${speedPct} %`, async () => {
      const {channels, halfways} = songFor(bars);
      const steps = setUp(engine, channels, bars, speedPct);
      const played = await playDeck(engine, [...steps, ['play'], (100 * SONG_SEC) / speedPct]);
      assertLocked(played, halfways, (200 * bars) / speedPct);
    });
  }

  for (const speedPct of [50, 100, 150]) {
    it(`finds the beat after a seek and on each A-B pass, at ${speedPct} %`, async () => {
      const {steps, expected} = seekAndLoop(engine, speedPct);
      assertLocked(await playDeck(engine, steps), expected, 200 / speedPct);
    });
  }
});

it('keeps the beat when the speaker pulls 4,096 frames at a time (phone)', async () => {
  const {steps, expected} = seekAndLoop('phone', 100);
  const rig = await openPhoneRig();
  rig.setSpeaker({pullFrames: 4096});
  await playSteps(rig, steps);
  const [left, right] = rig.output();
  await rig.close();
  assertLocked({left, right}, expected, 2);
});
