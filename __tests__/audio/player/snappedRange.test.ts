import '../support/engines';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {LOOPS} from '../../../loops/catalogue';
import {placeOn, playedRange} from '../../../records/abLoop';
import {trackOf} from '../../../tools/loops/stemPath';
import {framesIn, SAMPLE_RATE} from '../support/signals';
import type {Step} from './deck.scenes';
import {pace, playDeck} from './playDeck';

const [FIRST_BEAT, BEATS, PASSES] = [8, 8, 4];
const LATE_MS = 140;
const REACH = framesIn(0.002);

/** How steeply the treble rises at each frame, which peaks on a drum's attack. */
function steepness(samples: Float32Array) {
  const sums = new Float64Array(samples.length);
  for (let i = 1; i < samples.length; i++) {
    sums[i] = sums[i - 1] + Math.abs(samples[i] - samples[i - 1]);
  }
  return sums.map((sum, i) => Math.max(0, sums[i + REACH] - 2 * sum + sums[i - REACH]) || 0);
}

/** How long after `beatSec` its attack comes: the band does not play dead on the grid. */
function lagSec(song: Float64Array, beatSec: number) {
  const around = song.subarray(framesIn(beatSec - 0.02), framesIn(beatSec + 0.02));
  return around.indexOf(Math.max(...around)) / SAMPLE_RATE - 0.02;
}

/** The time near `nearSec` at which `heard` has the attack that `song` has at `songSec`. */
function attackSec(heard: Float64Array, nearSec: number, song: Float64Array, songSec: number) {
  const attack = song.subarray(framesIn(songSec - 0.01), framesIn(songSec + 0.02));
  let [best, most] = [0, 0];
  for (let at = framesIn(nearSec - 0.04); at < framesIn(nearSec + 0.04); at += 4) {
    const from = at - framesIn(0.01);
    const match = attack.reduce((sum, value, i) => sum + value * heard[from + i], 0);
    [best, most] = match > most ? [at, match] : [best, most];
  }
  return best / SAMPLE_RATE;
}

// Beats of 500, 444.44 and 666.67 ms: the last two fall between whole milliseconds.
for (const slug of ['night-shift-funk', 'boxcar-boogie', 'back-alley-blues']) {
  const loop = LOOPS.find(each => each.slug === slug);
  const beatSec = 60 / loop.bpm;
  const beats = Array.from({length: 4 * loop.bars + 1}, (_, n) => 1000 * n * beatSec);
  const [aMs, bMs] = [FIRST_BEAT, FIRST_BEAT + BEATS].map(n =>
    placeOn({durationMs: Math.round(beats.at(-1)), beats}, beats[n] + LATE_MS),
  );
  const range = playedRange({songId: loop.id, aMs, bMs, enabled: true}, beats);
  const play = (...steps: Step[]) => playDeck('phone', [['load', trackOf(loop)], ...steps]);

  for (const speedPct of [50, 100, 150]) {
    test(`two bars of ${loop.title}, marked late and snapped, keep the beat at ${speedPct} %`, async t => {
      const song = steepness((await play(['play'], bMs / 1000)).left);
      const heardBeatSec = (beatSec * 100) / speedPct;
      /** Plays from a beat before A, and tells how late the nth beat from A is heard. */
      const lateness = async (looped: typeof range, beatCount: number) => {
        const {left} = await play(
          pace(speedPct),
          ['setRange', looped],
          ['seek', beats[FIRST_BEAT - 1]],
          ['play'],
          (beatCount + 2) * heardBeatSec,
        );
        const heard = steepness(left);
        return (n: number) => {
          const songSec = (FIRST_BEAT + (n % BEATS)) * beatSec;
          const lag = lagSec(song, songSec);
          const dueSec = (n + 1) * heardBeatSec + (lag * 100) / speedPct;
          return attackSec(heard, dueSec, song, songSec + lag) - dueSec;
        };
      };
      // Against the same beats with no range: a band's hits lie milliseconds apart, and keep that
      // spacing at any speed, so which of them is taken for the beat would otherwise count too.
      const straight = await lateness(null, BEATS);
      const looped = await lateness(range, PASSES * BEATS);
      const slipsMs = Array.from({length: PASSES}, (_, pass) => (pass + 1) * BEATS)
        .flatMap(seam => [seam - 1, seam])
        .map(n => 1000 * (looped(n) - straight(n % BEATS)));
      const report = `Slips of ${slipsMs.map(slip => slip.toFixed(2)).join(', ')} ms`;
      t.diagnostic(report);
      assert.ok(Math.max(...slipsMs.map(Math.abs)) <= 3, report);
    });
  }
}
