import {mixDown} from './mixdown';
import type {Slices} from './slices';
import {spectrumOf} from './spectrum';
import type {Survey} from './survey';

export const O = {size: 64, hop: 48, read: 15000, gain: 1, lag: 1, grow: 1.3, rel: 0.01};
const HOPS_PER_SLICE = 48;

function strideOf({sampleRate}: Survey): number {
  return Math.max(1, Math.round(sampleRate / O.read));
}

export function hopFrames(survey: Survey): number {
  return 3 * strideOf(survey) * O.hop;
}

export function* onsetsOf(survey: Survey, from: number, hops: number): Slices<Float64Array> {
  const stride = strideOf(survey);
  const spectrum = spectrumOf(O.size);
  const edges = [0];
  while (edges[edges.length - 1] < O.size / 2)
    edges.push(
      Math.min(
        O.size / 2,
        Math.max(edges[edges.length - 1] + 1, Math.round(edges[edges.length - 1] * O.grow)),
      ),
    );
  const bands = edges.length - 1;
  const energy = new Float64Array(hops * bands);
  const mono = new Float32Array(HOPS_PER_SLICE * O.hop + O.size);
  const mean = new Float64Array(bands);
  for (let hop = 0; hop < hops; hop++) {
    if (hop % HOPS_PER_SLICE === 0) {
      yield hop / hops;
      mixDown(survey, from + hop * hopFrames(survey), stride, mono);
    }
    const power = spectrum(mono, (hop % HOPS_PER_SLICE) * O.hop);
    for (let band = 0, bin = 0; band < bands; band++) {
      let sum = 0;
      for (; bin < edges[band + 1]; bin++) sum += power[bin];
      energy[hop * bands + band] = sum;
      mean[band] += sum / hops;
    }
  }
  const all = mean.reduce((a, b) => a + b) / bands;
  const onsets = new Float64Array(hops);
  for (let band = 0; band < bands; band++) {
    const floor = O.gain * mean[band] + O.rel * all + 1e-20;
    for (let hop = O.lag; hop < hops; hop++) {
      const rise =
        (energy[hop * bands + band] + floor) / (energy[(hop - O.lag) * bands + band] + floor);
      if (rise > 1) onsets[hop] += Math.log(rise);
    }
  }
  return onsets;
}
