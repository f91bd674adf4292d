// Many phones run at 44.1 kHz.
import {openPhoneRig} from '../../../tools/engine/phone';
import {describe, it} from 'node:test';
import {AudioContext} from 'react-native-audio-api';
import {eqResponseDb, filterResponseDb} from '../../../audio/effects/curves';
import {cleanParams} from '../../../records/effectSlot';
import {peak, toDb} from '../support/measure';
import {insert} from './inserts.scenes';
import {assertNear} from './playChain';
import {paramsAt} from './script';

const RATE = 44100;
const TRIM = 1 / 64;

/** The level of the last tenth of a second, as a sine's peak. */
async function settledDb(kind, params, hz: number, db: number) {
  const context = new AudioContext({sampleRate: RATE});
  await context.resume();
  const rig = await openPhoneRig(context);
  await insert(rig, {
    kind,
    sound: {wave: hz, db},
    seconds: 1.1,
    changes: [[0, params]],
    trim: TRIM,
  });
  await rig.advance(1);
  const [left] = rig.output();
  await rig.close();
  return toDb(peak(left.subarray(-RATE / 10)) / TRIM);
}

describe('insert effects at 44.1 kHz (phone)', () => {
  it('equalizer and filter follow their curves at the extremes', async () => {
    for (const [kind, drawn, settings] of [
      ['eq', eqResponseDb, paramsAt('eq', () => 1)],
      ['filter', filterResponseDb, {cutoffHz: 20000, q: 8}],
    ] as const) {
      for (const hz of [41, 6007, 19997]) {
        const expectedDb = -12 + drawn(cleanParams(kind, settings), hz, RATE);
        assertNear(await settledDb(kind, settings, hz, -12), expectedDb, 0.5, `${kind} ${hz} Hz`);
      }
    }
  });

  it('compressor and limiter reach the same levels', async () => {
    const fourToOne = {thresholdDb: -18, ratio: 4, kneeDb: 0};
    for (const hz of [41, 1000]) {
      assertNear(await settledDb('compressor', fourToOne, hz, -6), -15, 0.5, 'compressor');
      assertNear(await settledDb('limiter', {}, hz, 11), -0.5, 0.5, 'limiter');
    }
  });
});
