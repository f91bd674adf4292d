import type {Range} from '../audio/contract';
import {beatAt, type Beats, BEATS_PER_BAR} from '../records/beats';
import {countLabel, UNIT_LABELS} from './units';

/** "2 bars", "7 beats", "7.3 beats" for a range that limps, or "3.65 s" where no beat is known. */
export function rangeLengthLabel({aMs, bMs}: Range, beats: Beats | null): string {
  if (!beats) {
    return UNIT_LABELS.sec((bMs - aMs) / 1000);
  }
  const count = Math.round(10 * (beatAt(beats, bMs) - beatAt(beats, aMs))) / 10;
  return count % BEATS_PER_BAR === 0
    ? countLabel(count / BEATS_PER_BAR, 'bar')
    : countLabel(count, 'beat');
}
