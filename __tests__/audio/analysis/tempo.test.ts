import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {noise, SAMPLE_RATE, tone} from '../support/signals';
import {analysed, CLICKS, clicks, drums, mixed, song} from './music';

function assertTempo(samples, bpm, rate = SAMPLE_RATE) {
  const found = analysed([samples], rate).bpm;
  assert.ok(found && Math.abs(found - bpm) <= 0.25, `${bpm} BPM at ${rate} Hz read as ${found}`);
}

describe('the tempo, within 0.25 BPM', () => {
  for (const [name, click] of Object.entries(CLICKS)) {
    it(`of ${name}s from 60 to 200 BPM`, () => {
      for (let step = 0; step <= 53; step++) {
        const bpm = 60 + (140 * step) / 53;
        for (const rate of [44100, 48000]) {
          assertTempo(clicks(bpm, 10 + (step % 3) * 5, click, rate), bpm, rate);
        }
      }
    });
  }

  it('of a metronome that accents each bar, over hiss', () => {
    for (let bpm = 60; bpm <= 200; bpm += 10) {
      assertTempo(mixed(clicks(bpm, 20), clicks(bpm / 4, 20), noise(20, 0.01)), bpm);
    }
  });

  it('of a rock beat, with chords and without', () => {
    for (const bpm of [80, 90, 98, 110, 123.4, 130, 140]) {
      assertTempo(song(bpm, 20), bpm);
      assertTempo(drums(bpm, 20, 2), bpm);
    }
  });
});

it('the guesses start with the tempo, and hold both sides of three against two', () => {
  for (const slow of [80, 99, 110]) {
    const {bpm, bpmGuesses} = analysed([mixed(clicks(slow, 20), clicks(1.5 * slow, 20))]);
    assert.equal(bpmGuesses[0], bpm);
    for (const played of [slow, 1.5 * slow]) {
      const near = bpmGuesses.filter(guess => Math.abs(guess - played) < 0.5);
      assert.equal(near.length, 1, `${played} BPM among ${bpmGuesses}`);
    }
  }
});

describe('there is no tempo', () => {
  it('in noise of any length', () => {
    for (let seed = 1; seed <= 30; seed++) {
      assert.equal(analysed([noise(seed, 0.25, seed)]).bpm, null, `${seed} s`);
    }
  });

  it('in a held note', () => {
    for (const hz of [31, 41.2, 55, 110, 112, 440, 1000]) {
      assert.equal(analysed([tone(hz, 10)]).bpm, null, `${hz} Hz`);
    }
  });
});

describe("a loop's catalogue tempo", () => {
  const given = (bpm, samples = clicks(140, 15)) =>
    analysed([samples], SAMPLE_RATE, {keyRoot: 0, mode: 'major', bpm}).bpm;

  it('is taken exactly, also at half or double time', () => {
    assert.deepEqual([given(140), given(70), given(180, clicks(90, 15))], [140, 70, 180]);
  });

  it('changes nothing when the sound says otherwise', () => {
    const heard = analysed([clicks(140, 15)]).bpm;
    assert.deepEqual([given(105), given(132), given(120, noise(15))], [heard, heard, null]);
  });
});
