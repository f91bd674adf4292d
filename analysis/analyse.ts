import type {Key} from '../theory/scales';
import {chromaOf} from './chroma';
import {keyOfChroma} from './key';
import {repetitionOf} from './repetition';
import type {Analysis} from './result';
import {type Slices, within} from './slices';
import {type Samples, surveyOf} from './survey';
import {tempoOf} from './tempo';

// The share of the work that is done after each of the first two stages.
const SURVEYED = 0.03;
const KEY_FOUND = 0.45;

/**
 * Finds a song's key, tuning and tempo, a short slice at each step. To cancel, stop stepping.
 * `known` settles only what sound leaves open: major against minor, and half against double time.
 */
export function* analyse(samples: Samples, known?: Key & {bpm: number}): Slices<Analysis> {
  const survey = yield* within(0, SURVEYED, surveyOf(samples));
  const chroma = yield* within(SURVEYED, KEY_FOUND, chromaOf(survey));
  const keys = keyOfChroma(chroma, known);
  const repetition = yield* within(KEY_FOUND, 1, repetitionOf(survey));
  yield 1;
  return {...keys, ...tempoOf(repetition, known?.bpm)};
}
