import type {AudioContext} from 'react-native-audio-api';

/** An offline context has neither figure, and Safari before 18.4 has no output latency. */
type Driver = Partial<Pick<globalThis.AudioContext, 'baseLatency' | 'outputLatency'>>;

const driverOf = (context: AudioContext): Driver =>
  (context as unknown as {context: Driver}).context;

export function outputDelaySec(context: AudioContext): number {
  return bufferSec(context) + (driverOf(context).outputLatency ?? 0);
}

export function bufferSec(context: AudioContext): number {
  return driverOf(context).baseLatency ?? 0;
}
