import {pitchClass} from '../theory/scales';
import {framesPerValue, mixDown} from './mixdown';
import type {Slices} from './slices';
import {hann, spectrumOf} from './spectrum';
import {excerptStarts, type Survey} from './survey';

/** How much each pitch class sounds, from C up, in the song's own tuning. */
export interface Chroma {
  all: number[];
  bass: number[];
  /** How far the grid of semitones lies above A440's, from -50 to 50. Null in a very short clip. */
  cents: number | null;
  /** From 0 to 1: how closely the spectral peaks keep to one grid of semitones. */
  inTune: number;
  /** How much stands in peaks on that grid, in the mean window. It does not depend on volume. */
  pitched: number;
}

// Windows of about 0.4 s, which part the semitones of a bass's lowest octave.
const WINDOW = 2048;
const WINDOWS = 160;
// In fewer, noise can seem to keep to a tuning.
const FEWEST_WINDOWS = 8;
const LOWEST_HZ = 40;
const BASS_HZ = 200;
const HIGHEST_HZ = 2000;
// A peak is this many times the mean of the bins within reach of it.
const PROMINENCE = 2;
const REACH = 10;
// Pitches are gathered in steps of ten cents until the tuning is known.
const STEPS = 10;
const OCTAVE = 12 * STEPS;
const LOW_C_HZ = 16.3516;

/** Tells of each peak's frequency, and its share of the whole spectrum. */
function findPeaks(
  power: Float64Array,
  binHz: number,
  found: (hz: number, share: number) => void,
): void {
  const first = Math.max(REACH + 1, Math.round(LOWEST_HZ / binHz));
  const last = Math.min(power.length - REACH - 1, Math.round(HIGHEST_HZ / binHz));
  const {sqrt} = Math;
  const totals = new Float64Array(last + REACH + 1);
  for (let bin = 1, total = 0; bin < totals.length; bin++) {
    totals[bin] = total += sqrt(power[bin]);
  }
  for (let bin = first; bin <= last; bin++) {
    if (power[bin] > power[bin - 1] && power[bin] >= power[bin + 1]) {
      const top = sqrt(power[bin]);
      if (top * (2 * REACH + 1) > PROMINENCE * (totals[bin + REACH] - totals[bin - REACH - 1])) {
        const below = sqrt(power[bin - 1]);
        const above = sqrt(power[bin + 1]);
        // Exact for a steady tone under a Hann window.
        const offset = (2 * (above - below)) / (below + 2 * top + above);
        found((bin + offset) * binHz, top / totals[last]);
      }
    }
  }
}

/** Counts each step towards its pitch class, by its nearness to a grid `tuning` semitones above A440's. */
function folded(steps: Float64Array, tuning: number): number[] {
  const chroma = new Array<number>(12).fill(0);
  steps.forEach((weight, step) => {
    const pitch = step / STEPS - tuning;
    chroma[pitchClass(Math.round(pitch))] += weight * Math.cos(Math.PI * pitch) ** 2;
  });
  return chroma;
}

export function* chromaOf(survey: Survey): Slices<Chroma> {
  const windowFrames = WINDOW * framesPerValue(survey.sampleRate);
  const starts = excerptStarts(survey, windowFrames, WINDOWS);
  const spectrum = spectrumOf(hann(WINDOW));
  const mono = new Float32Array(WINDOW);
  const all = new Float64Array(OCTAVE);
  const bass = new Float64Array(OCTAVE);
  // Each peak pulls towards its place on a circle that is one semitone round.
  let [x, y, total] = [0, 0, 0];
  const count = (hz: number, share: number): void => {
    const pitch = 12 * Math.log2(hz / LOW_C_HZ);
    const step = Math.round(STEPS * pitch) % OCTAVE;
    const weight = Math.sqrt(share) || 0;
    // The bass has a count of its own, and would otherwise drown the chords.
    const inAll = hz < BASS_HZ ? (weight * hz) / BASS_HZ : weight;
    all[step] += inAll;
    bass[step] += hz < BASS_HZ ? weight : 0;
    x += inAll * Math.cos(2 * Math.PI * pitch) || 0;
    y += inAll * Math.sin(2 * Math.PI * pitch) || 0;
    total += inAll;
  };
  for (let n = 0; n < starts.length; n++) {
    yield n / starts.length;
    mixDown(survey, starts[n], mono);
    findPeaks(spectrum(mono, 0), survey.sampleRate / windowFrames, count);
  }
  const tuning = Math.atan2(y, x) / (2 * Math.PI);
  return {
    all: folded(all, tuning),
    bass: folded(bass, tuning),
    cents: starts.length < FEWEST_WINDOWS ? null : 100 * tuning,
    inTune: Math.hypot(x, y) / total || 0,
    pitched: Math.hypot(x, y) / starts.length || 0,
  };
}
