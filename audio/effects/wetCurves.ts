// The maths that the wet effects share with their pictures. No audio library here.
import type {ParamsOf} from '../../records/effectTable';

/** A tail counts as over this far down. */
export const FLOOR_DB = -60;
export const FLANGER_PASSES = 8;

/** How many echoes sound before one is below the floor. */
export function passesToFade(feedbackPct: number): number {
  return 1 + Math.ceil(FLOOR_DB / (20 * Math.log10(feedbackPct / 100)));
}

/**
 * Keeps the flanger equally loud at any feedback. Negative feedback also inverts the wet signal, so
 * that peaks and notches change places instead of cancelling.
 */
export function flangerWetGain({feedbackPct}: ParamsOf<'flanger'>): number {
  return (feedbackPct < 0 ? -1 : 1) * Math.sqrt(1 - (feedbackPct / 100) ** 2);
}

type Complex = [re: number, im: number];
const times = ([a, b]: Complex, [c, d]: Complex): Complex => [a * c - b * d, a * d + b * c];
const inverse = ([a, b]: Complex): Complex => [a / (a * a + b * b), -b / (a * a + b * b)];
const toDb = (z: Complex): number => Math.max(FLOOR_DB, 20 * Math.log10(Math.hypot(...z)));

/** The comb, dry signal included. `sweep` runs from 0 at the shortest delay to 1 at the longest. */
export function flangerResponseDb(params: ParamsOf<'flanger'>, sweep: number, hz: number): number {
  const angle = (-2 * Math.PI * hz * (params.delayMs + sweep * params.depthMs)) / 1000;
  const comb: Complex = [0, 0];
  for (let pass = 1; pass <= FLANGER_PASSES; pass++) {
    const gain = (params.feedbackPct / 100) ** (pass - 1);
    comb[0] += gain * Math.cos(pass * angle);
    comb[1] += gain * Math.sin(pass * angle);
  }
  const below = params.lowCutHz / hz;
  const [re, im] = times(comb, inverse([1 - below * below, -Math.SQRT2 * below]));
  const mix = (flangerWetGain(params) * params.mixPct) / 100;
  return toDb([1 + mix * re, mix * im]);
}

/** A damping filter is two poles at this multiple of its frequency, where it is 3 dB down. */
export const DAMPING_POLE = 1.55;

/**
 * The reverb's tail is noise in three bands, split by two damping filters in a row. These are the
 * gains, `sec` into the tail, of the noise itself and of the noise after one and after both filters.
 */
export function tailGains(decaySec: number, sec: number): [number, number, number] {
  const fall = (share: number): number => 10 ** ((FLOOR_DB / 20) * (sec / (decaySec * share)));
  const [high, middle, low] = [0.5 * fall(0.25), 0.8 * fall(0.55), fall(1)];
  return [high, middle - high, low - middle];
}

/** The reverb's decay envelope at `hz`, `atSec` after a dry sound: 0 at most, `FLOOR_DB` at least. */
export function reverbEnvelopeDb(params: ParamsOf<'reverb'>, atSec: number, hz = 500): number {
  const sec = atSec - params.preDelayMs / 1000;
  if (sec < 0) {
    return FLOOR_DB;
  }
  const [direct, once, twice] = tailGains(params.decaySec, sec);
  const pole = inverse([1, hz / (DAMPING_POLE * params.dampingHz)]);
  const filter = times(pole, pole);
  const [re, im] = times(filter, [once + twice * filter[0], twice * filter[1]]);
  return toDb([direct + re, im]);
}
