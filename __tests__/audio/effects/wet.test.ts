import {describeOnEngines} from '../support/engines';
import {describe, it} from 'node:test';
import {LOOPS} from '../../../loops/catalogue';
import {DEFAULT_PLAYBACK} from '../../../records/playback';
import {renderJob} from '../../../tools/render/renderJob';
import {between, levelDb, peak, toneLevelDb} from '../support/measure';
import {assertAbove, assertBelow, assertNear, assertNoClicks, playChain} from './playChain';
import {off, on} from './script';

describeOnEngines('wet effects', engine => {
  for (const kind of ['reverb', 'delay', 'flanger', 'chorus'] as const) {
    it(`${kind} keeps a low E within 1 dB at its defaults`, async () => {
      const {left, right, dry} = await playChain(
        engine,
        {sound: 41, seconds: 5},
        {slots: [on(kind)]},
      );
      const changes = [left, right].flatMap(side =>
        Array.from({length: 16}, (_, i) => {
          const level = samples => toneLevelDb(between(samples, 0.5 + i / 4, 0.75 + i / 4), 41);
          return Math.abs(level(side) - level(dry));
        }),
      );
      assertBelow(Math.max(...changes), 1, `${kind}, worst change at 41 Hz`);
    });

    it(`${kind} at a mix of 0 is the dry signal`, async () => {
      const slots = [on(kind, {mixPct: 0, timeMs: 20})];
      const {wetLeft} = await playChain(engine, {sound: 'noise', seconds: 0.2}, {slots});
      assertBelow(peak(wetLeft), 1e-6);
    });
  }

  const ringing = [
    on('reverb', {decaySec: 2, preDelayMs: 120, mixPct: 100}),
    on('delay', {timeMs: 300, feedbackPct: 50, mixPct: 100}),
  ];
  for (const slot of ringing) {
    describe(`the ${slot.kind}'s tail`, () => {
      const note = {sound: 293, seconds: 0.5};
      const play = (steps, inputs = [note], seconds = 2) =>
        playChain(engine, inputs, {slots: [slot]}, {steps, seconds});
      const tailDb = ({left}) => levelDb(between(left, 1, 1.5));

      it('rings on through switch-off as through a pause', async () => {
        const paused = await play([]);
        const switched = await play([{atSec: 0.55, slots: [off(slot)]}]);
        assertAbove(tailDb(paused), -50);
        assertNear(tailDb(switched), tailDb(paused), 0.01);
        assertAbove(switched.result.tailSec, 1.5);
      });

      it('survives a source that starts during it, and takes that source too', async () => {
        const again = {...note, atSec: 0.7, level: 0};
        const later = {...note, atSec: 4};
        const played = await play([], [note, again, later], 5.5);
        assertNear(tailDb(played), tailDb(await play([])), 0.01);
        assertNear(levelDb(between(played.left, 5, 5.5)), tailDb(played), 0.5);
      });

      it('is not replayed at the next switch-on', async () => {
        const longer = on(slot.kind, {...slot.params, timeMs: 2000, beats: 2}, true);
        const steps = [
          {atSec: 0.55, slots: [off(slot)]},
          {atSec: 4.5, bpm: 27, slots: [longer]},
        ];
        const {left} = await play(steps, [note], 6.5);
        assertBelow(peak(between(left, 4.5)), 1e-4);
      });

      it('clears on a song change, even to a slower song, and then works again', async () => {
        const slower = on(slot.kind, {...slot.params, timeMs: 900});
        const steps = [
          {atSec: 0.5, clear: true},
          {atSec: 0.52, slots: [slower]},
        ];
        const played = await play(steps, [note, {...note, atSec: 2}], 3.5);
        assertNoClicks(played);
        assertBelow(peak(between(played.left, 0.6, 2)), 1e-4);
        assertAbove(levelDb(between(played.left, 3, 3.5)), -50);
      });
    });
  }
});

it('carries tails over the A-B seam of the real deck', async () => {
  const abLoop = {aMs: 0, bMs: 1000, enabled: true};
  const job = {song: LOOPS[0].id, seconds: 1.2, startMs: 0, playback: DEFAULT_PLAYBACK, abLoop};
  const [dry] = await renderJob({...job, effects: []}, ['.']);
  for (const slot of [on('delay'), on('reverb', {preDelayMs: 120})]) {
    const [left] = await renderJob({...job, effects: [slot]}, ['.']);
    const wet = left.map((sample, i) => sample - dry[i]);
    // Nothing from the new pass can have come through yet.
    assertAbove(levelDb(between(wet, 1, 1.1)) - levelDb(between(wet, 0.5, 1)), -12, slot.kind);
  }
});
