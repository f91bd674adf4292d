// Reset, or a restored backup, moves every control of several effects in one instant.
import {describeOnEngines} from '../support/engines';
import {it} from 'node:test';
import {seededRandom} from '../support/signals';
import {assertNoClicks, playChain} from './playChain';
import {off, on, paramsAt, seedsOr} from './script';

const INSERTS = ['filter', 'eq', 'compressor'] as const;
const LEAPS = 8;
const EVERY_SEC = 0.7;

function randomSlots(random: () => number) {
  return random() < 0.2
    ? []
    : INSERTS.map(kind => {
        const slot = on(kind, paramsAt(kind, random));
        return random() < 0.85 ? slot : off(slot);
      });
}

describeOnEngines('filter, equalizer and compressor leaping together', engine => {
  for (const seed of seedsOr([2, 3, 6, 14, 25])) {
    it(`make no click between random settings and Reset, seed ${seed}`, async () => {
      const random = seededRandom(seed);
      const steps = Array.from({length: LEAPS}, (_, n) => ({
        atSec: 0.3 + n * EVERY_SEC,
        slots: randomSlots(random),
      }));
      const input = {sound: [82, 147, 220, 293][seed % 4], seconds: 0.3 + LEAPS * EVERY_SEC};
      assertNoClicks(await playChain(engine, input, {slots: []}, {steps}));
    });
  }
});
