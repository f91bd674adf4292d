import {type Song, tempoOf} from './song';

const TAPS_NEEDED = 4;
/** A gap that differs from the one before by this factor starts the count afresh. */
const UNEVEN = 1.5;
/** Taps are less exact than analysis, so a guess this near to them is taken in their place. */
const NEAR = 0.03;

/** The next whole BPM up or down; the detected tempo itself where that reads the same. */
export function steppedTempo(song: Song, step: 1 | -1): number {
  const whole = Math.round(tempoOf(song) ?? 0) + step;
  return song.bpm !== undefined && Math.round(song.bpm) === whole ? song.bpm : whole;
}

/** The run of even taps that ends with one at `nowMs`. */
export function withTap(tapsMs: readonly number[], nowMs: number): number[] {
  const [earlier, last] = tapsMs.slice(-2);
  if (last === undefined) {
    return [...tapsMs, nowMs];
  }
  const ratio = (nowMs - last) / (last - earlier);
  return ratio < UNEVEN && ratio > 1 / UNEVEN ? [...tapsMs, nowMs] : [last, nowMs];
}

/** The song's own tempo, from taps along to it at `speedPct`. Null until there are enough. */
export function tappedTempo(
  song: Song,
  tapsMs: readonly number[],
  speedPct: number,
): number | null {
  if (tapsMs.length < TAPS_NEEDED) {
    return null;
  }
  // The least-squares slope, so that every tap counts and not only the first and last.
  const middle = (tapsMs.length - 1) / 2;
  const gapMs =
    tapsMs.reduce((sum, ms, n) => sum + (n - middle) * (ms - tapsMs[0]), 0) /
    tapsMs.reduce((sum, _, n) => sum + (n - middle) ** 2, 0);
  const bpm = ((60000 / gapMs) * 100) / speedPct;
  const guesses = [song.bpm ?? 0, ...(song.bpmGuesses ?? [])];
  return guesses.find(guess => Math.abs(guess / bpm - 1) < NEAR) ?? bpm;
}
