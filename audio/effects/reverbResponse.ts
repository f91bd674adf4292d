import {DAMPING_POLE, FLOOR_DB, tailGains} from './wetCurves';

export interface Room {
  decaySec: number;
  dampingHz: number;
}

/** Small enough for an interpreter to write well within a frame of the screen. */
const PIECE_FRAMES = 16384;
/** The envelope moves in steps of this length, which noise hides. */
const STEP_FRAMES = 64;
const EARLY_SHARE = 0.25;
/** When each ear hears the walls, as parts of the room's size. No two spacings are alike. */
const REFLECTIONS = [
  [0, 0.131, 0.229, 0.373, 0.467, 0.631, 0.797, 0.953],
  [0.011, 0.097, 0.271, 0.331, 0.523, 0.673, 0.751, 1],
];
const SEEDS = [0x2f6e2b1, 0x5bd1e995];

/** Frame and gain of each early reflection, alternating in sign so that they add no boom. */
function reflections(side: number, sizeFrames: number): Map<number, number> {
  const gains = REFLECTIONS[side].map((part, i) => (-1) ** i * (1 - 0.6 * part));
  const scale = Math.sqrt(EARLY_SHARE) / Math.hypot(...gains);
  const frames = REFLECTIONS[side].map(part => Math.round(part * sizeFrames));
  return new Map(frames.map((frame, i) => [frame, gains[i] * scale]));
}

/**
 * Writes one side of a room's impulse response, pausing after each piece: early reflections, then
 * a tail that swells behind them and loses its highs first. Its gain below the damping is 1.
 */
export function* writeResponse(
  samples: Float32Array,
  side: number,
  {decaySec, dampingHz}: Room,
  sampleRate: number,
): Generator<void> {
  const sizeFrames = (0.015 + 0.02 * decaySec) * sampleRate;
  const early = reflections(side, sizeFrames);
  const swell = 3 / sizeFrames;
  const fall = (-FLOOR_DB / 10) * (Math.LN10 / (decaySec * sampleRate));
  const tailEnergy = 1 / fall - 2 / (fall + swell) + 1 / (fall + 2 * swell);
  // Uniform noise over the 32-bit integers has a variance of a third of their limit squared.
  const tailScale = Math.sqrt((3 * (1 - EARLY_SHARE)) / tailEnergy) / 2 ** 31;
  const pole = 1 - Math.exp((-2 * Math.PI * DAMPING_POLE * dampingHz) / sampleRate);
  early.forEach((gain, frame) => (samples[frame] = gain));

  let seed = SEEDS[side];
  let [last, halfway, once, nearly, twice] = [0, 0, 0, 0, 0];
  for (let start = 0; start < samples.length; start += STEP_FRAMES) {
    const [directGain, onceGain, twiceGain] = tailGains(decaySec, start / sampleRate);
    const noiseGain = tailScale * (1 - Math.exp(-swell * start));
    const end = Math.min(samples.length, start + STEP_FRAMES);
    for (let i = start; i < end; i++) {
      seed ^= seed << 13;
      seed ^= seed >>> 17;
      seed ^= seed << 5;
      const next = samples[i] + seed * noiseGain;
      const direct = (next + last) / 2; // nothing at half the sample rate, where the engines differ
      last = next;
      halfway += pole * (direct - halfway);
      once += pole * (halfway - once);
      nearly += pole * (once - nearly);
      twice += pole * (nearly - twice);
      samples[i] = directGain * direct + onceGain * once + twiceGain * twice;
    }
    if (end % PIECE_FRAMES === 0) {
      yield;
    }
  }
}
