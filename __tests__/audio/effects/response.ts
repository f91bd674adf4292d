import {between, rms, toDb} from '../support/measure';
import {framesIn, SAMPLE_RATE} from '../support/signals';

/** Its cycle of 10 ms is longer than the delays that it measures. */
export const PROBE_HZ = 100;
/** The phase lead of a two-pole low cut at 20 Hz. */
const LOW_CUT_LEAD = Math.atan2(Math.SQRT2 * 0.2, 1 - 0.2 ** 2);

function correlate(samples: Float32Array, hz: number, firstFrame = 0) {
  let [sine, cosine] = [0, 0];
  samples.forEach((sample, i) => {
    const angle = (2 * Math.PI * hz * (firstFrame + i)) / SAMPLE_RATE;
    sine += sample * Math.sin(angle);
    cosine += sample * Math.cos(angle);
  });
  return [sine, cosine];
}

/** The level at `hz` of an impulse response. */
export const responseDb = (samples: Float32Array, hz: number) =>
  toDb(Math.hypot(...correlate(samples, hz)));

/** How late the probe tone is at `sec`, from its phase, with the low cut at its lowest. */
export function delayMsAt(wet: Float32Array, sec: number) {
  const fromSec = sec - 0.5 / PROBE_HZ;
  const cycle = between(wet, fromSec).subarray(0, framesIn(1 / PROBE_HZ));
  const [sine, cosine] = correlate(cycle, PROBE_HZ, framesIn(fromSec));
  const lag = (LOW_CUT_LEAD - Math.atan2(cosine, sine)) / (2 * Math.PI);
  return ((lag - Math.floor(lag)) * 1000) / PROBE_HZ;
}

function biquad(samples: Float32Array, [b0, b1, b2]: number[], [a0, a1, a2]: number[]) {
  const out = new Float32Array(samples.length);
  let [x1, x2, y1, y2] = [0, 0, 0, 0];
  for (let i = 0; i < samples.length; i++) {
    const y = (b0 * samples[i] + b1 * x1 + b2 * x2 - a1 * y1 - a2 * y2) / a0;
    x2 = x1;
    x1 = samples[i];
    y2 = y1;
    out[i] = y1 = y;
  }
  return out;
}

/** The octave around `hz`, through a band-pass applied twice. */
export function octave(samples: Float32Array, hz: number) {
  const angle = (2 * Math.PI * hz) / SAMPLE_RATE;
  const alpha = Math.sin(angle) / (2 * Math.SQRT2);
  const pass = (input: Float32Array) =>
    biquad(input, [alpha, 0, -alpha], [1 + alpha, -2 * Math.cos(angle), 1 - alpha]);
  return pass(pass(samples));
}

/** K-weighted loudness as in ITU-R BS.1770, ungated. */
export function loudnessLufs(channels: Float32Array[]) {
  const levels = channels.map(samples => {
    const shelved = biquad(samples, [1.5351249, -2.6916962, 1.1983928], [1, -1.6906593, 0.7324808]);
    return rms(biquad(shelved, [1, -2, 1], [1, -1.9900475, 0.9900723]));
  });
  return toDb(Math.hypot(...levels)) - 0.691;
}

/** Twice the time in which the energy still to come falls from -5 to -35 dB. */
export function rt60Sec(response: Float32Array) {
  const left = Float64Array.from(response, sample => sample * sample);
  for (let i = left.length - 2; i >= 0; i--) {
    left[i] += left[i + 1];
  }
  const frameAt = (db: number) => left.findIndex(energy => energy < left[0] * 10 ** (db / 10));
  return (2 * (frameAt(-35) - frameAt(-5))) / SAMPLE_RATE;
}
