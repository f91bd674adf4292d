import {type Key, pitchClass} from './scales';
import {nameInKey} from './spelling';

/** A chord in terms of its key, so that it can be spelt in any. */
export interface RelativeChord {
  /** Of its root: 1 to 7, and above the key's root. */
  degree: number;
  semitones: number;
  /** What follows the root's name, such as "m7♭5". */
  quality: string;
}

export interface Chord {
  /** A pitch class. */
  root: number;
  rootName: string;
  quality: string;
}

export function chordIn(key: Key, {degree, semitones, quality}: RelativeChord): Chord {
  return {
    root: pitchClass(key.keyRoot + semitones),
    rootName: nameInKey(key, semitones, degree),
    quality,
  };
}
