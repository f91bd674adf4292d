import {hopFrames, onsetsOf} from './onsets';
import {type Slices, within} from './slices';
import {excerptStarts, type Survey} from './survey';

/** How alike a song's onsets are to themselves some time later. */
export interface Pulse {
  /** The correlation at each lag, 1 at none. All zero if the song has no onsets. */
  likeness: Float64Array;
  lagsPerSec: number;
  /** How much sound it was taken from. */
  seconds: number;
}

const EXCERPTS = 4;
const EXCERPT_SEC = 15;
const MAX_LAG_SEC = 4.2;
const TREND_SEC = 0.25;
const LAGS_PER_SLICE = 32;

/** Slightly smoothed, with slow swells taken out. */
function detrended(onsets: Float64Array, reach: number): Float64Array {
  const totals = new Float64Array(onsets.length + 1);
  onsets.forEach((onset, n) => (totals[n + 1] = totals[n] + onset));
  return onsets.map((onset, n) => {
    const from = Math.max(0, n - reach);
    const to = Math.min(onsets.length, n + reach + 1);
    const smooth = (2 * onset + (onsets[n - 1] ?? 0) + (onsets[n + 1] ?? 0)) / 4;
    return smooth - (totals[to] - totals[from]) / (to - from);
  });
}

export function* pulseOf(survey: Survey): Slices<Pulse> {
  const lagsPerSec = survey.sampleRate / hopFrames(survey);
  const hops = Math.floor(
    Math.min(EXCERPT_SEC * lagsPerSec, survey.channels[0].length / hopFrames(survey)),
  );
  const starts = excerptStarts(survey, hops * hopFrames(survey), EXCERPTS);
  const sums = new Float64Array(Math.min(hops >> 1, Math.ceil(MAX_LAG_SEC * lagsPerSec)));
  for (let n = 0; n < starts.length; n++) {
    const done = (n + 1) / starts.length;
    const onsets = yield* within(n / starts.length, done, onsetsOf(survey, starts[n], hops));
    const curve = detrended(onsets, Math.round(TREND_SEC * lagsPerSec));
    for (let lag = 0; lag < sums.length; lag++) {
      if (lag % LAGS_PER_SLICE === 0) {
        yield done;
      }
      let sum = 0;
      for (let hop = lag; hop < hops; hop++) {
        sum += curve[hop] * curve[hop - lag];
      }
      sums[lag] += sum / (hops - lag);
    }
  }
  return {
    likeness: sums.map(sum => sum / (sums[0] || 1)),
    lagsPerSec,
    seconds: (starts.length * hops) / lagsPerSec,
  };
}
