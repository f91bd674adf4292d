import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {beatsOf} from '../../../analysis/beats';
import {rhythmOf} from '../../../analysis/rhythm';
import {LOOPS} from '../../../loops/catalogue';
import {decodeLoop} from '../../../tools/analyze/decode';
import {finish} from '../../../tools/analyze/finish';
import {analysed, keyShown} from './music';

for (const rate of [44100, 48000]) {
  describe(`the loops at ${rate} Hz`, () => {
    const rightUnaided = new Set<string>();
    const offGridMs: number[] = [];

    for (const loop of LOOPS) {
      it(`${loop.slug} has its key, tempo, tuning and beats`, async () => {
        const {channels} = (await decodeLoop(loop, rate)).samples;
        const {key} = analysed(channels, rate);
        if (key?.keyRoot === loop.keyRoot && key.mode === loop.mode) {
          rightUnaided.add(loop.slug);
        }
        const found = analysed(channels, rate, loop);
        assert.deepEqual([keyShown(found), found.bpm], [`${loop.keyRoot} ${loop.mode}`, loop.bpm]);
        assert.ok(found.cents !== null && Math.abs(found.cents) <= 5, `${found.cents} cents`);
        // Tracked as an import would be.
        const beatMs = 60000 / loop.bpm;
        const beats = finish(beatsOf(finish(rhythmOf({sampleRate: rate, channels})), loop.bpm))!;
        const offs = beats.map(ms => Math.abs(ms - beatMs * Math.round(ms / beatMs)));
        assert.ok(beats.length >= (0.9 * 1000 * channels[0].length) / rate / beatMs);
        assert.ok(Math.max(...offs) <= 70, `${offs}`);
        offGridMs.push(...offs);
      });
    }

    it('nine beats in ten are within the 8 ms by which the parts are played off the grid', () => {
      assert.ok(offGridMs.filter(ms => ms <= 8).length > 0.9 * offGridMs.length);
    });

    // This guards against changes. It is no measure of accuracy, since the scores were checked with the analyser.
    it('at least 85 % have their key with no help from the catalogue', () => {
      const missed = LOOPS.map(loop => loop.slug).filter(slug => !rightUnaided.has(slug));
      assert.ok(rightUnaided.size >= 0.85 * LOOPS.length, `Missed ${missed.join(', ')}`);
    });
  });
}
