import type {AudioBuffer, AudioNode} from 'react-native-audio-api';

/** The node that plays songs, written in stretcher/. The phone and the browser each reach it in their own way. */
export interface Stretcher {
  connect(output: AudioNode): void;
  /** The song that `play` plays. Stop before changing it. */
  hold(buffer: AudioBuffer | null): void;
  /** Takes the result of `cueFields`. */
  play(fields: number[]): void;
  stop(): void;
  muteBass(muted: boolean): void;
}
