import {openPhoneRig} from '../../../tools/engine/phone';
import assert from 'node:assert/strict';
import {it} from 'node:test';
import {framesIn, SAMPLE_RATE} from '../support/signals';

for (const pitchCorrection of [false, true]) {
  it(`keeps one copy of a song for many ${pitchCorrection ? 'stretched' : 'plain'} sources`, async () => {
    const rig = await openPhoneRig();
    const song = rig.context.createBuffer(2, framesIn(120), SAMPLE_RATE);
    const before = process.memoryUsage.rss();
    for (let i = 0; i < 8; i++) {
      rig.keep(rig.context.createBufferSource({pitchCorrection})).buffer = song;
    }
    const copies = (process.memoryUsage.rss() - before) / (2 * 4 * song.length);
    await rig.close();
    assert.ok(copies < 1, `memory grew by ${copies} songs`);
  });
}
