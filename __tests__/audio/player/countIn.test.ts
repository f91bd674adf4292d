import {describeOnEngines, fileUrl} from '../support/engines';
import assert from 'node:assert/strict';
import {it} from 'node:test';
import {LOOPS} from '../../../loops/catalogue';
import {DEFAULT_EFFECTS} from '../../../records/effectSlot';
import {trackOf} from '../../../tools/loops/stemPath';
import {between, differenceDb, peak} from '../support/measure';
import {framesIn, noise, SAMPLE_RATE} from '../support/signals';
import type {Step} from './deck.scenes';
import {load, pace, playDeck} from './playDeck';

/** The filter would take the edge off the ticks. */
const EFFECTS = DEFAULT_EFFECTS.filter(slot => slot.kind !== 'filter');
const BEATS = Array.from({length: 8}, (_, n) => 700 + 500 * n);

/** A tick of noise on each beat. */
function ticks() {
  const song = new Float32Array(framesIn(4.5));
  BEATS.forEach(ms => song.set(noise(0.01), framesIn(ms / 1000)));
  return song;
}

/** When sound begins after each silence, in ms. */
function onsetsMs(samples: Float32Array) {
  const onsets: number[] = [];
  let last = -Infinity;
  samples.forEach((sample, i) => {
    if (Math.abs(sample) > 0.05) {
      if (i - last > framesIn(0.1)) {
        onsets.push((1000 * i) / SAMPLE_RATE);
      }
      last = i;
    }
  });
  return onsets;
}

function assertEven(onsets: number[], beatMs: number) {
  const slips = onsets.map((ms, n) => ms - onsets[0] - n * beatMs);
  assert.ok(Math.max(...slips) - Math.min(...slips) <= 3, slips.join(' '));
}

describeOnEngines('Count-in', engine => {
  const song = (): Step[] => [load(engine, ticks()), ['setTempo', 120, BEATS]];

  for (const speedPct of [50, 100, 150]) {
    it(`leads into the next beat at ${speedPct} %, and not between passes`, async () => {
      const beatMs = 50_000 / speedPct;
      for (const aMs of [1200, 1030]) {
        const {left} = await playDeck(engine, [
          ...song(),
          pace(speedPct),
          ['setRange', {aMs, bMs: aMs + 1000}],
          ['seek', aMs],
          0.1,
          ['play', true],
          (7.6 * beatMs) / 1000,
        ]);
        assert.equal(onsetsMs(left).length, 8);
        assertEven(onsetsMs(left), beatMs);
      }
    });

    it(`leads into a loop's first beat at ${speedPct} %`, async () => {
      const [loop] = LOOPS;
      const beatMs = 60_000 / loop.bpm;
      const {left} = await playDeck(engine, [
        ['load', trackOf(loop, path => fileUrl(engine, path))],
        ['setTempo', loop.bpm, [0, beatMs]],
        pace(speedPct),
        0.1,
        ['play', true],
        (0.45 * beatMs) / speedPct,
      ]);
      const onsets = onsetsMs(left).slice(0, 5);
      assert.equal(onsets.length, 5);
      assertEven(onsets, (100 * beatMs) / speedPct);
    });
  }

  it('holds the playhead during the count, and counts afresh on a restart or a new speed', async () => {
    const {left, result} = await playDeck(engine, [
      ...song(),
      ['play'],
      0.4,
      ['seek', 1200],
      ['play', true],
      0.8,
      ['positionMs'],
      pace(125),
      2.2,
    ]);
    assert.equal(result.positions[0].ms, 1200);
    assert.equal(onsetsMs(left).length, 2 + 6);
    assertEven(onsetsMs(left).slice(2), 400);
  });

  it('stops with a pause, and is left out where no beat is known', async () => {
    const {left} = await playDeck(engine, [
      ...song(),
      ['play', true],
      0.3,
      ['pause'],
      ['setTempo', 120],
      ['seek', 1200],
      1,
      ['play', true],
      0.3,
    ]);
    assert.equal(peak(between(left, 0.1, 1.3)), 0);
    assert.ok(onsetsMs(left)[1] - 1300 <= 60);
  });

  it('is dry, and in time with the song, whatever effects are on', async () => {
    const play = async (enabled: boolean) => {
      const {left} = await playDeck(engine, [
        ...song(),
        ['setEffects', EFFECTS.map(slot => ({...slot, enabled}))],
        ['play'],
        0.3,
        ['seek', 1200],
        ['play', true],
        2.1,
      ]);
      assertEven(onsetsMs(left), 500);
      const start = framesIn(onsetsMs(left)[0] / 1000);
      return left.subarray(start, start + framesIn(1.9));
    };
    assert.ok(differenceDb(await play(true), await play(false)) < -60);
  });
});
