import type {Unit} from '../records/effectTable';

export function countLabel(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** With a true minus, and a plus above zero. */
export function signedLabel(value: number): string {
  return value > 0 ? `+${value}` : String(value).replace('-', '−');
}

const rounded = (value: number, decimals: number): number => Number(value.toFixed(decimals));

export function hertzLabel(hz: number): string {
  return hz >= 1000 ? `${rounded(hz / 1000, 1)} kHz` : `${rounded(hz, hz < 10 ? 2 : 0)} Hz`;
}

export function bpmLabel(bpm: number): string {
  return `${Math.round(bpm)} BPM`;
}

export function pitchLabel(semitones: number): string {
  return `${signedLabel(semitones)} semitone${Math.abs(semitones) === 1 ? '' : 's'}`;
}

export const UNIT_LABELS: Record<Unit, (value: number) => string> = {
  sec: value => `${rounded(value, 2)} s`,
  ms: value => `${rounded(value, value < 10 ? 1 : 0)} ms`,
  hz: hertzLabel,
  pct: value => `${String(Math.round(value)).replace('-', '−')} %`,
  db: value => `${signedLabel(rounded(value, 1))} dB`,
  dbSpan: value => `${rounded(value, 1)} dB`,
  ratio: value => `${rounded(value, 1)}:1`,
  q: value => `Q ${rounded(value, 2)}`,
};
