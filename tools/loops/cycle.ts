export const SAMPLE_RATE = 48000;

/** One pass of a sound that repeats for ever, as interleaved stereo samples. */
export type Cycle = Float32Array;

export function samplesIn(seconds: number): number {
  return 2 * Math.round(seconds * SAMPLE_RATE);
}

export function samplesOf(bytes: Buffer): Float32Array {
  return new Float32Array(new Uint8Array(bytes).buffer);
}

/** The `seconds` from `fromSec` on, with whatever lies outside them wrapped round. */
export function wrapped(samples: Float32Array, seconds: number, fromSec: number): Cycle {
  const cycle = new Float32Array(samplesIn(seconds));
  const shift = cycle.length - samplesIn(fromSec);
  for (let index = 0; index < samples.length; index++) {
    cycle[(index + shift) % cycle.length] += samples[index];
  }
  return cycle;
}

/** The cycle with `seconds` of its ending before it and of its beginning after it. */
export function padded(cycle: Cycle, seconds: number): Float32Array {
  const pad = samplesIn(seconds);
  const samples = new Float32Array(cycle.length + 2 * pad);
  samples.set(cycle.subarray(cycle.length - pad));
  samples.set(cycle, pad);
  samples.set(cycle.subarray(0, pad), pad + cycle.length);
  return samples;
}

export function added(a: Cycle, b: Cycle): Cycle {
  return a.map((sample, index) => sample + b[index]);
}

export function amplified(cycle: Cycle, db: number): Cycle {
  const gain = 10 ** (db / 20);
  return cycle.map(sample => sample * gain);
}

export function powerDb(cycle: Cycle): number {
  return 10 * Math.log10(cycle.reduce((sum, sample) => sum + sample * sample, 0) / cycle.length);
}
