/** When each beat of a song falls, in rising milliseconds of song time. There are at least two. */
export type Beats = readonly number[];

export const BEATS_PER_BAR = 4;

/** The beat on which the gap around `ms` starts. The first and last gaps reach outwards. */
function gapAround(beats: Beats, ms: number): number {
  let [low, high] = [0, beats.length - 2];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    [low, high] = beats[middle] <= ms ? [middle, high] : [low, middle - 1];
  }
  return low;
}

/** Beats since the first, with their fraction. Negative before it. */
export function beatAt(beats: Beats, ms: number): number {
  const n = gapAround(beats, ms);
  return n + (ms - beats[n]) / (beats[n + 1] - beats[n]);
}

/** The inverse of `beatAt`. */
export function msOfBeat(beats: Beats, beat: number): number {
  const n = Math.max(0, Math.min(beats.length - 2, Math.floor(beat)));
  return beats[n] + (beat - n) * (beats[n + 1] - beats[n]);
}

/** The beat nearest to `ms` of those from `minMs` to `maxMs`; null if there is none. */
export function nearestBeat(
  beats: Beats,
  ms: number,
  minMs = -Infinity,
  maxMs = Infinity,
): number | null {
  const [first, last] = [Math.ceil(beatAt(beats, minMs)), Math.floor(beatAt(beats, maxMs))];
  return first > last
    ? null
    : msOfBeat(beats, Math.max(first, Math.min(last, Math.round(beatAt(beats, ms)))));
}

/** The times of the beats from `fromMs` to `toMs`, each with its count from the first. */
export function beatsBetween(
  beats: Beats,
  fromMs: number,
  toMs: number,
): {beat: number; ms: number}[] {
  const first = Math.ceil(beatAt(beats, fromMs));
  return Array.from({length: Math.floor(beatAt(beats, toMs)) - first + 1}, (_, n) => ({
    beat: first + n,
    ms: msOfBeat(beats, first + n),
  }));
}
