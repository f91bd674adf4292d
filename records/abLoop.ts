import * as v from 'valibot';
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
