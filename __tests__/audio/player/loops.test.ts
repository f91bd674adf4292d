import {describeOnEngines, fileUrl} from '../support/engines';
import assert from 'node:assert/strict';
import {join} from 'node:path';
import {it} from 'node:test';
import {LOOPS} from '../../../loops/catalogue';
import {cutOf, PAD_SEC, stemFile} from '../../../loops/loop';
import {ROOT} from '../../../tools/engine/paths';
import {between, clickTimes, differenceDb, peak, toneLevelDb} from '../support/measure';
import {signal, tone} from '../support/signals';
import type {Step} from './deck.scenes';
import {encode} from './encode';
import {markers, markerTimes, quietest, spacingSec} from './markers';
import {load, pace, playDeck, wavUrl, writeWav} from './playDeck';

const PASS_SEC = 0.6;

describeOnEngines('Loops and stems', engine => {
  const mp3Url = (name: string, ...channels: Float32Array[]) =>
    fileUrl(engine, encode(name, '-i', writeWav(channels), '-ar', '44100', '-b:a', '192k'));

  const repeats: Record<string, () => Step[]> = {
    // The tone is a quarter of a cycle out at the seam.
    'an A–B range': () => [
      load(engine, tone(120.4167, 3), markers(3, 1.3, 9)),
      ['setRange', {aMs: 1000, bMs: 1600}],
      ['seek', 1000],
    ],
    'a whole MP3 loop': () => {
      const seconds = PASS_SEC + 2 * PAD_SEC;
      const url = mp3Url('loop.mp3', tone(120, seconds), markers(seconds, PAD_SEC + 0.3, 9));
      return [['load', {url, cut: {startSec: PAD_SEC, lengthSec: PASS_SEC}}]];
    },
  };
  for (const [what, setUp] of Object.entries(repeats)) {
    for (const speedPct of [50, 100, 150]) {
      it(`repeats ${what} thirty times at ${speedPct} % with no gap, click or drift`, async () => {
        const passSec = (PASS_SEC * 100) / speedPct;
        const steps: Step[] = [...setUp(), pace(speedPct), ['play'], 31 * passSec + 0.4];
        const {left, right} = await playDeck(engine, steps);
        assert.deepEqual(clickTimes(left), []);
        assert.ok(quietest(between(left, 0.5)) > 0.15, `dips to ${quietest(between(left, 0.5))}`);
        const times = markerTimes(right).slice(0, 31);
        assert.equal(times.length, 31);
        const slips = times.map((time, n) => Math.abs(time - times[0] - n * passSec));
        assert.ok(Math.max(...slips) < (speedPct === 100 ? 0.0001 : 0.05), slips.join(' '));
      });
    }
  }

  for (const loop of LOOPS.slice(0, 3)) {
    it(`joins the end of ${loop.title} to its start as the music itself goes on`, async () => {
      const [url, bassUrl] = (['band', 'bass'] as const).map(stem =>
        fileUrl(engine, join(ROOT, 'loops/audio', stemFile(loop, stem))),
      );
      const cut = cutOf(loop);
      const fromMs = Math.round(cut.lengthSec * 1000) - 100;
      const [looped, straight] = [
        await playDeck(engine, [['load', {url, bassUrl, cut}], ['seek', fromMs], ['play'], 0.25]),
        await playDeck(engine, [
          ['load', {url, bassUrl}],
          ['seek', fromMs + PAD_SEC * 1000],
          ['play'],
          0.25,
        ]),
      ];
      // What is left is the encoder's noise, which differs between the two copies.
      const db = differenceDb(between(looped.left, 0.09), between(straight.left, 0.09));
      assert.ok(db < -15, `${db} dB`);
    });
  }

  for (const speedPct of [100, 150]) {
    it(`acceptance 7: plays into A at 10 s and cycles back from B at 20 s, at ${speedPct} %`, async () => {
      const song = markers(22, 9.5, 99);
      song.set(markers(1, 0.5, 99), 10 * 48000);
      song.set(markers(1, 0.5, 99), 20 * 48000);
      const rate = speedPct / 100;
      const {left, result} = await playDeck(engine, [
        load(engine, song),
        pace(speedPct),
        ['seek', 9000],
        ['setRange', {aMs: 10000, bMs: 20000}],
        ['play'],
        13 / rate,
        ['positionMs'],
      ]);
      const times = markerTimes(left).map(time => time * rate);
      assert.deepEqual(
        times.map(time => Math.round((time - times[0]) * 5) / 5),
        [0, 1, 11],
      );
      const heardMs = 10500 + (13 - times[2]) * 1000;
      assert.ok(Math.abs(result.positions[0].ms - heardMs) < 50);
    });
  }

  it('loops a range from the first sample to the last without a click', async () => {
    const song = signal(0.7, time => 0.25 * Math.cos(2 * Math.PI * 111 * time));
    const steps: Step[] = [load(engine, song), ['setRange', {aMs: 0, bMs: 700}], ['play'], 3];
    const {left} = await playDeck(engine, steps);
    assert.deepEqual(clickTimes(left), []);
    assert.ok(quietest(left) > 0.2);
  });

  it('jumps to A when B is set behind it, and plays on once the range is cleared', async () => {
    const {result} = await playDeck(engine, [
      load(engine, tone(111, 4)),
      ['samples'],
      ['play'],
      2,
      ['setRange', {aMs: 500, bMs: 1500}],
      ['positionMs'],
      ['samples'],
      0.5,
      ['setRange', null],
      2,
      ['positionMs'],
    ]);
    assert.equal(result.positions[0].ms, 500);
    assert.ok(Math.abs(result.positions[1].ms - 3000) < 50);
    assert.deepEqual(result.samples[1], result.samples[0]);
  });

  for (const [speedPct, semitones] of [
    [100, 0],
    [75, -2],
  ]) {
    it(`acceptance 8: mute takes the bass out and leaves the band in time, at ${speedPct} %`, async () => {
      const track = {
        url: wavUrl(engine, tone(280, 3, 0.1), markers(3, 0.25, 0.5)),
        bassUrl: wavUrl(engine, tone(56, 3, 0.1), tone(56, 3, 0)),
        cut: {startSec: 0.5, lengthSec: 2},
      };
      const play = (muted: boolean) =>
        playDeck(engine, [
          ['load', track],
          pace(speedPct, semitones),
          ['play'],
          2,
          pace(speedPct, semitones, muted),
          2,
          pace(speedPct, semitones),
          2,
        ]);
      const [muting, steady] = [await play(true), await play(false)];
      const db = (hz: number, fromSec: number) =>
        toneLevelDb(between(muting.left, fromSec, fromSec + 1.4), hz * 2 ** (semitones / 12));
      assert.ok(Math.abs(db(56, 0.6) + 20) < 1.5, `the bass is at ${db(56, 0.6)} dB`);
      assert.ok(db(56, 0.6) - db(56, 2.1) >= 60, `muted by ${db(56, 0.6) - db(56, 2.1)} dB`);
      assert.ok(Math.abs(db(280, 2.1) + 20) < 1.5);
      assert.ok(Math.abs(db(56, 4.1) + 20) < 1.5);
      assert.ok(differenceDb(muting.right, steady.right) < -60);
      assert.deepEqual(clickTimes(muting.left), []);
    });
  }

  const echo = {
    kind: 'delay',
    enabled: true,
    bpmSync: true,
    params: {feedbackPct: 60, mixPct: 100},
  } as const;

  it('syncs a delay to the tempo at the speed played', async () => {
    const {left} = await playDeck(engine, [
      load(engine, markers(4, 0.2, 99)),
      ['setTempo', 120],
      ['setEffects', [echo]],
      pace(60),
      ['play'],
      3.5,
    ]);
    const spacing = spacingSec(markerTimes(left).slice(0, 3));
    assert.ok(Math.abs(spacing - 0.831) < 0.004, `${spacing} s`);
  });

  it('lets echoes ring through a pause, but not into the next song', async () => {
    const {left} = await playDeck(engine, [
      load(engine, markers(4, 0.2, 99)),
      ['setTempo', 120],
      ['setEffects', [echo]],
      ['play'],
      0.4,
      ['pause'],
      0.6,
      load(engine, tone(110, 2, 0)),
      ['play'],
      1.5,
    ]);
    assert.ok(peak(between(left, 0.6, 0.8)) > 0.1);
    assert.ok(peak(between(left, 1.15)) < 0.001);
  });
});
