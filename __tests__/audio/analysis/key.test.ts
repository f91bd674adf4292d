import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {noise, SAMPLE_RATE, signal, tone} from '../support/signals';
import {
  analysed,
  chords,
  CLICKS,
  clicks,
  drums,
  keyShown,
  MAJOR_CADENCE,
  MINOR_CADENCE,
  mixed,
} from './music';

describe('the key of a cadence', () => {
  for (const rate of [44100, 48000]) {
    it(`is A minor for Am, Dm, E, Am at ${rate} Hz, in any timbre and up to 40 cents off`, () => {
      for (const harmonics of [1, 4, 10]) {
        for (const semitones of [-0.4, -0.3, 0, 0.3, 0.4]) {
          const found = analysed([chords(MINOR_CADENCE, {rate, harmonics, semitones})], rate);
          assert.equal(keyShown(found), '9 minor', `${harmonics} harmonics, ${semitones} off`);
        }
      }
    });
  }

  it('follows it through all 24 keys', () => {
    for (let semitones = -12; semitones < 0; semitones++) {
      const [major, minor] = [MAJOR_CADENCE, MINOR_CADENCE].map(cadence =>
        keyShown(analysed([chords(cadence, {semitones})])),
      );
      assert.deepEqual(
        [major, minor],
        [`${semitones + 12} major`, `${(semitones + 21) % 12} minor`],
      );
    }
  });
});

it('the tuning is found within 2 cents, in any timbre and over drums', () => {
  const beat = drums(100, 8);
  for (const harmonics of [1, 4, 10]) {
    for (const cents of [-47, -40, -25, -13, 0, 4, 35]) {
      const found = analysed([
        mixed(chords(MINOR_CADENCE, {harmonics, semitones: cents / 100}), beat),
      ]).cents;
      assert.ok(found !== null && Math.abs(found - cents) <= 2, `${cents} read as ${found}`);
    }
  }
});

it('the guesses are the key, its fifths, its relative and one more', () => {
  for (const [cadence, key, near] of [
    [MAJOR_CADENCE, '0 major', ['5 major', '7 major', '9 minor']],
    [MINOR_CADENCE, '9 minor', ['2 minor', '4 minor', '0 major']],
  ]) {
    const guesses = analysed([chords(cadence)]).keyGuesses.map(
      each => `${each.keyRoot} ${each.mode}`,
    );
    assert.deepEqual([guesses[0], guesses.length, new Set(guesses).size], [key, 5, 5]);
    assert.deepEqual(
      near.filter(each => !guesses.includes(each)),
      [],
    );
  }
});

describe('the key is uncertain, and there is no tuning', () => {
  const assertUncertain = (samples, what) => {
    const found = analysed([samples]);
    assert.deepEqual([keyShown(found), found.cents], ['uncertain', null], what);
  };

  it('for white and brown noise of any length', () => {
    for (let seed = 1; seed <= 40; seed++) {
      const white = noise(seed % 10 === 0 ? 20 : 0.5 * (seed % 10), 0.25, seed);
      let level = 0;
      assertUncertain(white, `white ${seed}`);
      assertUncertain(
        white.map(sample => (level = 0.995 * level + 0.1 * sample)),
        `brown ${seed}`,
      );
    }
  });

  it('for drums alone, whatever the kit', () => {
    for (let seed = 1; seed <= 40; seed++) {
      assertUncertain(drums(60 + 3 * seed, 10, seed), `kit ${seed}`);
    }
  });

  it('for a metronome, one held note and a constant offset', () => {
    for (const [name, click] of Object.entries(CLICKS)) {
      [60, 120, 200].forEach(bpm => assertUncertain(clicks(bpm, 10, click), `${name} at ${bpm}`));
    }
    assertUncertain(tone(440, 10), 'note');
    assertUncertain(
      signal(10, () => 0.1),
      'offset',
    );
  });
});

describe("a loop's catalogue key", () => {
  const cadence = [chords(MINOR_CADENCE)];
  const given = (keyRoot, mode, channels = cadence) =>
    analysed(channels, SAMPLE_RATE, {keyRoot, mode, bpm: 120});

  it('settles relative and parallel major against minor', () => {
    assert.equal(keyShown(given(0, 'major')), '0 major');
    assert.equal(keyShown(given(9, 'major')), '9 major');
    assert.ok(given(9, 'minor').key!.confidence > analysed(cadence).key!.confidence);
  });

  it('changes nothing when the sound says otherwise', () => {
    const {key} = analysed(cadence);
    for (const [keyRoot, mode] of [
      [4, 'minor'],
      [0, 'minor'],
      [6, 'major'],
      [5, 'major'],
    ]) {
      assert.deepEqual(given(keyRoot, mode).key, key);
    }
  });

  it('gives no key to noise', () => {
    const hiss = [noise(5)];
    const {keyRoot, mode} = analysed(hiss).key!;
    assert.equal(keyShown(given(keyRoot, mode, hiss)), 'uncertain');
  });
});
