import {describeOnEngines, fileUrl, playScene} from '../support/engines';
import assert from 'node:assert/strict';
import {join} from 'node:path';
import {before, it} from 'node:test';
import {encode} from '../player/encode';
import {writeFile} from '../player/playDeck';
import {between, clickTimes, peak, toneLevelDb} from '../support/measure';
import type {Change, changeSong} from './decoding.scenes';

/** The loader asks on a load's turn, after measuring, after making room and after decoding. */
const UNTIL_DECODED = 3;

const song = (hz: number, seconds: number) =>
  encode(`${hz}.wav`, '-f', 'lavfi', '-i', `sine=${hz}:r=48000:d=${seconds}`);

describeOnEngines('A change of song', engine => {
  let urls: Record<string, string>;
  before(() => {
    const paths = {
      short: song(100, 12),
      long: song(200, 455),
      junk: writeFile('junk.mp3', 'Not sound.'.repeat(99)),
    };
    urls = Object.fromEntries(
      Object.entries({...paths, other: paths.long}).map(([name, path]) => [
        name,
        fileUrl(engine, path),
      ]),
    );
  });

  const change = (first: string, ...loads: Change['loads']) =>
    playScene<Awaited<ReturnType<typeof changeSong>>>(
      engine,
      join(__dirname, 'decoding.scenes.ts'),
      'changeSong',
      {urls, first, loads},
      1,
    );

  it('keeps a song that fits until it has faded, and then frees it', async () => {
    const {left, result} = await change('short', ['long']);
    assert.ok(result.isFreed);
    assert.deepEqual(result.closed, ['short']);
    assert.deepEqual(clickTimes(between(left, 0.1)), []);
    // Only the phone can take the memory from those who still hold it.
    if (engine === 'phone') {
      assert.deepEqual([result.wasFreedByLoad, result.levelBefore], [false, 0]);
    }
  });

  it('frees a long song before it decodes another', async () => {
    const {left, result} = await change('long', ['other']);
    assert.deepEqual([result.outcomes, result.closed], [['ok'], ['long']]);
    assert.ok(result.wasFreedByLoad);
    assert.equal(peak(between(left, 0.5)), 0);
  });

  it('does not disturb a long song for a file that is refused', async () => {
    const {left, result} = await change('long', ['junk']);
    assert.deepEqual([result.outcomes, result.closed], [['undecodable'], ['junk']]);
    assert.equal(result.isFreed, false);
    assert.deepEqual(clickTimes(between(left, 0.1)), []);
  });

  const setbacks: Record<string, Change['loads']> = {
    'is dropped': [['other', UNTIL_DECODED]],
    'is dropped for a file that fails': [['other', UNTIL_DECODED], ['junk']],
  };
  for (const [name, loads] of Object.entries(setbacks)) {
    it(`brings a long song back, playing in its place, if the next ${name}`, async () => {
      const {left, result} = await change('long', ...loads);
      assert.deepEqual(result.outcomes, ['superseded', 'undecodable'].slice(0, loads.length));
      assert.deepEqual(
        result.closed,
        loads.map(([each]) => each),
      );
      assert.ok(result.wasFreedByLoad);
      assert.ok(Math.abs(result.positionMs - 10_300) < 100, `${result.positionMs} ms`);
      assert.ok(Math.abs(toneLevelDb(between(left, 0.6), 200) + 18) < 0.5);
    });
  }
});
