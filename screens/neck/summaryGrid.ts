import type {Size} from '../../controls/Sized';
import type {StringCount} from '../../theory/neck';
import {PATTERN_FRETS, PATTERNS} from '../../theory/patterns';
import {geometryOf} from './geometry';

/** A cell's outline, and the side of the room for its number. */
export const FRAME = 3;
export const NUMBER_ROOM = 24;

export interface Cell extends Size {
  neck: Size;
  numberOnTop: boolean;
}

/** The last row shares out the width among fewer cells, so none is empty. */
function gridOf(area: Size, columns: number, numberOnTop: boolean): Cell[] {
  const height = Math.floor(area.height / Math.ceil(PATTERNS.length / columns));
  return PATTERNS.map((_, i) => {
    const inRow = Math.min(columns, PATTERNS.length - (i - (i % columns)));
    const width = Math.floor(area.width / inRow);
    const neck = {
      width: width - 2 * FRAME - (numberOnTop ? 0 : NUMBER_ROOM),
      height: Math.max(0, height - 2 * FRAME - (numberOnTop ? NUMBER_ROOM : 0)),
    };
    return {width, height, neck, numberOnTop};
  });
}

/** A cell for each pattern, in the grid that gives the largest notes. */
export function summaryGrid(area: Size, strings: StringCount): Cell[] {
  const noteSize = ([{neck}]: Cell[]): number =>
    geometryOf({...neck, strings, from: 1, to: PATTERN_FRETS, leftHanded: false}).noteSize;
  return [1, 2, 3, 5]
    .flatMap(columns => [gridOf(area, columns, false), gridOf(area, columns, true)])
    .reduce((best, grid) => (noteSize(grid) > noteSize(best) ? grid : best));
}
