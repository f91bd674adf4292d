import {renderOnPhone, wire} from './graph';
import assert from 'node:assert/strict';
import {it} from 'node:test';
import {between, centsBetween, frequencyHz} from '../support/measure';
import {bufferOf, tone} from '../support/signals';

const LOW_B_HZ = 30.87;

for (const [rate, semitones] of [
  [1, -2],
  [0.5, 0],
  [1.5, 6],
]) {
  it(`keeps a low B in tune at rate ${rate} and ${semitones} semitones`, async () => {
    const [left] = await renderOnPhone(4, rig => {
      const source = rig.keep(rig.context.createBufferSource({pitchCorrection: true}));
      source.buffer = bufferOf(rig, tone(LOW_B_HZ, 8));
      source.playbackRate.value = rate;
      source.detune.value = 100 * semitones;
      source.start();
      wire(source, rig.context.destination);
    });
    const cents = centsBetween(frequencyHz(between(left, 1)), LOW_B_HZ) - 100 * semitones;
    assert.ok(Math.abs(cents) < 5, `${cents} cents off`);
  });
}
