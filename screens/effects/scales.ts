import type {Size} from '../../controls/Sized';
import {fractionOf} from '../../controls/sliderScale';
import {signedLabel} from '../../labels/units';

/** `at` runs from 0 at the left or the floor to 1 at the right or the top. */
export interface Tick {
  at: number;
  label: string;
}

export interface Scale {
  at(value: number): number;
  valueAt(at: number): number;
  ticks: readonly Tick[];
}

function withTicks(
  scale: Omit<Scale, 'ticks'>,
  marks: readonly number[],
  label: (value: number) => string,
): Scale {
  return {...scale, ticks: marks.map(value => ({at: scale.at(value), label: label(value)}))};
}

export function evenScale(
  [min, max]: [number, number],
  marks: readonly number[],
  label: (value: number) => string,
): Scale {
  const span = max - min;
  return withTicks(
    {at: value => (value - min) / span, valueAt: at => min + at * span},
    marks,
    label,
  );
}

export function decibelScale(ends: [number, number], marks: readonly number[]): Scale {
  return evenScale(ends, marks, db => (db === 0 ? '0 dB' : signedLabel(db)));
}

/** Only the first mark names the unit. */
export function hertzScale([min, max]: [number, number], marks: readonly number[]): Scale {
  return withTicks(
    {
      at: hz => fractionOf({min, max, step: 'log'}, hz),
      valueAt: at => min * (max / min) ** at,
    },
    marks,
    hz => (hz >= 1000 ? `${hz / 1000}k` : hz === marks[0] ? `${hz} Hz` : String(hz)),
  );
}

/** The part of a picture that lies between its scales. */
export interface Area extends Size {
  across: Scale;
  up: Scale;
}

const tenths = (value: number): number => Math.round(10 * value) / 10;

export function xOf({width, across}: Area, value: number): number {
  return tenths(width * across.at(value));
}

/** What is off the scale is drawn just outside, so that a line runs off and does not flatten. */
export function yOf({height, up}: Area, value: number): number {
  return tenths(height * (1 - Math.max(-0.1, Math.min(1.1, up.at(value)))));
}

/** A path through `points` values of a function, evenly across the area. */
export function trace(area: Area, points: number, valueOf: (across: number) => number): string {
  let path = 'M';
  for (let i = 0; i <= points; i++) {
    const y = yOf(area, valueOf(area.across.valueAt(i / points)));
    path += `${tenths((area.width * i) / points)} ${y} `;
  }
  return path;
}

/** Closes a trace along the level `value`. */
export function filled(area: Area, path: string, value = -Infinity): string {
  return `${path}V${yOf(area, value)}H0Z`;
}
