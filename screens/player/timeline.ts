import type {Range} from '../../audio/contract';

/** Room at both ends for a marker's flag. */
export const MARGIN = 24;

/** The part of a song that is shown. */
export interface Stretch {
  fromMs: number;
  toMs: number;
}

export interface Timeline extends Stretch {
  width: number;
  xOf(ms: number): number;
  /** Never outside what is shown. */
  msAt(x: number): number;
}

export function timelineOf(width: number, {fromMs, toMs}: Stretch): Timeline {
  const perMs = (width - 2 * MARGIN) / (toMs - fromMs || 1);
  return {
    fromMs,
    toMs,
    width,
    xOf: ms => MARGIN + (ms - fromMs) * perMs,
    msAt: x => Math.max(fromMs, Math.min(toMs, fromMs + (x - MARGIN) / perMs)),
  };
}

/** A range with a little of what is around it. */
export function aroundRange({aMs, bMs}: Range, durationMs: number): Stretch {
  const aroundMs = (bMs - aMs) / 5;
  return {fromMs: Math.max(0, aMs - aroundMs), toMs: Math.min(durationMs, bMs + aroundMs)};
}

const PAGE_MS = 12_000;
/** The page turns when the playhead is this near its edge, so that a tap there turns it too. */
const PAGE_EDGE_MS = 500;

/** Twelve seconds, with the playhead a third of the way in. */
export function aroundPlayhead(ms: number, durationMs: number): Stretch {
  const fromMs = Math.max(0, Math.min(durationMs - PAGE_MS, ms - PAGE_MS / 3));
  return {fromMs, toMs: Math.min(durationMs, fromMs + PAGE_MS)};
}

/** Whether `ms` has reached an edge of `page` beyond which there is more of the song. */
export function isLeaving({fromMs, toMs}: Stretch, ms: number, durationMs: number): boolean {
  return (
    (fromMs > 0 && ms < fromMs + PAGE_EDGE_MS) || (toMs < durationMs && ms > toMs - PAGE_EDGE_MS)
  );
}
