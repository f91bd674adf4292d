import type {Size} from '../../controls/Measured';
import {
  type FretSpan,
  type Position,
  type StringCount,
  type StringName,
  stringsOf,
} from '../../theory/neck';

export const INLAYS = [3, 5, 7, 9, 12, 15, 17, 19, 21, 24];

export interface NeckShape extends Size {
  frets: FretSpan;
  strings: StringCount;
  /** Leaves room for the strings' names on the left. */
  named?: boolean;
}

export interface Geometry {
  /** Of the strings' names, the board and the fret numbers below it. */
  namesWidth: number;
  boardHeight: number;
  captionSize: number;
  fretWidth: number;
  noteSize: number;
  /** The left edge of a fret's space. Fret 0 is the space left of the nut. */
  edge(fret: number): number;
  x(fret: number): number;
  y(string: StringName): number;
  at(x: number, y: number): Partial<Position>;
}

/** G on top, the nut on the left, and every fret as wide as the next. */
export function geometryOf({width, height, frets, strings, named}: NeckShape): Geometry {
  const captionSize = Math.max(11, Math.min(18, Math.round(height / 16)));
  const namesWidth = named ? captionSize + 4 : 0;
  const boardHeight = height - captionSize - 4;
  const fretWidth = (width - namesWidth - 1) / (frets.to - frets.from + 1);
  const stringGap = boardHeight / strings;
  const downwards = stringsOf(strings).reverse();
  const edge = (fret: number): number => namesWidth + (fret - frets.from) * fretWidth;
  return {
    namesWidth,
    boardHeight,
    captionSize,
    fretWidth,
    noteSize: Math.min(fretWidth * 0.86, stringGap * (stringGap < 26 ? 0.98 : 0.86)),
    edge,
    x: fret => edge(fret + 0.5),
    y: string => (downwards.indexOf(string) + 0.5) * stringGap,
    at: (x, y) => ({
      fret: frets.from + Math.floor((x - namesWidth) / fretWidth),
      string: downwards[Math.floor(y / stringGap)],
    }),
  };
}

/** The grid for `count` necks of five or six frets that gives the largest notes. */
export function bestColumns({width, height}: Size, count: number): number {
  const room = (columns: number): number =>
    Math.min(width / columns / 7, (height / Math.ceil(count / columns) - 24) / 4.5);
  return [1, 2, 3].reduce((best, columns) => (room(columns) > room(best) * 1.3 ? columns : best));
}
