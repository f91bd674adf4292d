import {describeOnEngines, fileUrl, playScene} from '../support/engines';
import assert from 'node:assert/strict';
import {it} from 'node:test';
import {LOOPS} from '../../../loops/catalogue';
import {cutOf} from '../../../loops/loop';
import {readMp3} from '../../../tools/loops/ffmpeg';
import {stemPath} from '../../../tools/loops/stemPath';
import {CLICK_THRESHOLD, differenceDb, peak} from '../support/measure';

const SCENES = `${__dirname}/seam.scenes.ts`;
const RATES = [48000, 44100];
const REACH = 4096;
/** About 5 ms, within which the music's own edges hide a smaller one. */
const NEAR = 256;

const sharpestEdge = (samples: Float32Array) =>
  peak(samples.subarray(2).map((sample, i) => sample - 2 * samples[i + 1] + samples[i]));

function measureSeam(channel) {
  const [start, end] = [channel.start, channel.end].map(samples => Float32Array.from(samples));
  const joined = Float32Array.of(...end.slice(REACH - 2, REACH), ...start.slice(REACH, REACH + 2));
  return {
    mismatchDb: differenceDb(end, start),
    edge: sharpestEdge(joined),
    ownEdge: Math.max(
      ...[start, end].map(samples => sharpestEdge(samples.subarray(REACH - NEAR, REACH + NEAR))),
    ),
  };
}

describeOnEngines('the seam of each loop', engine => {
  async function decode(loop, stems, rates) {
    const files = rates.flatMap(rate =>
      stems.map(stem => ({
        url: fileUrl(engine, stemPath(loop, stem)),
        rate,
        reach: REACH,
        ...cutOf(loop),
      })),
    );
    return (await playScene<any>(engine, SCENES, 'decodeEach', files, 0.01)).result;
  }

  for (const loop of LOOPS) {
    it(loop.slug, async () => {
      const decoded = await decode(loop, ['band', 'bass'], RATES);
      for (const rate of RATES) {
        const [band, bass] = decoded.filter(stem => stem.rate === rate);
        assert.equal(band.frames, bass.frames);
        const seams = [...band.channels, ...bass.channels].map(measureSeam);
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
    const [{channels}] = await decode(loop, ['band'], [48000]);
    const file = readMp3(stemPath(loop, 'band'));
    const first = cutOf(loop).startSec * 48000 - REACH;
    const expected = new Float32Array(2 * REACH).map((_, i) => file[2 * (first + i)]);
    assert.ok(differenceDb(Float32Array.from(channels[0].start), expected) < -50);
  });
});
