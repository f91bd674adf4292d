import type {RelativeChord} from '../theory/chords';
import CHARTS from './charts.json';
import {BEATS_PER_BAR, type Loop} from './loop';

export interface Change extends RelativeChord {
  /** When the chord is first heard, which is before its beat where the band pushes it. */
  beat: number;
}

/** A stretch of a loop in which neither the chord nor the bar changes. */
export interface Passage {
  fromMs: number;
  bar: number;
  chord: RelativeChord;
  /** The next different chord that will be heard. */
  next?: RelativeChord;
}

/** Markers and a paused position are whole milliseconds, so they miss a beat by up to this. */
const ROUNDING_MS = 1;

/** charts.json is written from the scores by `npm run loops`. */
export function changesOf(loop: Loop): Change[] {
  return (CHARTS as Record<string, Change[]>)[loop.slug];
}

/** The passage at `ms`: the first or the last, if `ms` is outside them all. */
export function passageAt(passages: readonly Passage[], ms: number): Passage {
  return passages.reduce((found, each) => (each.fromMs <= ms + ROUNDING_MS ? each : found));
}

/** What will be heard, in order: the whole loop, or up to B and then round again from A. */
export function passagesOf(loop: Loop, range: {aMs: number; bMs: number} | null): Passage[] {
  const changes = changesOf(loop);
  const barLines = Array.from({length: loop.bars}, (_, bar) => bar * BEATS_PER_BAR);
  const passages: Passage[] = [...new Set([...barLines, ...changes.map(change => change.beat)])]
    .sort((a, b) => a - b)
    .map(beat => ({
      fromMs: (beat * 60_000) / loop.bpm,
      bar: Math.floor(beat / BEATS_PER_BAR) + 1,
      chord: changes.reduce((found, change) => (change.beat <= beat ? change : found)),
    }))
    .filter(({fromMs}) => !range || fromMs < range.bMs - ROUNDING_MS);
  const repeated = passages.slice(passages.indexOf(passageAt(passages, range?.aMs ?? 0)));
  return passages.map((passage, i) => ({
    ...passage,
    next: [...passages.slice(i), ...repeated].find(
      ({chord}) =>
        chord.semitones !== passage.chord.semitones || chord.quality !== passage.chord.quality,
    )?.chord,
  }));
}
