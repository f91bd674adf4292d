export const PITCH = /[A-G][#b]?\d/;

const NATURALS: Record<string, number> = {C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11};
const ACCIDENTALS: Record<string, number> = {'#': 1, b: -1};

/** Semitones above C of a name such as "Bb". */
export function semitonesOf(name: string): number {
  return NATURALS[name[0]] + (ACCIDENTALS[name[1]] ?? 0);
}

/** The MIDI key of a name such as "E1", a bass's lowest string. */
export function keyOf(name: string): number {
  if (name.match(PITCH)?.[0] !== name) {
    throw new Error(`"${name}" is not a pitch.`);
  }
  return semitonesOf(name) + 12 * (Number(name.at(-1)) + 1);
}

export function pitchClass(semitones: number): number {
  return ((semitones % 12) + 12) % 12;
}
