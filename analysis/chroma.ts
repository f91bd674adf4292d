import {pitchClass} from '../theory/scales';
import {mixDown} from './mixdown';
import type {Slices} from './slices';
import {spectrumOf} from './spectrum';
import {excerptStarts, type Survey} from './survey';

/** How much each pitch class sounds, from C up, in the song's own tuning. */
export interface Chroma {
  all: number[];
  bass: number[];
  /** From 0 to 1: how closely the spectral peaks keep to one grid of semitones. */
  inTune: number;
  /** From 0 to 1: the share of the spectrum that stands in peaks. */
  peaky: number;
}

export const P = {
  frames: 160,
  ratio: 2,
  reach: 10,
  low: 40,
  high: 2000,
  bassTop: 200,
  pow: 0.5,
  norm: 1,
};
const SIZE = 2048;
const READ_RATE = 15000;
const STEPS = 10;

export function* chromaOf(survey: Survey): Slices<Chroma> {
  const stride = Math.max(1, Math.round(survey.sampleRate / READ_RATE));
  const binHz = survey.sampleRate / (3 * stride) / SIZE;
  const spectrum = spectrumOf(SIZE);
  const mono = new Float32Array(SIZE);
  const all = new Float64Array(12 * STEPS);
  const bass = new Float64Array(12 * STEPS);
  const first = Math.max(P.reach + 1, Math.round(P.low / binHz));
  const last = Math.min(SIZE / 2 - P.reach - 2, Math.round(P.high / binHz));
  const size = new Float64Array(SIZE / 2);
  const starts = excerptStarts(survey, 3 * stride * SIZE, P.frames);
  let peaky = 0;
  for (let frame = 0; frame < starts.length; frame++) {
    yield frame / starts.length;
    mixDown(survey, starts[frame], stride, mono);
    const power = spectrum(mono, 0);
    let total = 0;
    for (let bin = 0; bin <= last + P.reach + 1; bin++) {
      size[bin] = Math.sqrt(power[bin]);
      total += size[bin];
    }
    if (!(total > 0)) continue;
    let around = 0;
    for (let bin = first - P.reach; bin <= first + P.reach; bin++) around += size[bin];
    for (let bin = first; bin <= last; bin++) {
      const top = size[bin];
      if (
        top * (2 * P.reach + 1) > P.ratio * around &&
        top > size[bin - 1] &&
        top >= size[bin + 1]
      ) {
        const below = size[bin - 1],
          above = size[bin + 1];
        const hz = (bin + (2 * (above - below)) / (below + 2 * top + above)) * binHz;
        const step = Math.round(12 * STEPS * Math.log2(hz / 440) + 129 * STEPS) % (12 * STEPS);
        const weight = (top / total ** P.norm) ** P.pow;
        all[step] += weight;
        if (hz < P.bassTop) bass[step] += weight;
        peaky += top / total / starts.length;
      }
      around += size[bin + P.reach + 1] - size[bin - P.reach];
    }
  }
  let [x, y, sum] = [0, 0, 0];
  all.forEach((weight, step) => {
    x += weight * Math.cos((2 * Math.PI * step) / STEPS);
    y += weight * Math.sin((2 * Math.PI * step) / STEPS);
    sum += weight;
  });
  const tuning = Math.atan2(y, x) / (2 * Math.PI);
  const fold = (fine: Float64Array): number[] => {
    const chroma = new Array<number>(12).fill(0);
    fine.forEach((weight, step) => {
      const pitch = step / STEPS - tuning;
      chroma[pitchClass(Math.round(pitch))] += weight * Math.cos(Math.PI * pitch) ** 2;
    });
    return chroma;
  };
  return {all: fold(all), bass: fold(bass), inTune: Math.hypot(x, y) / (sum || 1), peaky};
}
