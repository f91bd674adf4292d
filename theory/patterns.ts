import {
  type FrettedNote,
  LAST_FRET,
  notesIn,
  OPEN_MIDI,
  spanOf,
  type StringCount,
  stringsOf,
} from './neck';
import {FORMULAS, type Mode, pitchClass, type Scale} from './scales';

export const PATTERNS = [1, 2, 3, 4, 5] as const;
export const PATTERN_FRETS = 5;

// Where each CAGED position starts, in frets from the root on the E string.
const WINDOW_STARTS: Record<Mode, readonly number[]> = {
  major: [-1, 1, 3, 6, 8],
  minor: [-1, 2, 4, 6, 9],
};

/** On five strings, with its lowest fret from 0 to 11. */
function shapeOf(scale: Scale, pattern: number): FrettedNote[] {
  const {mode, blueNote} = FORMULAS[scale.type];
  const from = pitchClass(scale.keyRoot - OPEN_MIDI.E) + WINDOW_STARTS[mode][pattern - 1];
  const shape = notesIn(scale, 5, {from, to: from + PATTERN_FRETS}).filter(
    // The blue note's window is one fret higher, which keeps it beside its neighbours.
    note => note.fret !== (note.semitones === blueNote ? from : from + PATTERN_FRETS),
  );
  return moved(shape, -12 * Math.floor(spanOf(shape).from / 12));
}

function moved(notes: FrettedNote[], frets: number): FrettedNote[] {
  return notes.map(note => ({...note, fret: note.fret + frets}));
}

export function fitsOctaveUp(scale: Scale, pattern: number): boolean {
  return spanOf(shapeOf(scale, pattern)).to + 12 <= LAST_FRET;
}

/** "Octave up" holds from one pattern on, so that the five can climb the neck in order. */
export function isOctaveUp(scale: Scale, pattern: number, octaveUpFrom: number | null): boolean {
  return octaveUpFrom !== null && pattern >= octaveUpFrom && fitsOctaveUp(scale, pattern);
}

/** Four strings drop B and change nothing else. */
export function patternNotes(
  scale: Scale,
  pattern: number,
  strings: StringCount,
  octaveUpFrom: number | null = null,
): FrettedNote[] {
  const notes = shapeOf(scale, pattern).filter(note => stringsOf(strings).includes(note.string));
  return moved(notes, isOctaveUp(scale, pattern, octaveUpFrom) ? 12 : 0);
}
