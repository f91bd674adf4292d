import {FORMULAS, type Key, type Mode, pitchClass, type Scale} from './scales';

const LETTERS = 'CDEFGAB';
const NATURALS = [0, 2, 4, 5, 7, 9, 11];
/** The degree that each semitone above a root is usually heard as. */
const DEGREES = [1, 2, 2, 3, 3, 4, 5, 5, 6, 6, 7, 7];

// For each key, the spelling with the fewer accidentals.
const ROOT_NAMES: Record<Mode, readonly string[]> = {
  major: ['C', 'D♭', 'D', 'E♭', 'E', 'F', 'F♯', 'G', 'A♭', 'A', 'B♭', 'B'],
  minor: ['C', 'C♯', 'D', 'E♭', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'B♭', 'B'],
};

export function rootName({keyRoot, mode}: Key): string {
  return ROOT_NAMES[mode][keyRoot];
}

/** The signs that take the pitch `from` to the pitch `to`. */
function accidentals(from: number, to: number): string {
  const sharps = pitchClass(to - from + 6) - 6;
  return (sharps < 0 ? '♭' : '♯').repeat(Math.abs(sharps));
}

export function degreeName(semitones: number): string {
  const degree = DEGREES[semitones];
  return accidentals(NATURALS[degree - 1], semitones) + degree;
}

/** The letter follows the degree, so F major has B♭ and F♯ major has E♯. */
export function nameInKey(key: Key, semitones: number, degree = DEGREES[semitones]): string {
  const letter = (LETTERS.indexOf(rootName(key)[0]) + degree - 1) % 7;
  return LETTERS[letter] + accidentals(NATURALS[letter], key.keyRoot + semitones);
}

export function noteName({type, keyRoot}: Scale, semitones: number): string {
  const {mode, blueNote} = FORMULAS[type];
  const natural = NATURALS.indexOf(pitchClass(keyRoot + semitones));
  // A blue note is a passing note, easier read as B than C♭ or as A than B𝄫.
  return semitones === blueNote && natural >= 0
    ? LETTERS[natural]
    : nameInKey({keyRoot, mode}, semitones);
}
