import {type RateFilter, rateFilter} from './rateFilter';

/** The screen gets a turn after this many frames. */
const TURN_FRAMES = 1 << 16;

/** Two sums run side by side, which is faster than one. */
function convolve(
  input: Float32Array,
  at: number,
  {kernels, taps}: RateFilter,
  phase: number,
): number {
  let a = 0;
  let b = 0;
  for (let i = at, k = phase * taps; i < at + taps; i += 4, k += 4) {
    a += input[i] * kernels[k] + input[i + 1] * kernels[k + 1];
    b += input[i + 2] * kernels[k + 2] + input[i + 3] * kernels[k + 3];
  }
  return a + b;
}

/** Timers are slowed in a hidden tab, and reading a blob is not. */
const nextTurn = (): Promise<unknown> => new Blob(['.']).text();

/** Fills `output`, with no delay. */
export async function resample(
  input: Float32Array,
  fromRate: number,
  output: Float32Array,
  toRate: number,
): Promise<void> {
  const filter = rateFilter(fromRate, toRate);
  const {taps, phases} = filter;
  const padded = new Float32Array(input.length + taps);
  padded.set(input, taps / 2 - 1);
  const fill = (from: number, to: number): void => {
    for (let i = from; i < to; i++) {
      const place = (i * fromRate) / toRate;
      const at = Math.floor(place);
      output[i] = convolve(padded, at, filter, Math.round((place - at) * phases));
    }
  };
  for (let from = 0; from < output.length; from += TURN_FRAMES) {
    fill(from, Math.min(output.length, from + TURN_FRAMES));
    await nextTurn();
  }
}
