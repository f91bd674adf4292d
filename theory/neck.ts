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

/** Every note of the scale within `span`, string by string from the lowest. */
export function notesIn(scale: Scale, strings: StringCount, span: FretSpan): FrettedNote[] {
  return stringsOf(strings)
    .flatMap(string =>
      fretsIn(span).map(fret => ({
        string,
        fret,
        semitones: pitchClass(OPEN_MIDI[string] + fret - scale.keyRoot),
      })),
    )
    .filter(note => FORMULAS[scale.type].semitones.includes(note.semitones));
}

export function spanOf(notes: readonly Position[]): FretSpan {
  const frets = notes.map(note => note.fret);
  return {from: Math.min(...frets), to: Math.max(...frets)};
}

/** `span` grown evenly to `count` frets, as far as the nut allows. */
export function widened(span: FretSpan, count: number): FretSpan {
  const spare = Math.max(0, count - (span.to - span.from + 1));
  const from = Math.max(0, span.from - Math.floor(spare / 2));
  return {from, to: Math.max(span.to, from + count - 1)};
}
