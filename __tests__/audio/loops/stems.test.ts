import assert from 'node:assert/strict';
import {readdirSync, statSync} from 'node:fs';
import {before, describe, it} from 'node:test';
import {LOOPS} from '../../../loops/catalogue';
import {cutOf, PAD_SEC, stemFile} from '../../../loops/loop';
import {pitchClass} from '../../../theory/scales';
import {arrange} from '../../../tools/loops/arrange';
import {scoreOf} from '../../../tools/loops/score';
import {AUDIO_FOLDER, stemPath} from '../../../tools/loops/stemPath';
import {measureStems} from './measureStems';

const STEMS = ['band', 'bass'] as const;
const hzOf = key => 440 * 2 ** ((key - 69) / 12);

function assertWithin(value, least, most, what) {
  assert.ok(value >= least && value <= most, `${what} is ${value}, not ${least} to ${most}`);
}

describe('the audio folder', () => {
  it('holds two stems for each loop and nothing else', () => {
    const expected = LOOPS.flatMap(loop => STEMS.map(stem => stemFile(loop, stem)));
    assert.deepEqual(readdirSync(AUDIO_FOLDER).sort(), expected.sort());
  });

  it('takes at most 30 MB', () => {
    const sizes = LOOPS.flatMap(loop => STEMS.map(stem => statSync(stemPath(loop, stem)).size));
    assertWithin(sizes.reduce((a, b) => a + b) / 1e6, 0, 30, 'MB');
  });
});

for (const loop of LOOPS) {
  describe(loop.slug, () => {
    const score = arrange(loop, scoreOf(loop.slug));
    let band, bass, both;

    before(() => {
      ({band, bass, both} = measureStems(loop));
    });

    it('has padded stems of equal length', () => {
      assert.equal(band.seconds, bass.seconds);
      assertWithin(band.seconds - cutOf(loop).lengthSec - 2 * PAD_SEC, 0, 0.06, 'Spare time');
    });

    it('is as loud as the others, with and without bass, and has headroom', context => {
      const figures = {mix: both.lufs, band: band.lufs, peak: both.peakDb};
      context.diagnostic(JSON.stringify(figures));
      assertWithin(figures.mix, -18, -16, 'The mix in LUFS');
      assertWithin(figures.band, -20.5, -18.5, 'The band in LUFS');
      assertWithin(figures.peak, -12, -1, 'The peak in dB');
    });

    it('has a bass that a small speaker can play over the band', context => {
      const heard = bass.speakerDb;
      const figures = {share: heard - bass.powerDb, againstBand: heard - band.speakerDb};
      context.diagnostic(JSON.stringify(figures));
      assertWithin(figures.share, -12, -3, 'The share above 300 Hz in dB');
      assertWithin(figures.againstBand, -10, 0, 'The level against the band in dB');
    });

    it('plays the bass notes of the score, in tune', () => {
      const wrong = score.bass.notes
        .filter(note => !note.dead && (note.length * 60) / loop.bpm > 0.15)
        .filter(({key, start, length}) => {
          const powerOf = bass.spectrum(start, Math.min(length, 0.5));
          const powerAt = at => [1, 2, 3].reduce((sum, n) => sum + powerOf(n * hzOf(at)), 0);
          return !(powerAt(key) > Math.max(powerAt(key - 0.5), powerAt(key + 0.5)));
        });
      assert.deepEqual(wrong, []);
    });

    it('sounds the tonic chord of the score in the band', () => {
      const tonic = score.chords.find(chord => chord.root === loop.keyRoot);
      const chroma = new Array(12).fill(0);
      for (let beat = tonic.start; beat < Math.min(tonic.end, tonic.start + 4); beat++) {
        const powerOf = band.spectrum(beat, 1);
        for (let key = 52; key < 76; key++) {
          chroma[pitchClass(key - tonic.root)] += powerOf(hzOf(key));
        }
      }
      const inChord = tonic.intervals.reduce((sum, step) => sum + chroma[pitchClass(step)], 0);
      assertWithin(inChord / chroma.reduce((a, b) => a + b), 0.6, 1, "The chord's share");
    });
  });
}
