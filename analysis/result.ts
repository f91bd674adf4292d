import type {Key} from '../theory/scales';

/** Key and tempo succeed or fail separately; null is what was not found. */
export interface Analysis {
  /** The best guess, however unsure. `confidence` runs from 0 to 1. */
  key: (Key & {confidence: number}) | null;
  bpm: number | null;
  /** Five keys to offer, starting with `key`. None if nothing is tonal. */
  keyGuesses: Key[];
  /** Up to four tempos to offer, likeliest first, so starting with `bpm`. */
  bpmGuesses: number[];
  /** How far the song is above A440, from -50 to 50. Null if it keeps to no tuning. */
  cents: number | null;
}
