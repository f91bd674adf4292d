import {stretchMix} from '../player/mix';
import assert from 'node:assert/strict';
import {it} from 'node:test';

for (const [speedPct, semitones] of [
  [50, 0],
  [60, -2],
  [75, 0],
  [100, 6],
]) {
  it(`plays each drum hit once, on time, at ${speedPct} % and ${semitones}`, async () => {
    const {copies, playheadErrorsMs} = await stretchMix('phone', speedPct, 55, 220, semitones);
    assert.equal(copies, 1);
    assert.ok(
      playheadErrorsMs.every(ms => Math.abs(ms) <= 50),
      playheadErrorsMs.map(Math.round).join(' '),
    );
  });
}
