import type {Rhythm} from './rhythm';

// The power just after a moment is compared with that just before, each fading over this long.
const FADE_MS = 8;
// An attack is at least this rise in power, over a floor of this share of the loudest nearby.
const SHARP = 2;
const FLOOR = 0.01;

/** When the sharpest attack within `reachMs` of `ms` starts. Null if the sound there only swells. */
export function attackNear({mix, valuesPerMs}: Rhythm, ms: number, reachMs: number): number | null {
  const margin = Math.round(2 * FADE_MS * valuesPerMs);
  const from = Math.round((ms - reachMs) * valuesPerMs) - margin;
  const count = 2 * (Math.round(reachMs * valuesPerMs) + margin);
  const rate = 1 / (FADE_MS * valuesPerMs);
  const powers = new Float64Array(count);
  const after = new Float64Array(count);
  let loudest = 0;
  for (let n = count - 1, mean = 0; n >= 0; n--) {
    // This favours the treble, so that the waves of held notes do not pass for attacks.
    const bend = mix[from + n] - 2 * mix[from + n - 1] + mix[from + n - 2];
    powers[n] = Number.isFinite(bend) ? bend * bend : 0;
    after[n] = mean += rate * (powers[n] - mean);
    loudest = mean > loudest ? mean : loudest;
  }
  const floor = FLOOR * loudest;
  let attack: number | null = null;
  let sharpest = SHARP;
  for (let n = 0, before = 0; n < count - margin; n++) {
    if (n >= margin && after[n] > sharpest * (before + floor)) {
      sharpest = after[n] / (before + floor);
      attack = Math.max(0, from + n) / valuesPerMs;
    }
    before += rate * (powers[n] - before);
  }
  return attack;
}
