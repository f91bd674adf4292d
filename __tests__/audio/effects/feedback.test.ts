// Measured with no limiter after the effect, which would hide a runaway.
import {describeOnEngines} from '../support/engines';
import {it} from 'node:test';
import {between, fromDb, peak} from '../support/measure';
import {seededRandom} from '../support/signals';
import {through} from './inserts.support';
import {assertAbove, assertBelow} from './playChain';
import {paramsAt, seedsOr} from './script';

const [LEVEL_DB, CHANGING_SEC] = [-12, 6];
/** `gain` is the sum of every pass, if all fall in step. The delay's times are whole cycles of the tone. */
const LOOPS = [
  {kind: 'delay', gain: 1 / (1 - 0.9), most: () => ({feedbackPct: 90})},
  {
    kind: 'flanger',
    gain: Math.sqrt(1 - 0.7 ** 2) / (1 - 0.7),
    most: random => ({feedbackPct: random() < 0.5 ? 70 : -70}),
  },
] as const;

describeOnEngines('feedback at its highest, through random changes', engine => {
  for (const seed of seedsOr([1, 20])) {
    for (const {kind, gain, most} of LOOPS) {
      it(`${kind} stays under the sum of its passes, and dies away, seed ${seed}`, async () => {
        const random = seededRandom(seed);
        const changes = [];
        for (let atSec = 0; atSec < CHANGING_SEC; atSec += 0.02 + 0.6 * random() ** 2) {
          const timeMs = 20 + Math.floor(10 * random());
          changes.push([atSec, {...paramsAt(kind, random), timeMs, ...most(random)}]);
        }
        const sound = {wave: 1000, db: LEVEL_DB, steps: [[CHANGING_SEC, -400]]} as const;
        const {left} = await through(engine, kind, changes, sound, CHANGING_SEC + 3);
        const reached = peak(left) / fromDb(LEVEL_DB) / gain;
        assertAbove(reached, 0.5, 'share of the bound');
        assertBelow(reached, 1.05, 'share of the bound');
        assertBelow(peak(between(left, CHANGING_SEC + 2.9)), 1e-3, 'afterwards');
      });
    }
  }
});
