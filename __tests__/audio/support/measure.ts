// Measurements on rendered audio. Levels are in decibels against full scale.
import {framesIn, SAMPLE_RATE} from './signals';

/** A second difference above this is a click, on a tone of 300 Hz or lower at level 0.25. */
export const CLICK_THRESHOLD = 0.005;

export const toDb = (level: number) => 20 * Math.log10(level);
export const fromDb = (db: number) => 10 ** (db / 20);
export const centsBetween = (hz: number, referenceHz: number) => 1200 * Math.log2(hz / referenceHz);

export function between(samples: Float32Array, fromSec: number, toSec?: number) {
  return samples.subarray(framesIn(fromSec), toSec === undefined ? undefined : framesIn(toSec));
}

export const peak = (samples: Float32Array) =>
  samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);

export const rms = (samples: Float32Array) =>
  Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);

/** RMS level: a full-scale sine reads -3 dB. */
export const levelDb = (samples: Float32Array) => toDb(rms(samples));

/** Peak level of the sine at `hz`, through a Hann window: a full-scale sine reads 0 dB. */
export function toneLevelDb(samples: Float32Array, hz: number) {
  let [real, imaginary] = [0, 0];
  samples.forEach((sample, i) => {
    const windowed = sample * (1 - Math.cos((2 * Math.PI * i) / samples.length));
    real += windowed * Math.cos((2 * Math.PI * hz * i) / SAMPLE_RATE);
    imaginary += windowed * Math.sin((2 * Math.PI * hz * i) / SAMPLE_RATE);
  });
  return toDb((2 * Math.hypot(real, imaginary)) / samples.length);
}

/** Mean frequency of a single tone, from its rising zero crossings. */
export function frequencyHz(samples: Float32Array) {
  const margin = peak(samples) / 4; // ripple around zero is not a cycle
  const crossings: number[] = [];
  let wasLow = false;
  samples.forEach((sample, i) => {
    if (wasLow && sample >= 0) {
      crossings.push(i - sample / (sample - samples[i - 1]));
      wasLow = false;
    }
    wasLow ||= sample < -margin;
  });
  return (SAMPLE_RATE * (crossings.length - 1)) / (crossings[crossings.length - 1] - crossings[0]);
}

/** The times of clicks, in seconds. A sample that is not a number counts as one. */
export function clickTimes(samples: Float32Array, threshold = CLICK_THRESHOLD) {
  const times: number[] = [];
  for (let i = 2; i < samples.length; i++) {
    if (!(Math.abs(samples[i] - 2 * samples[i - 1] + samples[i - 2]) <= threshold)) {
      times.push(i / SAMPLE_RATE);
    }
  }
  return times;
}

/** The level of what differs, against the level of `reference`; -Infinity if nothing does. */
export function differenceDb(samples: Float32Array, reference: Float32Array) {
  if (samples.length !== reference.length) {
    throw new Error(`Cannot compare ${samples.length} samples with ${reference.length}.`);
  }
  const difference = rms(samples.map((sample, i) => sample - reference[i]));
  return difference === 0 ? -Infinity : toDb(difference / rms(reference));
}
