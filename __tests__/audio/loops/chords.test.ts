// The charts that the app shows, against the committed audio.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import FFT from 'fft.js';
import {Chord, Note} from 'tonal';
import {LOOPS} from '../../../loops/catalogue';
import {changesOf} from '../../../loops/chart';
import {cutOf} from '../../../loops/loop';
import {chordIn} from '../../../theory/chords';
import {samplesOf} from '../../../tools/loops/cycle';
import {runFfmpeg} from '../../../tools/loops/ffmpeg';
import {stemPath} from '../../../tools/loops/stemPath';

const RATE = 3000;
const STEP_SEC = 0.005;
const WITHIN_SEC = 0.05;

const range = (from, to) => Array.from({length: to - from}, (_, i) => from + i);
const sum = values => values.reduce((total, value) => total + value, 0);
const keysOf = (tones, from, to) => range(from, to).filter(key => tones.includes(key % 12));
const without = (tones, others) => tones.filter(tone => !others.includes(tone));

const fft = new FFT(1024);

/** For a stem: the levels of some MIDI keys, through a Hann window centred on a moment. */
function listenTo(loop, stem) {
  const {stdout} = runFfmpeg([
    '-i',
    stemPath(loop, stem),
    ...`-ac 1 -ar ${RATE} -f f32le -`.split(' '),
  ]);
  const samples = samplesOf(stdout);
  const [input, bins] = [new Float64Array(fft.size), fft.createComplexArray()];
  return (keys, sec, windowSec) => {
    const length = Math.round(windowSec * RATE);
    const from = Math.round((cutOf(loop).startSec + sec) * RATE - length / 2);
    input.fill(0);
    for (let i = 0; i < length; i++) {
      input[i] = samples[from + i] * (1 - Math.cos((2 * Math.PI * i) / length));
    }
    fft.realTransform(bins, input);
    return keys.map(key => {
      const bin = Math.round((Note.freq(Note.fromMidi(key)) * fft.size) / RATE);
      return Math.hypot(bins[2 * bin], bins[2 * bin + 1]);
    });
  };
}

/** How far from `sec` the nearest of the strong attacks around it lies. */
function attackOffset(levelsAt, sec) {
  const steps = range(-30, 31);
  const levels = steps.map(step => levelsAt(sec + step * STEP_SEC));
  const rises = levels.map((_, i) =>
    sum(
      (levels[i + 2] ?? []).map((level, key) =>
        Math.max(0, level - (levels[i - 2]?.[key] ?? level)),
      ),
    ),
  );
  const isStrongPeak = i =>
    rises[i] >= Math.max(...rises) / 3 &&
    rises[i] >= Math.max(...rises.slice(Math.max(0, i - 6), i + 7));
  return steps
    .filter((_, i) => isStrongPeak(i))
    .map(step => step * STEP_SEC)
    .sort((a, b) => Math.abs(a) - Math.abs(b))[0];
}

for (const loop of LOOPS) {
  test(`${loop.slug} changes chord when its chart says`, context => {
    const [band, bass] = ['band', 'bass'].map(stem => listenTo(loop, stem));
    const chords = changesOf(loop).map((change, i, all) => {
      const {rootName, quality} = chordIn(loop, change);
      const name = (rootName + quality).replace(/♭/g, 'b').replace(/♯/g, '#');
      return {
        name: `${name} at beat ${change.beat}`,
        tones: Chord.get(name).notes.map(Note.chroma),
        isPushed: !Number.isInteger(change.beat),
        fromSec: (change.beat * 60) / loop.bpm,
        toSec: ((all[i + 1]?.beat ?? loop.bars * 4) * 60) / loop.bpm,
      };
    });
    /** The share of the band's power that some tones have while a chord lasts. */
    const shareOf = (tones, {fromSec, toSec}) => {
      const keys = range(52, 84);
      const powers = range(1, Math.floor((toSec - fromSec) / 0.1)).flatMap(step =>
        band(keys, fromSec + step * 0.1, 0.2).map(level => level ** 2),
      );
      return sum(powers.filter((_, i) => tones.includes(keys[i % keys.length] % 12))) / sum(powers);
    };

    const offsets = chords.flatMap((chord, i) => {
      const before = chords.at(i - 1);
      const [come, gone] = [without(chord.tones, before.tones), without(before.tones, chord.tones)];
      if (come.length + gone.length === 0) {
        return [];
      }
      const fit = during => shareOf(come, during) - shareOf(gone, during);
      assert.ok(fit(chord) > fit(before), `The band does not move to ${chord.name}`);
      // A push is heard in the tones that are new, before the bass has moved.
      const offset = attackOffset(
        sec => [
          ...band(keysOf(chord.isPushed ? come : chord.tones, 55, 84), sec, 0.06),
          ...(chord.isPushed ? [] : bass(keysOf(chord.tones, 28, 55), sec, 0.06)),
        ],
        chord.fromSec,
      );
      assert.ok(Math.abs(offset) <= WITHIN_SEC, `${chord.name} is struck ${offset} s later`);
      return Math.round(offset * 1000);
    });
    context.diagnostic(
      `${offsets.length} changes, ${Math.min(...offsets)} to ${Math.max(...offsets)} ms`,
    );
  });
}
