// The equalizer and the filter, measured from their impulse responses.
import {describeOnEngines} from '../support/engines';
import {it} from 'node:test';
import {eqResponseDb, filterResponseDb} from '../../../audio/effects/curves';
import {EFFECT_PRESETS} from '../../../records/effectPresets';
import {cleanParams} from '../../../records/effectSlot';
import {between, differenceDb, peak} from '../support/measure';
import {seededRandom} from '../support/signals';
import {channelsOf} from './inserts.sounds';
import {THIRD_OCTAVES, through} from './inserts.support';
import {assertBelow, assertNear, assertNoClicks, playChain} from './playChain';
import {responseDb} from './response';
import {on, paramsAt} from './script';

const DRAWN = {eq: eqResponseDb, filter: filterResponseDb};
/** The pictures end well above this. */
const FLOOR_DB = -60;

describeOnEngines('equalizer and filter', engine => {
  const impulseResponse = async (kind, params, seconds) =>
    (await through(engine, kind, params, {wave: 'impulse', db: 0}, seconds)).left;

  async function assertAsDrawn(kind, params, seconds, withinDb = 0.5) {
    const response = await impulseResponse(kind, params, seconds);
    const drawn = (hz: number) => DRAWN[kind](cleanParams(kind, params), hz);
    const errors = THIRD_OCTAVES.filter(hz => drawn(hz) > FLOOR_DB).map(hz =>
      Math.abs(responseDb(response, hz) - drawn(hz)),
    );
    assertBelow(Math.max(...errors), withinDb, `${kind} ${JSON.stringify(params)}`);
  }

  it('the equalizer follows its drawn curve', async () => {
    const random = seededRandom(3);
    for (const params of [
      ...EFFECT_PRESETS.eq.map(preset => preset.params),
      ...[() => 0, () => 1, random, random, random].map(position => paramsAt('eq', position)),
    ]) {
      await assertAsDrawn('eq', params, 0.2);
    }
  });

  it('each band gives its labelled gain: a bell at its centre, a shelf beyond its corner', async () => {
    const bands = {
      gain80Db: 20,
      gain250Db: 250,
      gain800Db: 800,
      gain2500Db: 2500,
      gain6000Db: 18e3,
    };
    for (const [name, hz] of Object.entries({...bands, outputDb: 1000})) {
      assertNear(responseDb(await impulseResponse('eq', {[name]: 9}, 0.2), hz), 9, 0.2, name);
    }
  });

  it('a flat equalizer changes nothing in either channel', async () => {
    const sound = {wave: 'noise', db: 0, sides: [1, -0.5]} as const;
    const {left, right} = await through(engine, 'eq', {}, sound, 0.3);
    const dry = channelsOf(sound, 0.3);
    assertBelow(Math.max(differenceDb(left, dry[0]), differenceDb(right, dry[1])), -120, 'flat');
  });

  it('the filter is 3 dB down at the cutoff, and its slope down an octave past it', async () => {
    for (const cutoffHz of [20, 220, 1000]) {
      for (const highPass of [0, 1]) {
        for (const slopeDb of [12, 24]) {
          const response = await impulseResponse('filter', {cutoffHz, highPass, slopeDb}, 0.4);
          const what = `${highPass ? 'high' : 'low'}-pass ${slopeDb} at ${cutoffHz} Hz`;
          assertNear(responseDb(response, cutoffHz), -3, 0.5, what);
          assertNear(responseDb(response, cutoffHz * (highPass ? 0.5 : 2)), -slopeDb, 1.5, what);
        }
      }
    }
  });

  it('the filter follows its drawn curve at full resonance, up to the top', async () => {
    await assertAsDrawn('filter', {cutoffHz: 20000, q: 8}, 0.1);
    await assertAsDrawn('filter', {cutoffHz: 20000, q: 0.5, highPass: 1, slopeDb: 12}, 0.1);
    await assertAsDrawn('filter', {cutoffHz: 640, q: 8, highPass: 1, slopeDb: 12}, 0.2);
  });

  // With single-precision biquads the phone is 0.3 to 0.4 dB off.
  it('the filter follows its drawn curve at full resonance and the lowest cutoff', async () => {
    await assertAsDrawn('filter', {cutoffHz: 20, q: 8}, 3, 0.15);
    await assertAsDrawn('filter', {cutoffHz: 21, q: 8, highPass: 1}, 3, 0.15);
  });

  it('a resonant filter swept end to end stays bounded and dies away', async () => {
    const changes = Array.from({length: 40}, (_, i) => [
      i / 30,
      {q: 8, cutoffHz: i % 2 ? 20000 : 20, highPass: (i >> 2) % 2},
    ]);
    const sound = {wave: 'noise', db: -12, steps: [[1.4, -400]]} as const;
    const {left} = await through(engine, 'filter', changes, sound, 1.7);
    assertBelow(peak(left), 4, 'peak');
    assertBelow(peak(between(left, 1.6)), 1e-4, 'afterwards');
  });

  it('the filter does not tick on a leap down from the top, at any phase of the tone', async () => {
    const at = (cutoffHz: number) => [on('filter', {cutoffHz})];
    const steps = Array.from({length: 7}, (_, i) => ({
      atSec: 0.1 + i * 0.503,
      slots: at(i % 2 ? 20000 : 20),
    }));
    assertNoClicks(
      await playChain(engine, {sound: 300, seconds: 3.4}, {slots: at(20000)}, {steps}),
    );
  });

  for (const kind of ['eq', 'filter', 'compressor'] as const) {
    it(`${kind}: no click when every control jumps at once, even into the limiter`, async () => {
      const random = seededRandom(7);
      const jump = () => [on(kind, paramsAt(kind, random))];
      const steps = Array.from({length: 16}, (_, i) => ({atSec: 0.2 * (i + 1), slots: jump()}));
      for (const sound of [55, 293]) {
        assertNoClicks(await playChain(engine, {sound, seconds: 3.5}, {slots: []}, {steps}));
      }
    });
  }
});
