// How a stretcher treats a mix of bass, a major chord and drums.
import type {Engine} from '../../../tools/engine/rig';
import {between, peak, toneLevelDb} from '../support/measure';
import {framesIn, seededRandom, signal} from '../support/signals';
import {load, pace, playDeck} from './playDeck';

const HITS = 8;
const HIT_EVERY_SEC = 0.487;
const FIRST_HIT_SEC = 0.3;
const SONG_SEC = FIRST_HIT_SEC + HITS * HIT_EVERY_SEC;

const above = (hz: number, semitones: number) => hz * 2 ** (semitones / 12);

function mix(bassHz: number, rootHz: number) {
  const random = seededRandom(3);
  return signal(SONG_SEC, time => {
    const sine = (hz: number) => Math.sin(2 * Math.PI * hz * time);
    const sinceHit = time < FIRST_HIT_SEC ? 1 : (time - FIRST_HIT_SEC) % HIT_EVERY_SEC;
    const chord = sine(rootHz) + sine(above(rootHz, 4)) + sine(above(rootHz, 7));
    const drum = (2 * random() - 1) * Math.exp(-sinceHit / 0.004);
    return 0.2 * sine(bassHz) + 0.08 * sine(2 * bassHz) + 0.1 * chord + 0.4 * drum;
  });
}

/** How far from `hz` the strongest component within 150 cents lies. */
function centsFrom(samples: Float32Array, hz: number) {
  const sparse = samples.filter((_, i) => i % 32 === 0);
  const levels = Array.from({length: 301}, (_, n) =>
    toneLevelDb(sparse, 32 * above(hz, (n - 150) / 100)),
  );
  return Math.abs(levels.indexOf(Math.max(...levels)) - 150);
}

/** Counts bursts of treble that reach a quarter of the loudest one. */
function countHits(samples: Float32Array) {
  const treble = samples.map((sample, i) =>
    i < 2 ? 0 : sample - 2 * samples[i - 1] + samples[i - 2],
  );
  const threshold = peak(treble) / 4;
  let [count, last] = [0, -Infinity];
  treble.forEach((sample, i) => {
    if (Math.abs(sample) > threshold) {
      count += i - last > framesIn(0.004) ? 1 : 0;
      last = i;
    }
  });
  return count;
}

export async function stretchMix(engine: Engine, speedPct: number, bassHz: number, rootHz: number) {
  const seconds = (SONG_SEC * 100) / speedPct;
  const steps = [
    load(engine, mix(bassHz, rootHz)),
    pace(speedPct),
    ['play'] as ['play'],
    seconds + 0.1,
  ];
  const {left} = await playDeck(engine, steps);
  const steady = between(left, 0.6);
  return {
    bassCents: centsFrom(steady, bassHz),
    thirdCents: centsFrom(steady, above(rootHz, 4)),
    copies: countHits(left) / HITS,
  };
}

/** The chord in each of the twelve keys, over its root from low E up. */
export async function stretchEveryKey(engine: Engine, speedPct: number) {
  const results = [];
  for (let key = 0; key < 12; key++) {
    results.push(await stretchMix(engine, speedPct, above(41.2, key), above(164.8, key)));
  }
  return results;
}
