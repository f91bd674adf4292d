import {framesPerHop, onsetsOf} from './onsets';
import {type Slices, within} from './slices';
import {type Samples, surveyOf} from './survey';

/** What `beatsOf` needs of a song, at any tempo. It holds on to none of the samples. */
export interface Rhythm {
  hopMs: number;
  onsets: Float64Array;
}

/** Reads the whole song, which is the costly part of finding its beats. */
export function* rhythmOf(samples: Samples): Slices<Rhythm> {
  const survey = yield* within(0, 0.01, surveyOf(samples));
  const hopFrames = framesPerHop(survey.sampleRate);
  const hops = Math.ceil(survey.channels[0].length / hopFrames);
  const onsets = yield* within(0.01, 1, onsetsOf(survey, 0, hops));
  return {hopMs: (1000 * hopFrames) / survey.sampleRate, onsets};
}
