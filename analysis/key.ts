import {type Key, type Mode, MODES, pitchClass} from '../theory/scales';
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

export const KEY_WEIGHTS: KeyWeights = {overtones: 0.8, bass: 0.1, minor: 0.04};

// How much each note sounds, from the tonic up: the scale, more of its triad, and most of its tonic.
// Minor's sixth and seventh are often raised.
const NOTES: Record<Mode, number[]> = {
  major: [2.5, 0, 1, 0, 1.7, 1, 0, 1.7, 0, 1, 0, 1],
  minor: [2.5, 0, 1, 1.7, 0, 1, 0, 1.7, 0.6, 0.2, 1, 0.4],
};
// The first six harmonics, in semitones above a note's pitch class.
const HARMONICS = [0, 0, 7, 0, 4, 7];
// A key that fits this much better than another is e times as likely.
const FIT_SCALE = 0.08;
// Having no key is as likely as a key that fits this well.
const KEYLESS_FIT = 0.6;
// Each sign of tonality counts for nothing up to the first of these, and in full from the second.
const TONELESS = 0.1;
const TONAL = 0.3;
// With less tonality than this, the tuning may be that of a drum.
const TUNED = 0.4;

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

/** The chroma to expect of a key on C. */
function profileOf(mode: Mode, overtones: number): number[] {
  const profile = new Array<number>(12).fill(0);
  NOTES[mode].forEach((weight, note) =>
    HARMONICS.forEach((semitones, harmonic) => {
      profile[pitchClass(note + semitones)] += weight * overtones ** harmonic;
    }),
  );
  return standardised(profile);
}

/** From 0 to 1. Noise keeps to no tuning, drums hold little pitch, and one note makes no chord. */
function tonalityOf({all, inTune, pitched}: Chroma): number {
  const [first, , third] = [...all].sort((a, b) => b - a);
  const weakest = Math.min(inTune, pitched, third / first);
  return Math.max(0, Math.min(1, (weakest - TONELESS) / (TONAL - TONELESS)));
}

function isRelative(key: Key, other: Key): boolean {
  const apart = pitchClass(other.keyRoot - key.keyRoot);
  return key.mode !== other.mode && apart === (key.mode === 'major' ? 9 : 3);
}

/** The same key, its parallel or its relative. */
function isKin(key: Key, other: Key): boolean {
  return key.keyRoot === other.keyRoot || isRelative(key, other);
}

/**
 * `key`, then the three that have six or seven of its notes and the likeliest of the rest.
 * Those three are the usual right answers to a wrong key, even when they fit the sound poorly.
 */
function guessesAround(key: Key, candidates: Key[]): Key[] {
  const isAway = (other: Key, ...semitones: number[]): boolean =>
    other.mode === key.mode && semitones.includes(pitchClass(other.keyRoot - key.keyRoot));
  const isNear = (other: Key): boolean => isAway(other, 5, 7) || isRelative(key, other);
  const outsider = candidates.find(other => !isAway(other, 0) && !isNear(other));
  return [key, ...candidates.filter(other => other === outsider || isNear(other))].map(
    ({keyRoot, mode}) => ({keyRoot, mode}),
  );
}

/** All 24 keys, likeliest first, each with its odds against there being no key. */
function ranked(chroma: Chroma, weights: KeyWeights): (Key & {odds: number})[] {
  const [all, bass] = [chroma.all, chroma.bass].map(standardised);
  return MODES.flatMap(mode => {
    const profile = profileOf(mode, weights.overtones);
    return all.map((_, keyRoot) => {
      const fit =
        sum(profile.map((expected, note) => expected * all[pitchClass(keyRoot + note)])) +
        weights.bass * bass[keyRoot] +
        (mode === 'minor' ? weights.minor : 0);
      return {keyRoot, mode, odds: Math.exp((fit - KEYLESS_FIT) / FIT_SCALE)};
    });
  }).sort((a, b) => b.odds - a.odds);
}

/** No key if no pitch sounds. `known` is taken if the best guess is of its kin, and with all their odds. */
export function keyOfChroma(
  chroma: Chroma,
  known?: Key,
  weights = KEY_WEIGHTS,
): Pick<Analysis, 'key' | 'keyGuesses' | 'cents'> {
  if (sum(chroma.all) === 0) {
    return {key: null, keyGuesses: [], cents: null};
  }
  const candidates = ranked(chroma, weights);
  const [best] = candidates;
  const settled = known && isKin(known, best);
  const {keyRoot, mode} = settled ? known : best;
  const odds = settled
    ? sum(candidates.filter(each => isKin(known, each)).map(each => each.odds))
    : best.odds;
  const share = odds / (1 + sum(candidates.map(each => each.odds)));
  const tonality = tonalityOf(chroma);
  return {
    key: {keyRoot, mode, confidence: share * tonality},
    keyGuesses: tonality > 0 ? guessesAround({keyRoot, mode}, candidates) : [],
    cents: tonality > TUNED ? chroma.cents : null,
  };
}
