import {describeOnEngines, fileUrl, playScene} from '../support/engines';
import assert from 'node:assert/strict';
import {join} from 'node:path';
import {before, it} from 'node:test';
import type {Track} from '../../../audio/contract';
import {encode} from '../player/encode';
import {writeFile} from '../player/playDeck';
import {between, clickTimes, peak, toneLevelDb} from '../support/measure';
import type {Change, changeSong} from './decoding.scenes';

/** The loader asks on a load's turn, after measuring, after making room and after decoding. */
const UNTIL_DECODED = 3;

const song = (hz: number, seconds: number) =>
  encode(`${hz}.wav`, '-f', 'lavfi', '-i', `sine=${hz}:r=48000:d=${seconds}`);

describeOnEngines('A change of song', engine => {
  let tracks: Record<string, Track>;
  before(() => {
    const long = {url: fileUrl(engine, song(200, 481))};
    tracks = {
      short: {url: fileUrl(engine, song(100, 12))},
      long,
      other: long,
      miscut: {...long, cut: {startSec: 0, lengthSec: 500}},
      junk: {url: fileUrl(engine, writeFile('junk.mp3', 'Not sound.'.repeat(99)))},
    };
  });

  const change = (first: string, ...loads: Change['loads']) =>
    playScene<Awaited<ReturnType<typeof changeSong>>>(
      engine,
      join(__dirname, 'decoding.scenes.ts'),
      'changeSong',
      {tracks, first, loads},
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

  const setbacks: [string, Change['loads'], outcomes: string[]][] = [
    ['fails once it is decoded', [['miscut']], ['undecodable']],
    [
      'is dropped for a file that fails',
      [['other', UNTIL_DECODED], ['junk']],
      ['superseded', 'undecodable'],
    ],
  ];
  for (const [name, loads, outcomes] of setbacks) {
    it(`brings a long song back, playing in its place, if the next ${name}`, async () => {
      const {left, result} = await change('long', ...loads);
      assert.deepEqual(result.outcomes, outcomes);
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
