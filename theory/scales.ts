export const SCALE_TYPES = [
  'major',
  'minor',
  'pentaMajor',
  'pentaMinor',
  'bluesMajor',
  'bluesMinor',
] as const;
export const MODES = ['major', 'minor'] as const;

export type ScaleType = (typeof SCALE_TYPES)[number];
export type Mode = (typeof MODES)[number];
export type Role = 'root' | 'chord' | 'scale';

export interface Scale {
  type: ScaleType;
  /** A pitch class; 0 is C. */
  keyRoot: number;
}

export interface Key {
  keyRoot: number;
  mode: Mode;
}

interface Formula {
  family: 'plain' | 'pentatonic' | 'blues';
  mode: Mode;
  semitones: readonly number[];
  blueNote?: number;
}

export const FORMULAS: Record<ScaleType, Formula> = {
  major: {family: 'plain', mode: 'major', semitones: [0, 2, 4, 5, 7, 9, 11]},
  minor: {family: 'plain', mode: 'minor', semitones: [0, 2, 3, 5, 7, 8, 10]},
  pentaMajor: {family: 'pentatonic', mode: 'major', semitones: [0, 2, 4, 7, 9]},
  pentaMinor: {family: 'pentatonic', mode: 'minor', semitones: [0, 3, 5, 7, 10]},
  bluesMajor: {family: 'blues', mode: 'major', semitones: [0, 2, 3, 4, 7, 9], blueNote: 3},
  bluesMinor: {family: 'blues', mode: 'minor', semitones: [0, 3, 5, 6, 7, 10], blueNote: 6},
};

const TRIADS: Record<Mode, readonly number[]> = {major: [0, 4, 7], minor: [0, 3, 7]};

export function pitchClass(semitones: number): number {
  return ((semitones % 12) + 12) % 12;
}

export function roleOf(type: ScaleType, semitones: number): Role {
  if (semitones === 0) {
    return 'root';
  }
  return TRIADS[FORMULAS[type].mode].includes(semitones) ? 'chord' : 'scale';
}

/** The scale of the same family (plain, pentatonic or blues) in `mode`. */
export function inMode(type: ScaleType, mode: Mode): ScaleType {
  const {family} = FORMULAS[type];
  return (
    SCALE_TYPES.find(each => FORMULAS[each].family === family && FORMULAS[each].mode === mode) ??
    type
  );
}
