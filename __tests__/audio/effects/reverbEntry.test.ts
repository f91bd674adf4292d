// The reverb's response arrives a moment after its switch, and what feeds it must be ready by then.
import {describeOnEngines} from '../support/engines';
import {it} from 'node:test';
import {assertNoClicks, playChain} from './playChain';
import {on} from './script';

describeOnEngines('the reverb switched on during a note', engine => {
  for (const preDelayMs of [0, 21, 47, 120]) {
    it(`makes no click at full mix and a pre-delay of ${preDelayMs} ms`, async () => {
      const slots = [on('reverb', {preDelayMs, decaySec: 1.5, lowCutHz: 20, mixPct: 100})];
      // Each at another point of the wave.
      const steps = [{atSec: 0.3 + preDelayMs / 1000, slots}];
      assertNoClicks(await playChain(engine, {sound: 147, seconds: 1.5}, {slots: []}, {steps}));
    });
  }
});
