import type {Survey} from './survey';

// Samples are read at about this rate. What skipping the others folds down lies above 12 kHz,
// where music has no notes. A third of it, about 5 kHz, holds all that is analysed.
const READ_RATE = 15000;

/** How many of the song's frames make one value of the mix. */
export function framesPerValue(sampleRate: number): number {
  return 3 * Math.max(1, Math.round(sampleRate / READ_RATE));
}

function addSmoothed(out: Float32Array, samples: Float32Array, sign: number, frames: number): void {
  const count = Math.min(out.length, Math.floor(samples.length / frames));
  const stride = frames / 3;
  // The taps are 1 2 3 2 1: the first two are carried over from the value before.
  for (let n = 0, at = 0, carried = 0; n < count; n++, at += stride) {
    const first = samples[at];
    const second = samples[(at += stride)];
    const third = samples[(at += stride)];
    out[n] += sign * (carried + 3 * first + 2 * second + third);
    carried = second + 2 * third;
  }
}

/** Slower, but it cannot miss a click. */
function addSummed(out: Float32Array, samples: Float32Array, sign: number, frames: number): void {
  const count = Math.min(out.length, Math.floor(samples.length / frames));
  for (let n = 0, at = 0; n < count; n++) {
    let sum = 0;
    for (const end = at + frames; at < end; at++) {
      sum += samples[at];
    }
    out[n] += sign * sum;
  }
}

/** Fills `out` with the song from frame `from`, in mono at about 5 kHz. Past the end is silence. */
export function mixDown(survey: Survey, from: number, out: Float32Array): void {
  const add = survey.sparse ? addSummed : addSmoothed;
  out.fill(0);
  survey.channels.forEach((samples, channel) =>
    add(out, samples.subarray(from), survey.signs[channel], framesPerValue(survey.sampleRate)),
  );
}
