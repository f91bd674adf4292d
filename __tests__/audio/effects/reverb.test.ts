import {describeOnEngines} from '../support/engines';
import {it} from 'node:test';
import {reverbEnvelopeDb} from '../../../audio/effects/wetCurves';
import {between, differenceDb, levelDb, peak} from '../support/measure';
import {SAMPLE_RATE} from '../support/signals';
import {assertAbove, assertBelow, assertNear, playChain} from './playChain';
import {octave, rt60Sec} from './response';
import {on} from './script';

describeOnEngines('reverb', engine => {
  const click = {sound: 'impulse', seconds: 0.01} as const;
  const respond = params => {
    const slot = on('reverb', {mixPct: 100, ...params});
    return playChain(engine, click, {slots: [slot]}, {seconds: slot.params.decaySec + 0.2});
  };

  it('decays at 1 kHz within 15 % of the setting, at any damping', async () => {
    for (const decaySec of [0.3, 1.5, 3]) {
      for (const dampingHz of [1000, 5000, 16000]) {
        const {wetLeft, wetRight} = await respond({decaySec, dampingHz});
        for (const side of [wetLeft, wetRight]) {
          const what = `RT60 share at ${decaySec} s, ${dampingHz} Hz`;
          assertNear(rt60Sec(octave(side, 1000)) / decaySec, 1, 0.15, what);
        }
      }
    }
  });

  it('starts at the pre-delay, with reflections that stand out of the tail', async () => {
    for (const preDelayMs of [0, 20, 120]) {
      const {wetLeft} = await respond({preDelayMs});
      const top = peak(wetLeft);
      const first = wetLeft.findIndex(sample => Math.abs(sample) > top / 100);
      assertNear((first * 1000) / SAMPLE_RATE, preDelayMs, 1, 'pre-delay');
      assertAbove(top / peak(between(wetLeft, preDelayMs / 1000 + 0.06)), 3);
    }
  });

  it('differs between left and right, and loses its highs first, as drawn', async () => {
    const params = on('reverb', {dampingHz: 2000}).params as any;
    const {wetLeft, wetRight} = await respond({...params, mixPct: 100});
    assertAbove(differenceDb(wetLeft, wetRight), 2, 'left against right');
    const [middle, high] = [1000, 8000].map(hz => octave(octave(wetLeft, hz), hz));
    assertBelow(rt60Sec(high) / rt60Sec(middle), 0.8, 'RT60 at 8 kHz against 1 kHz');
    const level = (band, sec) => levelDb(between(band, sec - 0.05, sec + 0.05));
    const drawn = hz => reverbEnvelopeDb(params, 0.5, hz) - reverbEnvelopeDb(params, 0.15, hz);
    assertNear(level(middle, 0.5) - level(middle, 0.15), drawn(1000), 2);
    assertNear(level(high, 0.5) - level(high, 0.15), drawn(8000), 3);
  });

  it('is equally loud at any decay', async () => {
    const levels = [];
    for (const decaySec of [0.3, 0.8, 1.5, 3]) {
      const slots = [on('reverb', {decaySec})];
      const {wetLeft} = await playChain(engine, {sound: 'noise', seconds: 2}, {slots});
      levels.push(levelDb(octave(between(wetLeft, 1), 1000)));
    }
    assertBelow(Math.max(...levels) - Math.min(...levels), 3, 'spread in dB');
  });

  it('keeps its response during a drag, and takes the new one once the drag rests', async () => {
    const at = decaySec => [on('reverb', {decaySec, mixPct: 100})];
    const steps = Array.from({length: 20}, (_, i) => ({
      atSec: (i + 1) / 10,
      slots: at(1.5 - i / 50),
    }));
    const clicks = [1, 3].map(atSec => ({...click, atSec}));
    const {left} = await playChain(engine, clicks, {slots: at(0.3)}, {steps, seconds: 4.5});
    assertNear(rt60Sec(octave(between(left, 1.01, 2), 1000)), 0.3, 0.05, 'during the drag');
    assertNear(rt60Sec(octave(between(left, 3.01), 1000)), 1.12, 0.17, 'after it');
  });

  it('lets the old tail ring out when the decay changes, and stays wet through a drag', async () => {
    const at = decaySec => [on('reverb', {decaySec, mixPct: 100})];
    const change = {steps: [{atSec: 0.05, slots: at(0.3)}], seconds: 2};
    const {wetLeft} = await playChain(engine, click, {slots: at(1.5)}, change);
    assertNear(rt60Sec(octave(wetLeft, 1000)), 1.5, 0.2);

    const steps = Array.from({length: 120}, (_, i) => ({atSec: 1 + i / 60, slots: at(1 + i / 60)}));
    const dragged = await playChain(engine, {sound: 'noise', seconds: 4}, {slots: at(1)}, {steps});
    const levels = Array.from({length: 60}, (_, i) =>
      levelDb(between(dragged.wetLeft, 0.9 + i / 20, 0.95 + i / 20)),
    );
    assertAbove(Math.min(...levels) - levels[0], -3, 'dip during a drag');
  });
});
