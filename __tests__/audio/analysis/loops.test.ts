import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {LOOPS} from '../../../loops/catalogue';
import {decodeLoop} from '../../../tools/analyze/decode';
import {analysed, keyShown} from './music';

for (const rate of [44100, 48000]) {
  describe(`the loops at ${rate} Hz`, () => {
    const rightUnaided = new Set<string>();

    for (const loop of LOOPS) {
      it(`${loop.slug} has its key and tempo`, async () => {
        const {channels} = (await decodeLoop(loop, rate)).samples;
        const {key} = analysed(channels, rate);
        if (key?.keyRoot === loop.keyRoot && key.mode === loop.mode) {
          rightUnaided.add(loop.slug);
        }
        const found = analysed(channels, rate, loop);
        assert.deepEqual([keyShown(found), found.bpm], [`${loop.keyRoot} ${loop.mode}`, loop.bpm]);
      });
    }

    it('at least 85 % have their key with no help from the catalogue', () => {
      const missed = LOOPS.map(loop => loop.slug).filter(slug => !rightUnaided.has(slug));
      assert.ok(rightUnaided.size >= 0.85 * LOOPS.length, `Missed ${missed.join(', ')}`);
    });
  });
}
