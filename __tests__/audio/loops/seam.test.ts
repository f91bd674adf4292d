import {describeOnEngines, fileUrl, playScene} from '../support/engines';
import assert from 'node:assert/strict';
import {it} from 'node:test';
import {LOOPS} from '../../../loops/catalogue';
import {cutOf} from '../../../loops/loop';
import {readMp3} from '../../../tools/loops/ffmpeg';
import {stemPath} from '../../../tools/loops/stemPath';
import {CLICK_THRESHOLD, differenceDb} from '../support/measure';

const SCENES = `${__dirname}/seam.scenes.ts`;
const RATES = [48000, 44100];

describeOnEngines('the seam of each loop', engine => {
  const play = async (scene, args) =>
    (await playScene<any>(engine, SCENES, scene, args, 0.01)).result;
  const fileOf = (loop, stem, rate) => ({
    url: fileUrl(engine, stemPath(loop, stem)),
    rate,
    ...cutOf(loop),
  });

  for (const loop of LOOPS) {
    it(loop.slug, async () => {
      const files = RATES.flatMap(rate => ['band', 'bass'].map(stem => fileOf(loop, stem, rate)));
      const decoded = await play('measureSeams', files);
      for (const rate of RATES) {
        const [band, bass] = decoded.filter(stem => stem.rate === rate);
        assert.equal(band.frames, bass.frames);
        const seams = [...band.seams, ...bass.seams];
        for (const {mismatchDb, edge, ownEdge} of seams) {
          // The two ends are the same music, so only the coder's noise may differ.
          assert.ok(mismatchDb < -10, `The ends differ by ${mismatchDb} dB at ${rate} Hz`);
          assert.ok(edge <= Math.max(CLICK_THRESHOLD, ownEdge), `A click of ${edge} at ${rate} Hz`);
        }
      }
    });
  }

  it('falls on the same sample as in ffmpeg', async () => {
    const [loop] = LOOPS;
    const start = await play('decodeStart', fileOf(loop, 'band', 48000));
    const file = readMp3(stemPath(loop, 'band'));
    const first = cutOf(loop).startSec * 48000 - start.length / 2;
    const expected = new Float32Array(start.length).map((_, i) => file[2 * (first + i)]);
    assert.ok(differenceDb(Float32Array.from(start), expected) < -50);
  });
});
