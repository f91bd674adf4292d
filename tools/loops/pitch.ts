import {Note} from 'tonal';

export const PITCH = /[A-G][#b]?\d/;

/** The MIDI key of a name such as "E1", a bass's lowest string. */
export function keyOf(name: string): number {
  const key = Note.midi(name);
  if (key === null) {
    throw new Error(`"${name}" is not a pitch.`);
  }
  return key;
}
