import type {Repetition} from './repetition';
import type {Analysis} from './result';

/** The numbers that were tuned on labelled music. The accuracy benchmark cross-validates them. */
export interface TempoWeights {
  /** How far from 120 BPM the preference for it reaches, in octaves. */
  spread: number;
  /** The worth of a beat that divides into two or three. */
  division: number;
  /** The tempo doubles when half beats correlate this share as well as whole ones. */
  doubling: number;
}

export const TEMPO_WEIGHTS: TempoWeights = {spread: 1.2, division: 0.1, doubling: 0.95};

// A little past 60 and 200, so that both ends are found from either side.
const SLOWEST = 59.5;
const FASTEST = 201.5;
const PREFERRED = 120;
const SEARCH_STEP = 1.003;
// In standard errors of a correlation. Noise, tried at every tempo, stays under it.
const SIGNIFICANT = 4;
// Held notes stay under this.
const LEAST_CONTRAST = 0.3;
// A beat this uneven has nothing on every other count, so it is half of a slower one.
const EMPTY = 0.02;
const PEAK_LAGS = [-2, -1, 0, 1, 2];
const SAME_TEMPO = 0.02;
// The beat tracker finds the same beats from tempos that are nearer than this.
const OTHER_TEMPO = 0.08;
const GUESSES = 4;

function likenessAt({likeness}: Repetition, lag: number): number {
  const whole = Math.floor(lag);
  return likeness[whole] + (likeness[whole + 1] - likeness[whole]) * (lag - whole) || 0;
}

/** How well the onsets repeat after one, two and four beats. */
function strengthOf(repetition: Repetition, beat: number): number {
  return (
    (likenessAt(repetition, beat) +
      likenessAt(repetition, 2 * beat) +
      likenessAt(repetition, 4 * beat)) /
    3
  );
}

/** From about 0 if every other step is empty, to 1 if all steps are alike. */
function evennessOf(repetition: Repetition, step: number): number {
  // A peak's area, since its height depends on how the step falls between lags.
  const area = (steps: number): number =>
    PEAK_LAGS.reduce((sum, lags) => sum + likenessAt(repetition, steps * step + lags), 0);
  return (area(1) + area(3)) / (area(2) + area(4));
}

/** The beats, in lags, that score better than those next to them. The likeliest comes first. */
function likelyBeats(repetition: Repetition, {spread, division}: TempoWeights): number[] {
  const tried = [];
  for (let bpm = SLOWEST; bpm <= FASTEST; bpm *= SEARCH_STEP) {
    const beat = (60 * repetition.lagsPerSec) / bpm;
    const divided = Math.max(likenessAt(repetition, beat / 2), likenessAt(repetition, beat / 3));
    const preference = Math.exp(-0.5 * (Math.log2(bpm / PREFERRED) / spread) ** 2);
    tried.push({beat, score: (strengthOf(repetition, beat) + division * divided) * preference});
  }
  return tried
    .filter(({score}, n, all) => !(all[n - 1]?.score >= score || all[n + 1]?.score > score))
    .sort((a, b) => b.score - a.score)
    .map(({beat}) => beat);
}

/** Fits a line through the peaks at each multiple of the beat, each placed between lags by a parabola. */
function refined({likeness}: Repetition, beat: number): number {
  let [moment, weight] = [0, 0];
  for (let beats = 1; beats * beat < likeness.length; beats++) {
    const near = Math.round(beats * beat);
    const lag = [near - 1, near + 1].reduce((a, b) => (likeness[b] > likeness[a] ? b : a), near);
    const [before, top, after] = likeness.subarray(lag - 1, lag + 2);
    if (top > 0 && top > before && top >= after) {
      moment += top * beats * (lag + (after - before) / (2 * (2 * top - before - after)));
      weight += top * beats * beats;
    }
  }
  return moment / weight || beat;
}

function bpmOf(repetition: Repetition, beat: number): number {
  return (60 * repetition.lagsPerSec) / refined(repetition, beat);
}

function isSignificant(repetition: Repetition, beat: number): boolean {
  return strengthOf(repetition, beat) * Math.sqrt(repetition.hops) > SIGNIFICANT;
}

/** Settles half against double time. */
function counted(
  repetition: Repetition,
  beat: number,
  doubling: number,
  knownBpm?: number,
): number {
  const heard = bpmOf(repetition, beat);
  if (knownBpm && [0.5, 1, 2].some(n => Math.abs((n * heard) / knownBpm - 1) < SAME_TEMPO)) {
    return knownBpm;
  }
  if (2 * heard <= FASTEST && evennessOf(repetition, beat / 2) > doubling) {
    return 2 * heard;
  }
  return heard / 2 >= SLOWEST && evennessOf(repetition, beat) < EMPTY ? heard / 2 : heard;
}

/** No tempo if nothing repeats. `knownBpm` is taken if it is what was heard, or its half or double. */
export function tempoOf(
  repetition: Repetition,
  knownBpm?: number,
  weights = TEMPO_WEIGHTS,
): Pick<Analysis, 'bpm' | 'bpmGuesses'> {
  const beats = likelyBeats(repetition, weights);
  if (!(isSignificant(repetition, beats[0]) && repetition.contrast > LEAST_CONTRAST)) {
    return {bpm: null, bpmGuesses: []};
  }
  const bpm = counted(repetition, beats[0], weights.doubling, knownBpm);
  const bpmGuesses = [bpm];
  for (const beat of beats.filter(each => isSignificant(repetition, each))) {
    const guess = bpmOf(repetition, beat);
    if (bpmGuesses.every(other => Math.abs(guess / other - 1) > OTHER_TEMPO)) {
      bpmGuesses.push(guess);
    }
  }
  return {bpm, bpmGuesses: bpmGuesses.slice(0, GUESSES)};
}
