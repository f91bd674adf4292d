import {accentsOf} from './accents';
import {framesPerValue, mixDown} from './mixdown';
import {inSlices, type Slices, within} from './slices';
import {type Samples, type Survey, surveyOf} from './survey';

/** What `beatsOf` needs of a song at any tempo: about 1.3 MB a minute, and none of its samples. */
export interface Rhythm {
  /** The whole song in mono, at about 5 kHz. */
  mix: Float32Array;
  valuesPerMs: number;
  /** How much each hop of the mix stands out from the seconds around it. */
  accents: Float32Array;
}

const VALUES_PER_SLICE = 4096;

// The share of the work that is done after each of the first two stages.
const SURVEYED = 0.01;
const MIXED = 0.3;

function* wholeMix(survey: Survey): Slices<Float32Array> {
  const frames = framesPerValue(survey.sampleRate);
  const mix = new Float32Array(Math.floor(survey.channels[0].length / frames));
  yield* inSlices(mix.length, VALUES_PER_SLICE, (from, to) => {
    // A part's first value lacks what came before it, and such regular ticks would make a beat.
    const early = Math.max(0, from - 1);
    const kept = mix[early];
    mixDown(survey, early * frames, mix.subarray(early, to));
    mix[early] = kept;
  });
  return mix;
}

/** Reads the whole song, which is the costly part of finding its beats. */
export function* rhythmOf(samples: Samples): Slices<Rhythm> {
  const survey = yield* within(0, SURVEYED, surveyOf(samples));
  const mix = yield* within(SURVEYED, MIXED, wholeMix(survey));
  const accents = yield* within(MIXED, 1, accentsOf(mix));
  return {mix, accents, valuesPerMs: survey.sampleRate / framesPerValue(survey.sampleRate) / 1000};
}
