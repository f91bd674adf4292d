// How a stretcher treats a mix of bass, a major chord and drums.
import type {Engine} from '../../../tools/engine/rig';
import {between, peak, toneLevelDb} from '../support/measure';
import {framesIn, SAMPLE_RATE, seededRandom, signal} from '../support/signals';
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

/** When each burst of treble begins that reaches a quarter of the loudest one, in seconds. */
function hitTimes(samples: Float32Array) {
  const treble = samples.map((sample, i) =>
    i < 2 ? 0 : sample - 2 * samples[i - 1] + samples[i - 2],
  );
  const threshold = peak(treble) / 4;
  const times: number[] = [];
  let last = -Infinity;
  treble.forEach((sample, i) => {
    if (Math.abs(sample) > threshold) {
      if (i - last > framesIn(0.004)) {
        times.push(i / SAMPLE_RATE);
      }
      last = i;
    }
  });
  return times;
}

export async function stretchMix(
  engine: Engine,
  speedPct: number,
  bassHz: number,
  rootHz: number,
  semitones = 0,
) {
  const seconds = (SONG_SEC * 100) / speedPct;
  const {left, result} = await playDeck(engine, [
    load(engine, mix(bassHz, rootHz)),
    pace(speedPct, semitones),
    ['play'],
    1,
    ['positionMs'],
    seconds - 0.9,
  ]);
  const [{atSec, ms}] = result.positions;
  const hits = hitTimes(left);
  const steady = between(left, 0.6);
  return {
    bassCents: centsFrom(steady, above(bassHz, semitones)),
    thirdCents: centsFrom(steady, above(rootHz, 4 + semitones)),
    copies: hits.length / HITS,
    /** The playhead less the song time of each hit as it sounds, if each sounds once. */
    playheadErrorsMs: hits.map(
      (sec, n) => ms + (sec - atSec) * speedPct * 10 - (FIRST_HIT_SEC + n * HIT_EVERY_SEC) * 1000,
    ),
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
