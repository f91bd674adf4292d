import {FORMULAS, pitchClass, type Scale} from './scales';

export const OPEN_MIDI = {B: 23, E: 28, A: 33, D: 38, G: 43} as const;
export const LAST_FRET = 24;

export type StringName = keyof typeof OPEN_MIDI;
export type StringCount = 4 | 5;

export interface Position {
  string: StringName;
  fret: number;
}

export interface FrettedNote extends Position {
  /** Above the scale's root, 0 to 11. */
  semitones: number;
}

/** Both ends included. */
export interface FretSpan {
  from: number;
  to: number;
}

/** From low to high. */
export function stringsOf(count: StringCount): StringName[] {
  return count === 5 ? ['B', 'E', 'A', 'D', 'G'] : ['E', 'A', 'D', 'G'];
}

export function positionId({string, fret}: Position): string {
  return `${string}:${fret}`;
}

export function fretsIn({from, to}: FretSpan): number[] {
  return Array.from({length: to - from + 1}, (_, i) => from + i);
}

/** Every place within `span`, string by string from the lowest, with its height above `root`. */
function placesIn(root: number, strings: StringCount, span: FretSpan): FrettedNote[] {
  return stringsOf(strings).flatMap(string =>
    fretsIn(span).map(fret => ({
      string,
      fret,
      semitones: pitchClass(OPEN_MIDI[string] + fret - root),
    })),
  );
}

export function notesIn(scale: Scale, strings: StringCount, span: FretSpan): FrettedNote[] {
  const {semitones} = FORMULAS[scale.type];
  return placesIn(scale.keyRoot, strings, span).filter(note => semitones.includes(note.semitones));
}

/** Where a pitch class lies, whether or not a scale has it. */
export function placesOf(pitch: number, strings: StringCount, span: FretSpan): Position[] {
  return placesIn(pitch, strings, span).filter(place => place.semitones === 0);
}

export function spanOf(notes: readonly Position[]): FretSpan {
  const frets = notes.map(note => note.fret);
  return {from: Math.min(...frets), to: Math.max(...frets)};
}

/** `span` grown evenly to `count` frets, as far as the neck's ends allow. */
export function widened(span: FretSpan, count: number): FretSpan {
  const length = Math.max(count, span.to - span.from + 1);
  const centred = span.from - Math.floor((length - (span.to - span.from + 1)) / 2);
  const from = Math.max(0, Math.min(centred, LAST_FRET + 1 - length));
  return {from, to: from + length - 1};
}
