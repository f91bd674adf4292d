import {HOP} from './onsets';
import {inSlices, type Slices} from './slices';
import {spectrumOf} from './spectrum';

/** A way of listening for new sounds. */
export interface Ear {
  window: Float64Array;
  /** Hops from one window to the next. */
  step: number;
  /** A bin must top its peak so far, which fades by this much at each step. */
  fade: number;
  /** Hops from a sound's start to the middle of the window in which it rises most. */
  lag: number;
}

/** For each hop, how much the bins of the spectrum have grown, and what they add up to. */
export interface Rises {
  rises: Float32Array;
  levels: Float32Array;
}

const HOPS_PER_SLICE = 48;

/** Unlike `onsetsOf`, it weighs a sound by its size: quiet off-beats show a tempo, but mislead about its phase. */
export function* risesOf(mix: Float32Array, {window, step, fade, lag}: Ear): Slices<Rises> {
  const {sqrt} = Math;
  const spectrum = spectrumOf(window);
  const bins = window.length / 2;
  const peaks = new Float64Array(bins);
  const rises = new Float32Array(Math.floor(mix.length / HOP));
  const levels = new Float32Array(rises.length);
  // The first windows reach into the silence before the song.
  const opening = new Float32Array(2 * window.length);
  opening.set(mix.subarray(0, window.length), window.length);
  let before = 0;
  const windows = Math.floor((mix.length - bins) / (step * HOP));
  yield* inSlices(windows, HOPS_PER_SLICE / step, (from, to) => {
    for (let n = from; n < to; n++) {
      const start = n * step * HOP - bins;
      const power = start < 0 ? spectrum(opening, window.length + start) : spectrum(mix, start);
      if (!Number.isFinite(power[0])) {
        continue; // a broken sample
      }
      let rise = 0;
      let level = 0;
      for (let bin = 0; bin < bins; bin++) {
        const now = sqrt(power[bin]);
        const peak = peaks[bin];
        level += now;
        if (now > peak) {
          rise += now - peak;
        }
        peaks[bin] = now > fade * peak ? now : fade * peak;
      }
      for (let back = 0, hop = n * step - lag; back < step && hop >= 0; back++, hop--) {
        rises[hop] = rise + ((before - rise) * back) / step;
        levels[hop] = level;
      }
      before = rise;
    }
  });
  return {rises, levels};
}
