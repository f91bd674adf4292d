import type {AudioNode} from 'react-native-audio-api';
import type {Course, Pace} from './course';
import type {Song} from './song';

/** What the phone and the browser each do in their own way. */
export interface Sources {
  /** Resolves once `start` can play this song at any pace. */
  prepare(song: Song): Promise<void>;
  /** How long before it is heard a course must be started. */
  latencySec(pace: Pace): number;
  /** Plays all the song's channels into `output`. Returns a function that stops at once. */
  start(song: Song, course: Course, output: AudioNode): () => void;
  /** Lets go of anything kept for the last song. */
  release(): void;
}
