// What the reverb's and the delay's pictures have in common: a sound dying away in three registers.
import type {Legend} from './Plot';
import {decibelScale} from './scales';

export const [LOWS_HZ, MIDS_HZ, HIGHS_HZ] = [100, 700, 6000];

export const TAIL_LEVELS = decibelScale([-60, 0], [0, -20, -40]);

export const TAIL_LEGEND: Legend = [
  {name: 'Dry', color: 'ink'},
  {name: 'Lows', color: 'track'},
  {name: 'Mids', color: 'accent'},
  {name: 'Highs', color: 'attention'},
];

/** A two-pole Butterworth cut, at `ratio` times as far into the cut as its corner. */
export function cutDb(ratio: number): number {
  return -10 * Math.log10(1 + ratio ** 4);
}
