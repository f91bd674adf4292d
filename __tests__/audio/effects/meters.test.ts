import {describeOnEngines, playScene} from '../support/engines';
import assert from 'node:assert/strict';
import {it} from 'node:test';
import {openPhoneRig} from '../../../tools/engine/phone';
import {EffectChain} from '../../../audio/effects/EffectChain';
import {between, differenceDb, toneLevelDb} from '../support/measure';
import {channelsOf} from './inserts.sounds';
import {assertAbove, assertBelow, assertNear} from './playChain';
import {off, on} from './script';

const SCENES = `${__dirname}/meters.scenes.ts`;
const STEP_SEC = 0.5;
const COMPRESSOR = on('compressor', {thresholdDb: -18, ratio: 4, kneeDb: 0, makeupDb: 3});

const levelAt = ({binsDb, binHz}, hz: number) => binsDb[Math.round(hz / binHz)];

describeOnEngines('meters', engine => {
  const play = (sound, steps) => {
    const args = {sound, steps, stepSec: STEP_SEC};
    return playScene<any>(engine, SCENES, 'readsMeters', args, steps.length * STEP_SEC);
  };

  it('shows a low E and its octave apart, and leaves the sound alone', async () => {
    const sound = {wave: [41, 82], db: -12};
    const {left, result} = await play(sound, [{open: 'a'}]);
    const [[reading]] = result;
    // An analyser reads a sine 13.6 dB under its peak level.
    assertNear(levelAt(reading, 41), -25.6, 1, '41 Hz');
    assertNear(levelAt(reading, 82), -25.6, 1, '82 Hz');
    assertBelow(levelAt(reading, 62), -60, 'between them');
    assert.equal(differenceDb(left, channelsOf(sound, STEP_SEC)[0]), -Infinity);
  });

  it('shows the spectrum after the effects', async () => {
    const steps = [{open: 'a'}, {slots: [on('eq', {gain800Db: -12})]}];
    const [[before], [after]] = (await play({wave: 800, db: -12}, steps)).result;
    assertNear(levelAt(after, 800) - levelAt(before, 800), -12, 1, 'cut');
  });

  it('reads the reduction that is heard, make-up aside, and 0 while off', async () => {
    const steps = [{open: 'a'}, {slots: [COMPRESSOR]}, {slots: [off(COMPRESSOR)]}];
    const {left, result} = await play({wave: 1000, db: -6}, steps);
    const [before, during, after] = result.map(([reading]) => reading.reductionDb);
    const heardDb = -6 + 3 - toneLevelDb(between(left, 0.9, 1), 1000);
    assertAbove(heardDb, 8);
    assertNear(during, heardDb, 0.1, 'reduction');
    assert.deepEqual([before, after], [0, 0]);
  });

  it('keeps one meter live when another closes, and opens again', async () => {
    const sound = {
      wave: 1000,
      db: -18,
      steps: [
        [1, -10],
        [2, -6],
      ],
    };
    const steps = [
      {slots: [COMPRESSOR], open: 'a'},
      {open: 'b'},
      {close: 'a'},
      {close: 'b'},
      {open: 'c'},
    ];
    const {result} = await play(sound, steps);
    assertNear(result[2][0].reductionDb, 6, 0.5, 'the one left open');
    assertNear(result[4][0].reductionDb, 9, 0.5, 'opened again');
    assertNear(levelAt(result[4][0], 1000) - levelAt(result[2][0], 1000), 1, 0.3, 'spectrum');
  });

  it('is not rendered once closed', async () => {
    const {result} = await playScene<any>(engine, SCENES, 'readsClosed', null, 1);
    assertAbove(result.whenClosedDb, -40);
    assertNear(result.laterDb, result.whenClosedDb, 1, 'the tone has stopped, unseen');
  });
});

it('meters and drags make no nodes after the first use (phone)', async t => {
  const rig = await openPhoneRig();
  t.after(() => rig.close());
  const chain = rig.keep(new EffectChain(rig.context, rig.agenda, rig.context.destination));
  const use = async (round: number) => {
    const params = {thresholdDb: -round, attackMs: round, gain80Db: round / 4, highPass: round % 2};
    chain.setSlots((['filter', 'eq', 'compressor'] as const).map(kind => on(kind, params)));
    const meters = chain.openMeters();
    await rig.advance(1 / 60);
    meters.close();
  };
  await use(1);
  const atFirst = await rig.countNodes();
  for (let round = 2; round < 50; round++) {
    await use(round);
  }
  assert.equal(await rig.countNodes(), atFirst);
});
