import {BEATS_PER_BAR, readBars} from './grid';
import {pitchClass, semitonesOf} from './pitch';

/** Semitones above the root: root, third, fifth, then the seventh and what colours it. */
const QUALITIES: Record<string, number[]> = {
  '': [0, 4, 7],
  m: [0, 3, 7],
  dim: [0, 3, 6],
  sus2: [0, 2, 7],
  sus4: [0, 5, 7],
  add9: [0, 4, 7, 14],
  madd9: [0, 3, 7, 14],
  '6': [0, 4, 7, 9],
  m6: [0, 3, 7, 9],
  '69': [0, 4, 7, 9, 14],
  '7': [0, 4, 7, 10],
  '7sus4': [0, 5, 7, 10],
  '7#5': [0, 4, 8, 10],
  maj7: [0, 4, 7, 11],
  m7: [0, 3, 7, 10],
  m7b5: [0, 3, 6, 10],
  dim7: [0, 3, 6, 9],
  '9': [0, 4, 7, 10, 14],
  '9sus4': [0, 5, 7, 10, 14],
  '7b9': [0, 4, 7, 10, 13],
  '7#9': [0, 4, 7, 10, 15],
  maj9: [0, 4, 7, 11, 14],
  m9: [0, 3, 7, 10, 14],
  m11: [0, 3, 7, 10, 17],
  '13': [0, 4, 7, 10, 21],
};

export interface Chord {
  root: number;
  intervals: number[];
  /** In beats. */
  start: number;
  end: number;
}

function readChord(name: string): Pick<Chord, 'root' | 'intervals'> {
  const [, root, quality] = name.match(/^([A-G][#b]?)(.*)$/) ?? [];
  if (!Object.hasOwn(QUALITIES, quality)) {
    throw new Error(`"${name}" is not a known chord.`);
  }
  return {root: pitchClass(semitonesOf(root)), intervals: QUALITIES[quality]};
}

/** A bar is shared equally by its names; `-` or the same name again holds a chord. */
export function readChords(text: string, bars: number): Chord[] {
  const chords: Chord[] = [];
  let held = '';
  readBars(text, bars).forEach((bar, barIndex) => {
    const names = bar.split(/\s+/);
    if (BEATS_PER_BAR % names.length !== 0) {
      throw new Error(`Bar ${barIndex + 1}, "${bar}", needs one, two or four chords.`);
    }
    const beats = BEATS_PER_BAR / names.length;
    names.forEach((name, index) => {
      const start = barIndex * BEATS_PER_BAR + index * beats;
      if (held && (name === '-' || name === held)) {
        chords[chords.length - 1].end += beats;
      } else {
        chords.push({...readChord(name), start, end: start + beats});
        held = name;
      }
    });
  });
  return chords;
}

export function chordIndexAt(chords: Chord[], beat: number): number {
  return chords.findIndex(chord => beat < chord.end);
}
