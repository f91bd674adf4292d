// Test signals at the rig's rate. Scenes import this, so it uses no Node module.
import {type Rig, SAMPLE_RATE} from '../../../tools/engine/rig';

export {SAMPLE_RATE};

export const framesIn = (seconds: number) => Math.round(seconds * SAMPLE_RATE);

export function signal(seconds: number, sampleAt: (timeSec: number) => number) {
  return new Float32Array(framesIn(seconds)).map((_, i) => sampleAt(i / SAMPLE_RATE));
}

export function tone(hz: number, seconds: number, level = 0.25) {
  return signal(seconds, time => level * Math.sin(2 * Math.PI * hz * time));
}

export function impulse(seconds: number, atSec = 0, level = 0.5) {
  const samples = new Float32Array(framesIn(seconds));
  samples[framesIn(atSec)] = level;
  return samples;
}

/** Numbers from 0 up to 1, the same for the same seed. */
export function seededRandom(seed: number) {
  let count = Math.imul(seed, 0x632be5ab);
  return () => {
    count = (count + 0x9e3779b9) | 0;
    let bits = Math.imul(count ^ (count >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  };
}

/** White noise that peaks at `level`. */
export function noise(seconds: number, level = 0.25, seed = 1) {
  const random = seededRandom(seed);
  return signal(seconds, () => level * (2 * random() - 1));
}

export function bufferOf({context}: Rig, ...channels: Float32Array[]) {
  const buffer = context.createBuffer(channels.length, channels[0].length, SAMPLE_RATE);
  // Copied, because the phone's copyToChannel ignores a subarray's bounds.
  channels.forEach((samples, channel) => buffer.copyToChannel(samples.slice(), channel));
  return buffer;
}

/** A source that has started now and is kept by the rig, ready to connect. */
export function sourceOf(rig: Rig, ...channels: Float32Array[]) {
  const source = rig.keep(rig.context.createBufferSource());
  source.buffer = bufferOf(rig, ...channels);
  source.start(rig.context.currentTime);
  return source;
}
