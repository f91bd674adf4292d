import {FORMULAS, type Key, type Mode, pitchClass, type Scale} from './scales';

const LETTERS = 'CDEFGAB';
const NATURALS = [0, 2, 4, 5, 7, 9, 11];
const DEGREES = ['1', '♭2', '2', '♭3', '3', '4', '♭5', '5', '♭6', '6', '♭7', '7'];

// For each key, the spelling with the fewer accidentals.
const ROOT_NAMES: Record<Mode, readonly string[]> = {
  major: ['C', 'D♭', 'D', 'E♭', 'E', 'F', 'F♯', 'G', 'A♭', 'A', 'B♭', 'B'],
  minor: ['C', 'C♯', 'D', 'E♭', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'B♭', 'B'],
};

export function rootName({keyRoot, mode}: Key): string {
  return ROOT_NAMES[mode][keyRoot];
}

export function degreeName(semitones: number): string {
  return DEGREES[semitones];
}

/** The letter follows the degree, so F major has B♭ and F♯ major has E♯. */
export function noteName({type, keyRoot}: Scale, semitones: number): string {
  const {mode, blueNote} = FORMULAS[type];
  const pitch = pitchClass(keyRoot + semitones);
  // A blue note is a passing note, easier read as B than C♭ or as A than B𝄫.
  if (semitones === blueNote && NATURALS.includes(pitch)) {
    return LETTERS[NATURALS.indexOf(pitch)];
  }
  const degree = Number(degreeName(semitones).slice(-1));
  const letter = (LETTERS.indexOf(rootName({keyRoot, mode})[0]) + degree - 1) % 7;
  const sharps = pitchClass(pitch - NATURALS[letter] + 6) - 6;
  return LETTERS[letter] + (sharps < 0 ? '♭' : '♯').repeat(Math.abs(sharps));
}
