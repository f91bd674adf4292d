// Off means off: the longest echoes and the longest reverb, after a switch-off, a pause and Reset.
import {describeOnEngines} from '../support/engines';
import assert from 'node:assert/strict';
import {it} from 'node:test';
import {DEFAULT_EFFECTS} from '../../../records/effectSlot';
import {between, differenceDb, levelDb, peak} from '../support/measure';
import {assertAbove, assertBelow, assertNoClicks, playChain} from './playChain';
import {off, on} from './script';

const delay = on('delay', {beats: 2, feedbackPct: 90, mixPct: 100, lowCutHz: 20}, true);
const reverb = on('reverb', {decaySec: 3, preDelayMs: 120, mixPct: 100});
const STOP_SEC = 2.5;
const note = {sound: 293, seconds: STOP_SEC};
/** 60 dB under the note. */
const GONE = 0.00025;

describeOnEngines('tails', engine => {
  const play = (slots, steps, seconds, inputs = [note]) =>
    playChain(engine, inputs, {slots, bpm: 120}, {steps, seconds});

  for (const [name, slots] of Object.entries({
    delay: [delay],
    reverb: [reverb],
    both: [delay, reverb],
  })) {
    for (const [what, stop] of Object.entries({
      'a switch-off': {slots: slots.map(off)},
      'a pause': {paused: true},
    })) {
      it(`${name}: ring on after ${what}, and are gone in 4 s`, async () => {
        const played = await play(slots, [{atSec: STOP_SEC, ...stop}], STOP_SEC + 6);
        assertNoClicks(played);
        assertAbove(levelDb(between(played.left, STOP_SEC + 0.5, STOP_SEC + 1)), -45, 'ringing');
        assertBelow(peak(between(played.left, STOP_SEC + 4)), GONE, 'after 4 s');
      });
    }

    it(`${name}: Reset clears them at once, and they do not come back`, async () => {
      const reset = {slots: DEFAULT_EFFECTS, clear: true};
      for (const before of [[], [{atSec: 1.7, slots: slots.map(off)}]]) {
        const steps = [...before, {atSec: 2, ...reset}, {atSec: 3, slots}, {atSec: 5.5, ...reset}];
        const played = await play(slots, steps, 6);
        assertNoClicks(played);
        const [out, dry] = [played.left, played.dry].map(each => between(each, 2.35, 3));
        assert.equal(differenceDb(out, dry), -Infinity);
        assertBelow(peak(between(played.left, 3)), 1e-6, 'switched on again');
      }
      const {left} = await play(slots, [{atSec: 2.6, ...reset}], 3);
      assertBelow(peak(between(left, 2.7)), GONE, '0.1 s after Reset');
    });
  }

  it('echoes carry on through a short pause, and do not swell again after a longer one', async () => {
    const pause = seconds => [
      {atSec: STOP_SEC, paused: true},
      {atSec: STOP_SEC + seconds, paused: false},
    ];
    const unpaused = await play([delay], [], 6);
    assertBelow(differenceDb((await play([delay], pause(0.5), 6)).left, unpaused.left), -100);

    const longer = await play([delay], pause(1.3), 8.5, [note, {...note, seconds: 0.5, atSec: 6}]);
    assertNoClicks(longer);
    assertBelow(peak(between(longer.left, 4, 6)), GONE, 'old echoes');
    assertAbove(peak(between(longer.left, 7, 7.5)), 0.24, 'a new echo');
  });
});
