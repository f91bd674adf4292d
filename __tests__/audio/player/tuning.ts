import type {Engine} from '../../../tools/engine/rig';
import {between, centsBetween, frequencyHz} from '../support/measure';
import {tone} from '../support/signals';
import {load, pace, playDeck} from './playDeck';

export type Setting = [speedPct: number, semitones: number];

export const EVERY_SETTING = Array.from({length: 21 * 13}, (_, n): Setting => [
  50 + 5 * Math.floor(n / 13),
  (n % 13) - 6,
]);

const SLOT_SEC = 1.5;
const SETTLE_SEC = 0.6;

/** How far a tone at `hz` is from its due pitch at each setting, in cents. */
export async function centsOff(engine: Engine, hz: number, settings: Setting[]) {
  const {left} = await playDeck(engine, [
    load(engine, tone(hz, 3)),
    ['play'],
    ...settings.flatMap(setting => [pace(...setting), ['seek', 0] as ['seek', number], SLOT_SEC]),
  ]);
  return settings.map(([, semitones], n) => {
    const heard = frequencyHz(between(left, n * SLOT_SEC + SETTLE_SEC, (n + 1) * SLOT_SEC));
    return centsBetween(heard, hz) - 100 * semitones;
  });
}
