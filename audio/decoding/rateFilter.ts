/** A windowed sinc that converts between two sample rates, with no delay. */
export interface RateFilter {
  /** `phases + 1` kernels, for evenly spaced places from one input frame to the next. */
  kernels: Float32Array;
  phases: number;
  /** A multiple of 8. Tap `taps / 2 - 1` lies on the first of the two frames. */
  taps: number;
}

const STOP_BAND_DB = 85;
/** The level holds up to this share of the lower rate, or up to `MAX_PASS_HZ`. */
const PASS_SHARE = 0.477;
const MAX_PASS_HZ = 19_000;
/** Usual rates need under 700. Odd ones take the nearest, which is within -70 dB. */
const MAX_PHASES = 4096;

const greatestDivisor = (a: number, b: number): number => (b ? greatestDivisor(b, a % b) : a);

export function rateFilter(fromRate: number, toRate: number): RateFilter {
  if (fromRate === toRate) {
    return {kernels: Float32Array.of(0, 0, 0, 1, 0, 0, 0, 0), phases: 0, taps: 8};
  }
  const lowerRate = Math.min(fromRate, toRate);
  const transition = (lowerRate - 2 * Math.min(PASS_SHARE * lowerRate, MAX_PASS_HZ)) / fromRate;
  // Kaiser's formulas. An exponential stands in for his window, since Hermes has to work it out.
  const taps = 8 * Math.ceil((STOP_BAND_DB - 8) / (14.36 * transition) / 8);
  const beta = 0.1102 * (STOP_BAND_DB - 8.7);
  const band = lowerRate / fromRate;
  const phases = Math.min(MAX_PHASES, toRate / greatestDivisor(fromRate, toRate));
  const kernels = new Float32Array((phases + 1) * taps).map((_, n) => {
    const distance = (n % taps) - taps / 2 + 1 - Math.floor(n / taps) / phases;
    const window = Math.exp(beta * (Math.sqrt(1 - ((2 * distance) / taps) ** 2) - 1));
    return distance ? (window * Math.sin(Math.PI * band * distance)) / (Math.PI * distance) : band;
  });
  return {kernels, phases, taps};
}
