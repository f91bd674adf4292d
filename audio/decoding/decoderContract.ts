import type {AudioBuffer} from 'react-native-audio-api';

/** Mono or stereo, with no sample that is not a number. */
export interface Sound {
  buffer: AudioBuffer;
  /** Silence fills the rest of the buffer. */
  frames: number;
}

export interface SoundFile {
  /** How much sound there is, whatever the file states. Counting may stop past the limit. */
  seconds: number;
  decode(): Promise<Sound>;
}

/** What differs between the phone and the browser. A file that cannot be read rejects. */
export interface Decoder {
  open(url: string, sampleRate: number, limitSec: number): Promise<SoundFile>;
  /** Gives the memory back after `afterMs` of real time. The buffer stays safe to read. */
  free(buffer: AudioBuffer, afterMs: number): Promise<void>;
}
