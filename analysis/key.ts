import {FORMULAS, type Key, type Mode, MODES, pitchClass, TRIADS} from '../theory/scales';
import type {Chroma} from './chroma';
import type {Analysis} from './result';

/** The numbers that were tuned on labelled music. The accuracy benchmark cross-validates them. */
export interface KeyWeights {
  /** Each overtone's strength, as a share of the one below. */
  overtones: number;
  /** The worth of a tonic that stands out in the bass. */
  bass: number;
  /** A head start for minor, whose scale suits the riffs and blues that have no clear third. */
  minor: number;
}

export const KEY_WEIGHTS: KeyWeights = {overtones: 0.7, bass: 0.1, minor: 0.05};

// The first six harmonics, in semitones above a note's pitch class.
const HARMONICS = [0, 0, 7, 0, 4, 7];
// A key that fits this much better than another is e times as likely.
const FIT_SCALE = 0.06;

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** With no mean and unit length, so that the dot product of two is their correlation. */
function standardised(values: number[]): number[] {
  const mean = sum(values) / values.length;
  const centred = values.map(value => value - mean);
  const length = Math.hypot(...centred) || 1;
  return centred.map(value => value / length);
}

/** The chroma to expect of a key on C: its scale, more of its triad, and their overtones. */
function profileOf(mode: Mode, overtones: number): number[] {
  const [tonic, third, fifth] = TRIADS[mode];
  const extra = {[tonic]: 2, [third]: 0.5, [fifth]: 1};
  const profile = new Array<number>(12).fill(0);
  for (const note of FORMULAS[mode].semitones) {
    HARMONICS.forEach((semitones, harmonic) => {
      profile[pitchClass(note + semitones)] += (1 + (extra[note] ?? 0)) * overtones ** harmonic;
    });
  }
  return standardised(profile);
}

/** The same key, its parallel or its relative. */
function isKin(key: Key, other: Key): boolean {
  const apart = pitchClass(other.keyRoot - key.keyRoot);
  return apart === 0 || (key.mode !== other.mode && apart === (key.mode === 'major' ? 9 : 3));
}

export function keyOfChroma(chroma: Chroma, known?: Key, weights = KEY_WEIGHTS): Analysis['key'] {
  if (sum(chroma.all) === 0) {
    return null;
  }
  const [all, bass] = [chroma.all, chroma.bass].map(standardised);
  const candidates = MODES.flatMap(mode => {
    const profile = profileOf(mode, weights.overtones);
    return all.map((_, keyRoot) => {
      const fit =
        sum(profile.map((expected, note) => expected * all[pitchClass(keyRoot + note)])) +
        weights.bass * bass[keyRoot] +
        (mode === 'minor' ? weights.minor : 0);
      return {keyRoot, mode, odds: Math.exp(fit / FIT_SCALE)};
    });
  }).sort((a, b) => b.odds - a.odds);
  const settled = known && isKin(known, candidates[0]);
  const {keyRoot, mode} = settled ? known : candidates[0];
  const backing = settled ? candidates.filter(each => isKin(known, each)) : [candidates[0]];
  const share = sum(backing.map(each => each.odds)) / sum(candidates.map(each => each.odds));
  return {keyRoot, mode, confidence: share * Math.min(1, chroma.inTune / 0.3)};
}
