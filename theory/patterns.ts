import {type FrettedNote, notesIn, OPEN_MIDI, spanOf, type StringCount, stringsOf} from './neck';
import {FORMULAS, type Mode, pitchClass, type Scale} from './scales';

export const PATTERNS = [1, 2, 3, 4, 5] as const;
export const PATTERN_FRETS = 5;

// Where each CAGED position starts, in frets from the root on the E string.
const WINDOW_STARTS: Record<Mode, readonly number[]> = {
  major: [-1, 1, 3, 6, 8],
  minor: [-1, 2, 4, 6, 9],
};

/** The shape is worked out on five strings, so four strings drop B and change nothing else. */
export function patternNotes(scale: Scale, pattern: number, strings: StringCount): FrettedNote[] {
  const {mode, blueNote} = FORMULAS[scale.type];
  const from = pitchClass(scale.keyRoot - OPEN_MIDI.E) + WINDOW_STARTS[mode][pattern - 1];
  const shape = notesIn(scale, 5, {from, to: from + PATTERN_FRETS}).filter(
    // The blue note's window is one fret higher, which keeps it beside its neighbours.
    note => note.fret !== (note.semitones === blueNote ? from : from + PATTERN_FRETS),
  );
  const octaves = Math.floor(spanOf(shape).from / 12);
  return shape
    .filter(note => stringsOf(strings).includes(note.string))
    .map(note => ({...note, fret: note.fret - 12 * octaves}));
}
