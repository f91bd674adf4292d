import * as v from 'valibot';
import {type Beats, nearestBeat} from './beats';
import {idSchema, wholeNumber} from './fields';
import {MAX_SONG_MS, MIN_RANGE_MS} from './songLimits';

const markerSchema = v.optional(wholeNumber(0, MAX_SONG_MS));

export const abLoopSchema = v.pipe(
  v.object({songId: idSchema, aMs: markerSchema, bMs: markerSchema, enabled: v.boolean()}),
  v.check(loop => !isTooShort(loop), `B must be more than ${MIN_RANGE_MS} ms after A`),
);

export interface ABLoop {
  songId: string;
  aMs?: number;
  bMs?: number;
  enabled: boolean;
}

export type Marker = 'A' | 'B';

export function markerMs(loop: ABLoop, marker: Marker): number | undefined {
  return marker === 'A' ? loop.aMs : loop.bMs;
}

export function isTooShort({aMs = 0, bMs}: ABLoop): boolean {
  return bMs !== undefined && bMs <= aMs + MIN_RANGE_MS;
}

/** An A at or past B clears B. */
export function withA(loop: ABLoop, aMs: number): ABLoop {
  return loop.bMs !== undefined && aMs < loop.bMs
    ? {...loop, aMs}
    : {songId: loop.songId, aMs, enabled: false};
}

/** B with no A starts from 0. */
export function withB(loop: ABLoop, bMs: number): ABLoop {
  return {...loop, aMs: loop.aMs ?? 0, bMs};
}

export function rangeOf({aMs = 0, bMs}: ABLoop): {aMs: number; bMs: number} | null {
  return bMs === undefined ? null : {aMs, bMs};
}

/** Markers are stored in whole milliseconds, so one on a beat may be this far from it. */
const ROUNDING_MS = 0.5;

/** The range with each marker that is on a beat at that beat's exact time, so that passes keep time. */
export function playedRange(loop: ABLoop, beats: Beats | null): ReturnType<typeof rangeOf> {
  const exact = (ms: number): number =>
    (beats && nearestBeat(beats, ms, Math.max(0, ms - ROUNDING_MS), ms + ROUNDING_MS)) ?? ms;
  const range = rangeOf(loop);
  return range && {aMs: exact(range.aMs), bMs: exact(range.bMs)};
}

/** Where markers may lie: within the song and, if there are `beats` to snap to, on one of them. */
export interface Ruler {
  durationMs: number;
  beats: Beats | null;
}

/** The nearest place on the ruler, from `minMs` to `maxMs`; null if no beat lies there. */
export function placeOn(
  {durationMs, beats}: Ruler,
  ms: number,
  minMs = 0,
  maxMs = durationMs,
): number | null {
  const at = beats ? nearestBeat(beats, ms, minMs - ROUNDING_MS, maxMs + ROUNDING_MS) : ms;
  return at === null || minMs > maxMs ? null : Math.max(minMs, Math.min(maxMs, Math.round(at)));
}

/** A drag or a nudge, which stops short of the other marker. */
export function withMoved(loop: ABLoop, marker: Marker, ms: number, ruler: Ruler): ABLoop {
  const shortestMs = MIN_RANGE_MS + 1;
  if (marker === 'B') {
    const bMs = placeOn(ruler, ms, (loop.aMs ?? 0) + shortestMs);
    return bMs === null ? loop : withB(loop, bMs);
  }
  const aMs = placeOn(ruler, ms, 0, loop.bMs === undefined ? undefined : loop.bMs - shortestMs);
  return aMs === null ? loop : withA(loop, aMs);
}
