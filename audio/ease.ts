import type {AudioParam} from 'react-native-audio-api';

const STAGES = 8;

/**
 * One `setTargetAtTime` sets off at full speed, and a boost later in the chain makes that corner a
 * click. This gathers speed in stages, and so ends one time constant later. Returns when its last
 * stage starts.
 */
export function ease(param: AudioParam, to: number, atSec: number, overSec: number): number {
  const startOf = (stage: number): number => atSec + (2 * overSec * stage) / STAGES;
  for (let stage = 0; stage < STAGES; stage++) {
    param.setTargetAtTime(to, startOf(stage), (overSec * STAGES) / (stage + 1));
  }
  return startOf(STAGES - 1);
}
