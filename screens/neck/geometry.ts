import type {Size} from '../../controls/Sized';
import {
  type FretSpan,
  type Position,
  type StringCount,
  type StringName,
  stringsOf,
} from '../../theory/neck';

export const INLAYS = [3, 5, 7, 9, 12, 15, 17, 19, 21, 24];
export const NAMES_WIDTH = 20;

export interface NeckShape extends Size, FretSpan {
  strings: StringCount;
  leftHanded: boolean;
  /** Leaves room for the strings' names, at the nut's end. */
  named?: boolean;
}

export interface Geometry extends NeckShape {
  /** The fret numbers have the rest of the height. */
  boardHeight: number;
  numberSize: number;
  fretWidth: number;
  noteSize: number;
  /** The side of a fret's space that is nearer the nut. Fret 0 is the space beyond the nut. */
  edge(fret: number): number;
  /** The room that some frets take. */
  across(frets: FretSpan): {x: number; width: number};
  x(fret: number): number;
  y(string: StringName): number;
  at(x: number, y: number): Partial<Position>;
}

/** G on top, the nut on the left unless left-handed, and every fret as wide as the next. */
export function geometryOf(shape: NeckShape): Geometry {
  const {width, height, from, to, strings} = shape;
  const namesWidth = shape.named ? NAMES_WIDTH : 0;
  const fretWidth = (width - namesWidth) / (to - from + 1);
  const numberSize = Math.round(Math.max(12, Math.min(40, fretWidth * 0.5, height / 9)));
  const boardHeight = Math.max(0, height - Math.round(numberSize * 1.15));
  const stringGap = boardHeight / strings;
  const cell = Math.min(fretWidth, stringGap);
  const downwards = stringsOf(strings).reverse();
  const mirrored = (x: number): number => (shape.leftHanded ? width - x : x);
  const edge = (fret: number): number => mirrored(namesWidth + (fret - from) * fretWidth);
  return {
    ...shape,
    boardHeight,
    numberSize,
    fretWidth,
    // A large note leaves room for the ring of a chord's root. A small one needs all of its cell.
    noteSize: Math.round(Math.max(cell * 0.8, Math.min(cell - 0.5, 24))),
    edge,
    across: frets => ({
      x: Math.min(edge(frets.from), edge(frets.to + 1)),
      width: (frets.to - frets.from + 1) * fretWidth,
    }),
    x: fret => edge(fret + 0.5),
    y: string => (downwards.indexOf(string) + 0.5) * stringGap,
    at: (x, y) => ({
      fret: from + Math.floor((mirrored(x) - namesWidth) / fretWidth),
      string: downwards[Math.floor(y / stringGap)],
    }),
  };
}
