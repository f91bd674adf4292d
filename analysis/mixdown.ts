import type {Survey} from './survey';

/**
 * Fills `out` with the song in mono from frame `from`, at one value for every `3 * stride` frames.
 * It reads only every `stride`th frame, and smooths those with the taps 1 2 3 2 1.
 */
export function mixDown(survey: Survey, from: number, stride: number, out: Float32Array): void {
  out.fill(0);
  survey.channels.forEach((samples, channel) => {
    const sign = survey.signs[channel];
    const count = Math.min(out.length, Math.floor((samples.length - from) / (3 * stride)));
    const [target, step] = [out, stride]; // an interpreter reads its own locals faster
    let at = from;
    let carried = 0;
    for (let n = 0; n < count; n++) {
      const first = samples[at];
      const second = samples[(at += step)];
      const third = samples[(at += step)];
      at += step;
      target[n] += sign * (carried + 3 * first + 2 * second + third);
      carried = second + 2 * third;
    }
  });
}
