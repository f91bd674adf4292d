import {describeOnEngines} from '../support/engines';
import assert from 'node:assert/strict';
import {it} from 'node:test';
import {EFFECT_KINDS} from '../../../records/effectTable';
import {between, differenceDb, peak} from '../support/measure';
import {seededRandom} from '../support/signals';
import {assertAbove, assertBelow, assertNoClicks, playChain} from './playChain';
import {off, on, paramsAt} from './script';

const allAt = (position: () => number) =>
  EFFECT_KINDS.map(kind => on(kind, paramsAt(kind, position)));

describeOnEngines('the chain', engine => {
  const loud = {sound: 'noise', level: 1, seconds: 1.5} as const;

  it('stays finite and within ±1 at the ends of every control, also while switching', async () => {
    const random = seededRandom(3);
    const corners = Array.from({length: 12}, () => allAt(() => Math.round(random())));
    const steps = [allAt(() => 1), allAt(() => 0), ...corners].flatMap((slots, i) => [
      {atSec: 0.1 + i / 2, slots},
      {atSec: 0.35 + i / 2, slots: slots.map(slot => (random() < 0.5 ? off(slot) : slot))},
    ]);
    const inputs = [loud, {sound: 55, level: 1, seconds: 5.5, atSec: 1.5}];
    const {left, right} = await playChain(engine, inputs, {}, {steps, seconds: 7});
    assertBelow(Math.max(peak(left), peak(right)), 1 + 1e-6);
    assertAbove(peak(between(left, 5)), 0.1);
  });

  it('has the limiter in place before a first effect is heard', async () => {
    const steps = [{atSec: 0.2, slots: [on('eq', {outputDb: 12, gain800Db: 15})]}];
    assertBelow(peak((await playChain(engine, loud, {}, {steps})).left), 1 + 1e-6);
  });

  it('is not poisoned by samples that are not finite', async () => {
    const slots = EFFECT_KINDS.map(kind => on(kind, {depthMs: 0, decaySec: 0.4, timeMs: 50}));
    const later = {sound: 'noise', seconds: 0.5, atSec: 3.5} as const;
    // Chromium's curves let NaN through, so there it is for decoding alone to stop.
    const broken = engine === 'phone' ? 'nan' : 'infinite';
    const options = {steps: [{atSec: 0.5, clear: true}], seconds: 4};
    const clean = await playChain(engine, later, {slots}, options);
    const {left} = await playChain(
      engine,
      [{sound: broken, seconds: 0.1}, later],
      {slots},
      options,
    );
    assertBelow(differenceDb(between(left, 3.5), between(clean.left, 3.5)), -40);
  });

  it('is 3 ms late while an effect runs, and crosses over without a click or a gap', async () => {
    const steps = [
      {atSec: 0.2, slots: [on('eq')]},
      {atSec: 0.5, slots: []},
      {atSec: 0.9, slots: [on('eq')]},
    ];
    // The two timings cancel at this pitch.
    const played = await playChain(engine, {sound: 1000 / 6, seconds: 1.2}, {}, {steps});
    assertNoClicks(played);
    assert.equal(played.result.delaySec, 0.003);
    assertBelow(peak(between(played.wetLeft, 1)), 1e-5);
    const cycles = Array.from({length: 180}, (_, n) =>
      between(played.left, 0.05 + 0.006 * n, 0.056 + 0.006 * n),
    );
    assertBelow(cycles.filter(cycle => peak(cycle) < 0.125).length, 7, 'cycles 6 dB down');
  });

  it('bypasses even the limiter while all are off', async () => {
    const steps = [
      {atSec: 0.2, slots: [on('chorus')]},
      {atSec: 0.4, slots: []},
    ];
    const {left} = await playChain(engine, {...loud, level: 1.2}, {}, {steps});
    const reference = (await playChain(engine, {...loud, level: 1.2}, {})).left;
    assert.equal(differenceDb(between(left, 1.2), between(reference, 1.2)), -Infinity);
  });

  it('takes any number of changes while the clock stands still', async () => {
    const random = seededRandom(5);
    const target = EFFECT_KINDS.map(kind => on(kind, {depthMs: 0, decaySec: 0.4, timeMs: 50}));
    const input = {sound: 'noise', seconds: 3.5} as const;
    const direct = await playChain(engine, input, {slots: target});
    for (const atSec of [0, 0.2]) {
      const storm = Array.from({length: 300}, (_, i) => ({
        atSec,
        slots: allAt(random).map(slot => ({...slot, enabled: random() < 0.7, bpmSync: true})),
        bpm: 60 + i / 3,
        beat: atSec === 0 && i > 0 ? undefined : i / 7,
        clear: i % 10 === 0,
      }));
      const steps = [
        {atSec, context: 'suspend'},
        ...storm,
        {atSec, slots: target},
        {atSec, context: 'resume'},
      ];
      const {left, result} = await playChain(engine, input, {}, {steps});
      assertBelow(result.graphCalls, 500, 'connections'); // the phone blocks at about 1,000
      assertBelow(differenceDb(between(left, 3), between(direct.left, 3)), -40);
    }
  });
});

it('makes no click when the speaker pulls 4,096 frames just ahead of each change (phone)', async () => {
  const random = seededRandom(4);
  const steps = Array.from({length: 40}, (_, i) => ({
    atSec: 0.2 + i / 3,
    slots: allAt(random).map(slot => ({
      ...slot,
      enabled: i % 8 < 5 && random() < 0.7,
      bpmSync: true,
    })),
    beat: 8 * random(),
    clear: i % 8 === 5,
    overtaken: true,
  }));
  assertNoClicks(
    await playChain('phone', {sound: 220, seconds: 14}, {bpm: 120}, {steps, pullFrames: 4096}),
  );
});

it('sounds the same on both engines with the sweeps still', async () => {
  const input = {sound: 'noise', seconds: 1} as const;
  const settings = {depthMs: 0, gain80Db: 6, gain2500Db: -4, cutoffHz: 6000, thresholdDb: -30};
  const slots = EFFECT_KINDS.map(kind => on(kind, settings));
  for (const some of [slots, slots.filter(({kind}) => kind !== 'filter')]) {
    const phone = await playChain('phone', input, {slots: some});
    const chromium = await playChain('chromium', input, {slots: some});
    const what = some.map(slot => slot.kind).join();
    assertBelow(differenceDb(phone.left, chromium.left), -40, what);
    assertBelow(differenceDb(phone.right, chromium.right), -40, what);
  }
});
