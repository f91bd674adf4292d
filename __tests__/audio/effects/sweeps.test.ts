import {describeOnEngines} from '../support/engines';
import {it} from 'node:test';
import {flangerResponseDb} from '../../../audio/effects/wetCurves';
import {differenceDb, levelDb, toDb} from '../support/measure';
import {assertAbove, assertBelow, assertNear, playChain} from './playChain';
import {delayMsAt, PROBE_HZ, responseDb} from './response';
import {off, on} from './script';

const OPEN = {lowCutHz: 20, mixPct: 100};
const click = {sound: 'impulse', seconds: 0.5} as const;
const probe = (seconds: number) => ({sound: PROBE_HZ, seconds});

describeOnEngines('flanger', engine => {
  const swept = on('flanger', {...OPEN, feedbackPct: 0, delayMs: 1, depthMs: 2, rateHz: 1}, true);

  /** `cyclesAt` says where in its sweep from 1 to 3 ms the delay should be. */
  function assertSweep({wetLeft}, fromSec, toSec, cyclesAt) {
    let worstMs = 0;
    for (let sec = fromSec; sec < toSec; sec += 0.05) {
      const expectedMs = 2 - Math.cos(2 * Math.PI * cyclesAt(sec));
      worstMs = Math.max(worstMs, Math.abs(delayMsAt(wetLeft, sec) - expectedMs));
    }
    assertBelow(worstMs, 0.03, 'sweep error in ms'); // half a percent of a cycle
  }

  it('has a deep notch near 500 Hz at a fixed 1 ms', async () => {
    const slots = [on('flanger', {...OPEN, delayMs: 1, depthMs: 0, feedbackPct: 0})];
    const {left} = await playChain(engine, click, {slots});
    assertBelow(responseDb(left, 500) - toDb(0.25), -20, 'at 500 Hz');
    assertBelow(responseDb(left, 509) - toDb(0.25), -20, 'at the notch');
    assertNear(responseDb(left, 1000) - toDb(0.25), 6, 0.1);
  });

  it('follows its drawn comb with positive and negative feedback', async () => {
    for (const feedbackPct of [70, -70]) {
      const slot = on('flanger', {delayMs: 2, depthMs: 0, feedbackPct});
      const {left} = await playChain(engine, click, {slots: [slot]});
      const errors = [60, 150, 250, 380, 500, 750, 1000, 3100].map(hz =>
        Math.abs(responseDb(left, hz) - toDb(0.25) - flangerResponseDb(slot.params as any, 0, hz)),
      );
      assertBelow(Math.max(...errors), 0.5, 'comb error in dB');
      const [even, odd] = [1000, 1250].map(hz => responseDb(left, hz));
      assertAbove(Math.sign(feedbackPct) * (even - odd), 0);
    }
  });

  it('sweeps once in 2 s at 120 BPM, from the shortest delay on the first beat', async () => {
    const played = await playChain(engine, probe(6.2), {slots: [swept], bpm: 120});
    assertSweep(played, 0.2, 6, sec => sec / 2);
  });

  it('takes its phase from the song at play, seek and speed change', async () => {
    const steps = [
      {atSec: 1, beat: 7},
      {atSec: 1.2, beat: 5},
      {atSec: 4, bpm: 72, beat: 2},
    ];
    const played = await playChain(engine, probe(7), {slots: [swept], bpm: 120, beat: 1}, {steps});
    assertSweep(played, 0.2, 0.95, sec => 1 / 4 + sec / 2);
    assertSweep(played, 2.3, 3.95, sec => 5 / 4 + (sec - 1.2) / 2);
    assertSweep(played, 5.2, 6.8, sec => 2 / 4 + (sec - 4) * 0.3);
  });

  it('is on the beat when switched on again later', async () => {
    const steps = [
      {atSec: 0.3, slots: [off(swept)]},
      {atSec: 1.4, slots: [swept]},
    ];
    const played = await playChain(engine, probe(4), {slots: [swept], bpm: 120}, {steps});
    assertSweep(played, 2, 3.8, sec => sec / 2);
  });

  it('sweeps at the manual rate with no tempo', async () => {
    assertSweep(await playChain(engine, probe(2.2), {slots: [swept]}), 0.2, 2, sec => sec);
  });
});

describeOnEngines('chorus', engine => {
  it('has two voices that sweep against each other by the depth, at the rate', async () => {
    const slots = [on('chorus', {...OPEN, delayMs: 7, depthMs: 2, rateHz: 0.5, widthPct: 100})];
    const {wetLeft, wetRight} = await playChain(engine, probe(2.4), {slots});
    for (const sec of [0.25, 0.5, 1, 1.5, 2]) {
      const swing = Math.cos(Math.PI * sec);
      assertNear(delayMsAt(wetLeft, sec), 7 - swing, 0.03, 'left voice');
      assertNear(delayMsAt(wetRight, sec), 7 + swing, 0.03, 'right voice');
    }
  });

  it('keeps a mono input mono at width 0, and parts the sides at 100, equally loud', async () => {
    const [narrow, wide] = [0, 100].map(widthPct => ({slots: [on('chorus', {widthPct})]}));
    const input = {sound: 'noise', seconds: 1} as const;
    const mono = await playChain(engine, input, narrow);
    const stereo = await playChain(engine, input, wide);
    assertBelow(differenceDb(mono.left, mono.right), -100, 'width 0');
    assertAbove(differenceDb(stereo.wetLeft, stereo.wetRight), 2, 'width 100');
    assertNear(levelDb(mono.wetLeft), levelDb(stereo.wetLeft), 0.5);
  });
});
