import type {Key} from '../theory/scales';

/** Key and tempo succeed or fail separately; null is what was not found. */
export interface Analysis {
  /** The best guess, however unsure. `confidence` runs from 0 to 1. */
  key: (Key & {confidence: number}) | null;
  bpm: number | null;
}
