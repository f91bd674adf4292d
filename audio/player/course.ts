import type {PlaybackSettings} from '../../records/playback';
import type {Span} from './song';

export interface Pace {
  rate: number;
  semitones: number;
}

/** How a song plays from one moment on. Positions are frames of its buffer. */
export interface Course extends Pace {
  /** `from` is heard at this time of the context. */
  heardAtSec: number;
  from: number;
  loop: Span | null;
  sampleRate: number;
}

/** The phone's stretcher reads whole frames for each block of this many. */
const BLOCK_FRAMES = 128;

export function paceOf({speedPct, pitchSemitones}: PlaybackSettings): Pace {
  return {
    rate: Math.round((speedPct / 100) * BLOCK_FRAMES) / BLOCK_FRAMES,
    semitones: pitchSemitones,
  };
}

export function isPlain({rate, semitones}: Pace): boolean {
  return rate === 1 && semitones === 0;
}

export function wrap(frame: number, loop: Span | null): number {
  return loop && frame >= loop.end
    ? loop.start + ((frame - loop.end) % (loop.end - loop.start))
    : frame;
}

export function frameAt(course: Course, timeSec: number): number {
  const played = Math.max(0, timeSec - course.heardAtSec) * course.rate * course.sampleRate;
  return wrap(course.from + played, course.loop);
}

/** When `frame` is heard, counting on through the loop's end as if it did not jump. */
export function timeAt(course: Course, frame: number): number {
  return course.heardAtSec + (frame - course.from) / course.rate / course.sampleRate;
}
