import {framesPerValue, mixDown} from './mixdown';
import type {Slices} from './slices';
import {spectrumOf} from './spectrum';
import type {Survey} from './survey';

// In values of the mix: a window of about 12 ms every 9 ms.
const WINDOW = 64;
export const HOP = 48;
// Neighbours overlap at constant power, so that a click counts the same wherever it falls.
export const TAPER = new Float64Array(WINDOW).map((_, n) => {
  const fromEdge = Math.min(n + 0.5, WINDOW - n - 0.5);
  return Math.sin((Math.PI / 2) * Math.min(1, fromEdge / (WINDOW - HOP)));
});
const BANDS = WINDOW / 2;
const HOPS_PER_SLICE = 32;
// A band counts only as it nears this share of the mean band, taken over some two seconds.
const FLOOR = 0.1;
const MEAN_HOPS = 256;
// A band must top its fading peak, or the ripple of a low note would pass for onsets.
const FADE = 0.7;

export function framesPerHop(sampleRate: number): number {
  return HOP * framesPerValue(sampleRate);
}

/** For each hop from frame `from` on, how much the bands' log power rises. */
export function* onsetsOf(survey: Survey, from: number, hops: number): Slices<Float64Array> {
  const spectrum = spectrumOf(TAPER);
  const mono = new Float32Array(HOPS_PER_SLICE * HOP + WINDOW);
  const peaks = new Float64Array(BANDS);
  const onsets = new Float64Array(hops);
  let mean = 0;
  for (let hop = 0; hop < hops; hop++) {
    if (hop % HOPS_PER_SLICE === 0) {
      yield hop / hops;
      mixDown(survey, from + hop * framesPerHop(survey.sampleRate), mono);
    }
    const power = spectrum(mono, (hop % HOPS_PER_SLICE) * HOP);
    let total = 0;
    for (let band = 0; band < BANDS; band++) {
      total += power[band];
    }
    // `|| 0` here and below keeps a broken sample from spoiling all that follows it.
    mean += (total / BANDS - mean) / Math.min(hop + 1, MEAN_HOPS) || 0;
    const floor = FLOOR * mean;
    let growth = 1;
    for (let band = 0; band < BANDS; band++) {
      const now = power[band];
      const peak = peaks[band];
      if (now > peak) {
        growth *= (now + floor) / (peak + floor);
      }
      peaks[band] = now > FADE * peak ? now : FADE * peak;
    }
    // The first hop has nothing to rise from.
    onsets[hop] = (hop && Math.log(growth)) || 0;
  }
  return onsets;
}
