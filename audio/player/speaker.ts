import type {AudioContext} from 'react-native-audio-api';

/** What our patch adds to the library's native context. */
interface Driver {
  outputLatency: number;
  bufferDuration: number;
}

const driverOf = (context: AudioContext): Driver =>
  (context as unknown as {context: Driver}).context;

/** How long after `currentTime` passes a sample it is heard. Read it afresh each time. */
export function outputDelaySec(context: AudioContext): number {
  return driverOf(context).outputLatency;
}

/** How far `currentTime` may jump in one pull of the speaker. */
export function bufferSec(context: AudioContext): number {
  return driverOf(context).bufferDuration;
}
