import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {analyse} from '../../../analysis/analyse';
import {noise, SAMPLE_RATE} from '../support/signals';
import {analysed, chords, clicks, drums, joined, keyShown, MAJOR_CADENCE, song} from './music';

const silence = seconds => new Float32Array(seconds * SAMPLE_RATE);
const scaled = (samples, gain) => samples.map(sample => sample * gain);
const music = song(98, 30);

function assertFound(channels, rate = SAMPLE_RATE) {
  const found = analysed(channels, rate);
  assert.equal(keyShown(found), '9 minor');
  assert.ok(Math.abs(found.bpm! - 98) <= 0.25, `${found.bpm} BPM`);
}

describe('a song in A minor at 98 BPM is found', () => {
  const none = silence(30);
  const inverted = scaled(music, -1);
  const layouts = {
    'in mono': [music],
    'in stereo': [music, music],
    'with its channels out of phase': [music, inverted],
    'on the right only': [none, music],
    'out of phase in a second pair': [none, none, music, inverted],
    'in the centre of six channels': [none, none, music, none, none, none],
    'at 60 dB down': [scaled(music, 0.001)],
    'over a constant offset': [music.map(sample => sample + 0.2)],
    'with broken samples': [
      music.map((sample, n) => (n % 300000 === 0 ? [NaN, Infinity][(n / 300000) % 2] : sample)),
    ],
  };
  for (const [name, channels] of Object.entries(layouts)) {
    it(name, () => assertFound(channels));
  }

  it('at any sample rate', () => {
    [8000, 16000, 22050, 32000, 44100, 96000].forEach(rate =>
      assertFound([song(98, 20, rate)], rate),
    );
  });

  it('after ten minutes of silence', () => assertFound([joined(silence(600), music)]));
  it('between long stretches of hiss', () =>
    assertFound([joined(noise(120, 0.001), music, noise(60, 0.001))]));
  it('on both sides of a long gap', () => assertFound([joined(music, silence(200), music)]));

  it('behind an introduction in another key and tempo', () => {
    const intro = [drums(140, 20), chords(MAJOR_CADENCE, {seconds: 30, semitones: 3})];
    assertFound([joined(...intro, ...Array(6).fill(music))]);
  });
});

describe('with little to go on', () => {
  it('silence and an empty file have neither key nor tempo', () => {
    for (const samples of [silence(0), silence(1), silence(100)]) {
      assert.deepEqual(analysed([samples]), {
        key: null,
        bpm: null,
        keyGuesses: [],
        bpmGuesses: [],
        cents: null,
      });
    }
  });

  it('one second has the key of its chord and no tempo', () => {
    const found = analysed([music.subarray(0, SAMPLE_RATE)]);
    assert.deepEqual([found.key?.keyRoot, found.key?.mode, found.bpm], [9, 'minor', null]);
  });

  it('a few samples have no tempo, and no key to trust', () => {
    for (const frames of [1, 2, 9, 100, 433, 1000, 2000]) {
      const found = analysed([music.subarray(0, frames)]);
      assert.deepEqual([keyShown(found), found.bpm], ['uncertain', null], `${frames} frames`);
    }
  });

  it('clicks are found after a long silence', () => {
    const {bpm} = analysed([joined(silence(200), clicks(98, 15))]);
    assert.ok(Math.abs(bpm! - 98) <= 0.25, `${bpm} BPM`);
  });
});

describe('the slices', () => {
  const progressOf = samples => [...analyse({sampleRate: SAMPLE_RATE, channels: [samples]})];

  it('report progress from 0 to 1 in small steps, never backwards', () => {
    const steps = progressOf(music);
    assert.deepEqual([steps[0], steps.at(-1)], [0, 1]);
    steps
      .slice(1)
      .forEach((step, n) => assert.ok(step > steps[n] - 1e-9 && step < steps[n] + 0.05));
  });

  it('are no more for 15 minutes than for 4', () => {
    const [short, long] = [8, 30].map(count => progressOf(joined(...Array(count).fill(music))));
    assert.equal(long.length, short.length);
  });

  it('leave the samples as they were, and no trace of a cancelled run', () => {
    const copy = music.slice();
    const before = analysed([copy]);
    const cancelled = analyse({sampleRate: SAMPLE_RATE, channels: [noise(30)]});
    Array.from({length: 100}, () => cancelled.next());
    assert.deepEqual(analysed([copy]), before);
    assert.deepEqual(copy, music);
  });
});
