import {describeOnEngines} from '../support/engines';
import assert from 'node:assert/strict';
import {it} from 'node:test';
import {
  between,
  centsBetween,
  clickTimes,
  differenceDb,
  frequencyHz,
  peak,
  toneLevelDb,
} from '../support/measure';
import {noise, seededRandom, signal, tone} from '../support/signals';
import type {Step} from './deck.scenes';
import {markers, markerTimes, playheadErrorsMs, quietest, spacingSec} from './markers';
import {load, pace, playDeck, wavUrl} from './playDeck';
import {centsOff, EVERY_SETTING, type Setting} from './tuning';

const CORNERS: Setting[] = [
  [50, -6],
  [50, 6],
  [150, -6],
  [150, 6],
  [60, -2],
  [60, -5],
];

describeOnEngines('Speed and pitch', engine => {
  const onPhone = engine === 'phone';

  it('gives out exactly what came in at 100 % and 0', async () => {
    const song = [noise(1, 0.9, 1), noise(1, 0.9, 2)];
    const {left, right} = await playDeck(engine, [load(engine, ...song), ['play'], 1]);
    assert.equal(differenceDb(left, song[0]), -Infinity);
    assert.equal(differenceDb(right, song[1]), -Infinity);
  });

  it('turns a song that passes full scale down, without clipping or crackle', async () => {
    const song = signal(2, time => Math.min(1.4, 2 * time) * Math.sin(2 * Math.PI * 55 * time));
    const {left} = await playDeck(engine, [load(engine, song), ['play'], 1.9]);
    assert.deepEqual(clickTimes(left), []);
    assert.ok(peak(left) > 0.99 && peak(left) <= 1, `peaks at ${peak(left)}`);
    assert.ok(toneLevelDb(between(left, 0.9), 165) < -40);
  });

  // On the phone every setting is tried with one of the tones. The benchmark tries all with all.
  const tones = onPhone ? [31, 41.2, 55, 110, 440] : [31, 41.2, 440];
  tones.forEach((hz, turn) => {
    it(`keeps ${hz} Hz within 5 cents`, async () => {
      const share = EVERY_SETTING.filter((_, n) => onPhone && n % tones.length === turn);
      const settings = [...CORNERS, ...share];
      (await centsOff(engine, hz, settings)).forEach((cents, n) =>
        assert.ok(Math.abs(cents) <= 5, `${cents} cents at ${settings[n]}`),
      );
    });
  });

  for (const [speedPct, semitones] of [
    [50, 0],
    [100, 2],
    [55, -6],
    [145, 6],
  ]) {
    it(`acceptance 6: at ${speedPct} % and ${semitones}, tempo and pitch are each as set`, async () => {
      const url = wavUrl(engine, tone(110, 3), markers(3, 0.5, 1));
      const {left, right} = await playDeck(engine, [
        ['load', {url, cut: {startSec: 1, lengthSec: 1}}],
        pace(speedPct, semitones),
        ['play'],
        20,
      ]);
      const tempo = 100 / spacingSec(markerTimes(right).slice(0, -1)) / speedPct;
      assert.ok(Math.abs(tempo - 1) <= 0.0005, `tempo is off by a factor of ${tempo}`);
      const cents = centsBetween(frequencyHz(between(left, 1)), 110) - 100 * semitones;
      assert.ok(Math.abs(cents) <= 5, `${cents} cents`);
    });
  }

  for (const speedPct of [50, 100, 150]) {
    it(`brings a song that is 40 cents flat into tune at ${speedPct} %`, async () => {
      const {left} = await playDeck(engine, [
        load(engine, tone(110 * 2 ** (-40 / 1200), 3)),
        ['setPlayback', {speedPct, pitchSemitones: 0, tuneCents: 40, bassMuted: false}],
        ['play'],
        1.5,
      ]);
      assert.ok(Math.abs(centsBetween(frequencyHz(between(left, 0.3)), 110)) <= 1);
    });
  }

  const playheadRuns = onPhone
    ? [
        [300, 55, -5],
        [300, 145, 5],
        [10, 50, 6],
        [10, 150, -6],
        [10, 100, 0],
      ]
    : [
        [10, 50, -6],
        [10, 150, 6],
        [10, 100, 0],
      ];
  for (const [seconds, speedPct, semitones] of playheadRuns) {
    it(`keeps the playhead within 10 ms for ${seconds} s at ${speedPct} % and ${semitones}`, async () => {
      const errors = await playheadErrorsMs(engine, seconds, speedPct, semitones);
      assert.ok(errors.length >= (seconds * speedPct) / 100 - 3);
      assert.ok(
        errors.every(ms => Math.abs(ms) <= 10),
        errors.map(Math.round).join(' '),
      );
    });
  }

  it('plays on through changes of speed and pitch without a gap or a lost beat', async () => {
    const changes = [pace(60), pace(60, -3), pace(100), pace(150, 4), pace(100, 1), pace(100)];
    const {left, right, result} = await playDeck(engine, [
      load(engine, noise(12), markers(12, 0.25, 0.5)),
      ['play'],
      ...changes.flatMap((change): Step[] => [1, change]),
      1.2,
      ['pause'],
      ['positionMs'],
    ]);
    assert.ok(quietest(left) > 0.05);
    const beats = (result.positions[0].ms - 250) / 500 + 1;
    assert.ok(Math.abs(markerTimes(right).length - beats + 0.5) < 0.7);
  });

  it('never clicks or doubles, however fast the controls are worked', async () => {
    const random = seededRandom(7);
    const pick = <Item>(...items: Item[]) => items[Math.floor(random() * items.length)];
    const action = (): Step => {
      const aMs = random() * 4000;
      return pick<Step>(
        ['play'],
        ['play'],
        ['pause'],
        ['seek', aMs],
        ['setRange', pick(null, {aMs, bMs: aMs + 600})],
        pace(100),
        pace(pick(50, 80, 150), pick(-6, 0, 6)),
      );
    };
    const {left} = await playDeck(engine, [
      load(
        engine,
        signal(40, time => Math.min(1, 20 * time) * 0.25 * Math.sin(2 * Math.PI * 173 * time)),
      ),
      ...Array.from({length: 150}, (): Step[] => [action(), pick(0, 0.01, 0.04, 0.15, 0.5)]).flat(),
      ['pause'],
      0.5,
    ]);
    assert.deepEqual(clickTimes(left), []);
    assert.ok(peak(left) > 0.24 && peak(left) < 0.35, `peak ${peak(left)}`);
    assert.equal(peak(left.subarray(-4800)), 0);
  });

  for (const [speedPct, semitones] of [
    [100, 0],
    [50, 6],
    [150, -6],
  ]) {
    it(`plays a song to its last note at ${speedPct} % and ${semitones}, then rests at 0`, async () => {
      const {left, result} = await playDeck(engine, [
        load(engine, markers(1.1, 0.06, 0.5)),
        pace(speedPct, semitones),
        ['play'],
        3.2,
        ['positionMs'],
      ]);
      const times = markerTimes(left);
      assert.equal(times.length, 3);
      assert.equal(result.endedAtSec.length, 1);
      const waitSec = result.endedAtSec[0] - times[2];
      assert.ok(waitSec > 0.03 && waitSec < 0.3, `ended ${waitSec} s after the last note`);
      assert.equal(result.positions[0].ms, 0);
    });
  }

  it('stays where it was paused or sought, and within the song', async () => {
    const {result} = await playDeck(engine, [
      load(engine, tone(110, 3)),
      ['play'],
      1,
      ['pause'],
      1,
      ['positionMs'],
      ...[2000, -5, NaN, 9000].flatMap((ms): Step[] => [['seek', ms], ['positionMs']]),
    ]);
    assert.deepEqual(
      result.positions.map(({ms}) => ms),
      [1000, 2000, 0, 0, 3000],
    );
  });
});
