import {describeOnEngines} from '../support/engines';
import assert from 'node:assert/strict';
import {it} from 'node:test';
import {lookAheadSec} from '../../../audio/effects/limiter';
import {between, differenceDb, fromDb, peak, toneLevelDb} from '../support/measure';
import {SAMPLE_RATE} from '../support/signals';
import {channelsOf} from './inserts.sounds';
import {distortionPct, through} from './inserts.support';
import {assertAbove, assertBelow, assertNear, assertNoClicks, playChain} from './playChain';
import {on} from './script';

const LATE_SEC = lookAheadSec(SAMPLE_RATE);

describeOnEngines('limiter', engine => {
  const limit = (sound, seconds) => through(engine, 'limiter', {}, sound, seconds);

  it('only delays what is within full scale', async () => {
    for (const sound of [
      {wave: 'noise', db: 0, sides: [1, -1]},
      {wave: 55, db: 0},
    ]) {
      const {left, right} = await limit(sound, 0.5 + LATE_SEC);
      const dry = channelsOf(sound, 0.5);
      const changes = [left, right].map((side, n) => differenceDb(between(side, LATE_SEC), dry[n]));
      assertBelow(Math.max(...changes), -120, 'change');
    }
  });

  it('changes nothing when a synced song comes round or changes tempo', async () => {
    const input = {sound: 55, seconds: 1, level: 1};
    const start = {slots: [on('delay', {mixPct: 0}, true)], bpm: 120};
    const steps = [
      {atSec: 0.2, beat: 0},
      {atSec: 0.4, bpm: 90},
    ];
    const {left, dry} = await playChain(engine, input, start, {steps});
    assertBelow(differenceDb(left, dry), -120);
  });

  it('distorts a -1 dB tone boosted 12 dB by under 1 %, and keeps it loud', async () => {
    // 375 Hz repeats exactly once in the side chain's cycle.
    for (const hz of [55, 82, 188, 375, 1000, 5000]) {
      const input = {sound: hz, seconds: 1.6, level: fromDb(-1)};
      const {left} = await playChain(engine, input, {slots: [on('eq', {outputDb: 12})]});
      const settled = between(left, 0.5, 1.5);
      assertBelow(distortionPct(settled, hz), 1, `distortion at ${hz} Hz`);
      assertAbove(toneLevelDb(settled, hz), -1.5, 'level');
    }
  });

  it('catches every peak with its gain, however short or sudden, and clips none', async () => {
    const chord = [55, 164.8, 277.2, 440, 659.3, 1108.7, 1760, 2637, 4435, 7040];
    for (const sound of [
      {wave: chord, db: -6},
      {wave: 'impulse', db: 6},
      {wave: 'noise', db: 80},
      {
        wave: 'noise',
        db: -20,
        steps: [
          [0.1, 0.5],
          [0.2, 20],
          [0.3, 60],
        ],
      },
      {wave: 55, db: -20, steps: [[0.104, 30]], sides: [0.1, -1]},
    ]) {
      const {left, right} = await limit(sound, 0.5);
      assertNear(Math.max(peak(left), peak(right)), 0.95, 0.0499, JSON.stringify(sound));
    }
  });

  it('stays within full scale past the range of its gain', async () => {
    assertBelow(peak((await limit({wave: 'noise', db: 120}, 0.1)).left), 1 + 1e-9);
  });

  it('turns both channels down alike when one is over', async () => {
    for (const sides of [
      [1, 0.1],
      [0.1, -1],
    ]) {
      const {left, right} = await limit({wave: 220, db: 12, sides}, 0.5);
      const [leftDb, rightDb] = [left, right].map(side => toneLevelDb(between(side, 0.3), 220));
      assertNear(Math.abs(leftDb - rightDb), 20, 0.1, 'balance');
    }
  });

  it('lets go after an overload', async () => {
    const {left} = await limit({wave: 220, db: 12, steps: [[0.2, -12]]}, 3.7);
    assertNear(toneLevelDb(between(left, 3.5), 220), -12, 0.3, 'afterwards');
  });

  it('does not click when a control drives the song into it', async () => {
    const loud = [
      on('eq', {gain250Db: 15, outputDb: 12}),
      on('compressor', {ratio: 1, makeupDb: 24}),
    ];
    for (const slot of loud) {
      for (const start of [[], [on(slot.kind, {ratio: 1})]]) {
        for (const sound of [82, 293]) {
          const steps = [{atSec: 0.2, slots: [slot]}];
          const played = await playChain(engine, {sound, seconds: 0.9}, {slots: start}, {steps});
          assertNoClicks(played);
          assert.ok(peak(played.left) > 0.85);
        }
      }
    }
  });
});
