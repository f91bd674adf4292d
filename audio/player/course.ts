import type {Playback} from '../contract';
import type {Span} from './song';

export interface Pace {
  rate: number;
  cents: number;
}

/** How a song plays from one moment on. Positions are frames of its buffer. */
export interface Course extends Pace {
  /** `from` leaves the stretcher at this time of the context. */
  startSec: number;
  from: number;
  loop: Span | null;
  sampleRate: number;
}

export function paceOf({speedPct, pitchSemitones, tuneCents = 0}: Playback): Pace {
  return {rate: speedPct / 100, cents: 100 * pitchSemitones + tuneCents};
}

export function isPlain({rate, cents}: Pace): boolean {
  return rate === 1 && cents === 0;
}

export function isSamePace(a: Pace, b: Pace): boolean {
  return a.rate === b.rate && a.cents === b.cents;
}

export function frameAt({from, startSec, rate, sampleRate, loop}: Course, timeSec: number): number {
  const frame = from + Math.round(Math.max(0, timeSec - startSec) * rate * sampleRate);
  return loop && frame >= loop.end
    ? loop.start + ((frame - loop.end) % (loop.end - loop.start))
    : frame;
}

/** When `frame` is played, counting on through the loop's end as if it did not jump. */
export function timeAt(course: Course, frame: number): number {
  return course.startSec + (frame - course.from) / course.rate / course.sampleRate;
}

/** A course as stretcher/Cue.h reads it. One that takes over fades in as the one before fades out. */
export function cueFields(course: Course, takesOver: boolean): number[] {
  const {startSec, sampleRate, from, loop, rate, cents} = course;
  const at = Math.round(startSec * sampleRate);
  return [at, from, loop?.start ?? 0, loop?.end ?? 0, rate, cents, Number(takesOver)];
}
