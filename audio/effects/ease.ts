import type {AudioParam} from 'react-native-audio-api';

/** Chromium's curve slips by up to a frame at an event that does not fall just after one. */
const PAST_FRAME = 0.01;

interface Easing {
  atSec: number;
  /** The time constant. */
  overSec: number;
  stages: number;
  sampleRate: number;
}

/**
 * One `setTargetAtTime` sets off at full speed, and a boost later in the chain makes that corner a
 * click. This gathers speed in `stages` smaller corners, and so ends up to one time constant later.
 * Returns when its last stage starts.
 */
export function ease(param: AudioParam, to: number, easing: Easing): number {
  const {atSec, overSec, stages, sampleRate} = easing;
  const startOf = (stage: number): number =>
    (Math.ceil((atSec + (2 * overSec * stage) / stages) * sampleRate) + PAST_FRAME) / sampleRate;
  for (let stage = 0; stage < stages; stage++) {
    param.setTargetAtTime(to, startOf(stage), (overSec * stages) / (stage + 1));
  }
  return startOf(stages - 1);
}
