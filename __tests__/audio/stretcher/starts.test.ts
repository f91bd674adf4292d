import {describeOnEngines} from '../support/engines';
import assert from 'node:assert/strict';
import {it} from 'node:test';
import type {Step} from '../player/deck.scenes';
import {load, pace, playDeck} from '../player/playDeck';
import {between, levelDb} from '../support/measure';
import {hitBetween, span, treble} from './measures';
import {synthesise} from './music';

/** The same kick, snare and bass note twice a second, from the very first sample. */
const starts = [0, 0.5, 1, 1.5, 2, 2.5];
const SONG = synthesise({
  seconds: 3,
  notes: starts.map(at => ({
    at,
    note: 33,
    length: 0.3,
    level: 0.15,
    partials: 8,
    decay: 1,
    phase: 0,
  })),
  hits: starts.flatMap(at => (['kick', 'snare'] as const).map(kind => ({at, kind, seed: 1}))),
});

/** The last call of each comes after 0.4 s. */
const WAYS: Record<string, Step[]> = {
  'play from the top': [0.4, ['play']],
  'play from A': [['setRange', {aMs: 1000, bMs: 2400}], ['seek', 1000], 0.4, ['play']],
  'a seek while playing': [['seek', 1100], ['play'], 0.4, ['seek', 500]],
};

describeOnEngines('The first note', engine => {
  for (const [speedPct, semitones] of [
    [100, 0],
    [60, 0],
    [50, 6],
    [150, -6],
  ]) {
    it(`is whole and prompt at ${speedPct} % and ${semitones}`, async () => {
      for (const [way, steps] of Object.entries(WAYS)) {
        const {left} = await playDeck(engine, [
          load(engine, ...SONG),
          pace(speedPct, semitones),
          ...steps,
          1.3,
        ]);
        const cells = treble(left);
        const first = hitBetween(cells, 425, 600);
        const later = first + Math.round(50_000 / speedPct);
        assert.ok(first - 400 <= 60, `${way}: sounds after ${first - 400} ms`);
        assert.ok(Math.abs(hitBetween(cells, later - 50, later + 50) - later) <= 1, way);
        const crackDb =
          10 * Math.log10(span(cells, first - 1, first + 7) / span(cells, later - 1, later + 7));
        const body = (ms: number) => levelDb(between(left, ms / 1000, ms / 1000 + 0.04));
        assert.ok(Math.abs(crackDb) <= 1, `${way}: its crack is off by ${crackDb} dB`);
        assert.ok(
          Math.abs(body(first) - body(later)) <= 1,
          `${way}: ${body(first) - body(later)} dB`,
        );
      }
    });
  }
});
