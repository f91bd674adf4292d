import FFT from 'fft.js';
import {framesPerHop, onsetsOf} from './onsets';
import {type Slices, within} from './slices';
import {excerptStarts, type Survey} from './survey';

/** How alike a song's onsets are to themselves some time later. */
export interface Repetition {
  /** The correlation at each lag, from 1 at none. */
  likeness: Float64Array;
  lagsPerSec: number;
  /** How many hops it was taken from. */
  hops: number;
  /** The onsets' standard deviation, which does not depend on the song's volume. */
  contrast: number;
}

// About 14 s each. With the longest lag, four of the slowest beats, one just fills a transform.
const EXCERPTS = 4;
const EXCERPT_HOPS = 1536;
const LAGS = 512;
const SIZE = EXCERPT_HOPS + LAGS;
const TREND_HOPS = 28;

/** Slightly smoothed, with slow swells taken out, and padded to a transform's size. */
function detrended(onsets: Float64Array): Float64Array {
  const totals = new Float64Array(onsets.length + 1);
  const curve = new Float64Array(SIZE);
  for (let n = 0; n < onsets.length; n++) {
    totals[n + 1] = totals[n] + onsets[n];
  }
  for (let n = 1; n < onsets.length - 1; n++) {
    const from = Math.max(0, n - TREND_HOPS);
    const to = Math.min(onsets.length, n + TREND_HOPS + 1);
    const trend = (totals[to] - totals[from]) / (to - from);
    curve[n] = (onsets[n - 1] + 2 * onsets[n] + onsets[n + 1]) / 4 - trend;
  }
  return curve;
}

/** Autocorrelates the onsets of a few excerpts, by way of their summed power spectrum. */
export function* repetitionOf(survey: Survey): Slices<Repetition> {
  const hopFrames = framesPerHop(survey.sampleRate);
  const hops = Math.min(EXCERPT_HOPS, Math.ceil(survey.channels[0].length / hopFrames));
  const starts = excerptStarts(survey, hops * hopFrames, EXCERPTS);
  const fft = new FFT(SIZE);
  const complex = new Float64Array(2 * SIZE);
  const power = new Float64Array(SIZE);
  for (let n = 0; n < starts.length; n++) {
    const done = (n + 1) / starts.length;
    const onsets = yield* within(n / starts.length, done, onsetsOf(survey, starts[n], hops));
    const curve = detrended(onsets);
    yield done;
    fft.realTransform(complex, curve);
    for (let bin = 1; bin < SIZE / 2; bin++) {
      power[SIZE - bin] = power[bin] += complex[2 * bin] ** 2 + complex[2 * bin + 1] ** 2;
    }
  }
  yield 1;
  // The power is real and even, so transforming it forward is as good as back.
  fft.realTransform(complex, power);
  const meanProduct = (lag: number): number =>
    complex[2 * lag] / (SIZE * starts.length * (hops - lag));
  const variance = meanProduct(0);
  return {
    likeness: new Float64Array(Math.min(LAGS, Math.floor(hops / 2))).map(
      (_, lag) => meanProduct(lag) / variance || 0,
    ),
    lagsPerSec: survey.sampleRate / hopFrames,
    hops: starts.length * hops,
    contrast: Math.sqrt(variance),
  };
}
