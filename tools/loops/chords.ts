import {Chord as ChordSymbol, Interval, Note} from 'tonal';
import {BEATS_PER_BAR} from '../../loops/loop';
import {readBars} from './grid';

export interface Chord {
  /** The root as written, such as "Bb", and what follows it. */
  tonic: string;
  quality: string;
  root: number;
  /** Semitones above the root: root, third, fifth, then the seventh and what colours it. */
  intervals: number[];
  /** In beats. */
  start: number;
  end: number;
}

function readChord(name: string): Omit<Chord, 'start' | 'end'> {
  const {tonic, bass, intervals} = ChordSymbol.get(name);
  if (!tonic || bass || intervals.length < 3) {
    throw new Error(`"${name}" is not a known chord of three or more notes over its root.`);
  }
  return {
    tonic,
    quality: name.slice(tonic.length),
    root: Note.chroma(tonic),
    // Of several colours, the voicings have room for the highest.
    intervals: intervals
      .filter((_, i) => i < 4 || i === intervals.length - 1)
      .map(Interval.semitones),
  };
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
