import type {Range} from '../../audio/contract';

/** Room at both ends for a marker's flag. */
export const MARGIN = 24;

export interface Timeline {
  fromMs: number;
  toMs: number;
  width: number;
  xOf(ms: number): number;
  /** Never outside what is shown. */
  msAt(x: number): number;
}

/** The whole song, or `zoomed` with a little of what is around it. */
export function timelineOf(width: number, durationMs: number, zoomed: Range | null): Timeline {
  const around = zoomed ? (zoomed.bMs - zoomed.aMs) / 5 : 0;
  const fromMs = Math.max(0, (zoomed?.aMs ?? 0) - around);
  const toMs = Math.min(durationMs, (zoomed?.bMs ?? durationMs) + around);
  const perMs = (width - 2 * MARGIN) / (toMs - fromMs || 1);
  return {
    fromMs,
    toMs,
    width,
    xOf: ms => MARGIN + (ms - fromMs) * perMs,
    msAt: x => Math.max(fromMs, Math.min(toMs, fromMs + (x - MARGIN) / perMs)),
  };
}
