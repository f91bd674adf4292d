import {describeOnEngines, fileUrl} from '../support/engines';
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {it} from 'node:test';
import {
  between,
  centsBetween,
  differenceDb,
  frequencyHz,
  peak,
  toneLevelDb,
} from '../support/measure';
import {noise, tone} from '../support/signals';
import type {Step} from './deck.scenes';
import {encode} from './encode';
import {load, playDeck, wavUrl, writeFile, writeWav} from './playDeck';

const SINE = ['-f', 'lavfi', '-i', 'sine=220:d=1'];
const silence = (seconds: number) => ['-f', 'lavfi', '-i', `anullsrc=r=8000:cl=mono:d=${seconds}`];

describeOnEngines('Files', engine => {
  const formats: [name: string, options: string][] = [
    ['mono 11k.wav', '-ar 11025 -c:a pcm_u8'],
    ['100% #1 a%20b.wav', '-ar 22050 -ac 2 -c:a pcm_s24le'],
    ['centre of 5.1.wav', '-ar 48000 -af pan=5.1|FC=c0'],
    ['96k.flac', '-ar 96000'],
    ['Übung №1 – ベース.MP3', '-ar 32000'],
    ['vbr.mp3', '-ar 44100 -ac 2 -q:a 4'],
    // The Linux build of the phone's engine lacks the decoders for the rest.
    ...((engine === 'phone'
      ? [['22k.aiff', '-ar 22050']]
      : [
          ['a.ogg', '-ac 2'],
          ['a.opus', '-ac 2'],
          ['a.m4a', '-ac 2'],
        ]) as [string, string][]),
  ];
  for (const [name, options] of formats) {
    it(`plays "${name}" at its pitch and length, on both sides`, async () => {
      const url = fileUrl(engine, encode(name, ...SINE, ...options.split(' ')));
      const {left, right, result} = await playDeck(engine, [
        ['measure', url],
        ['load', {url}],
        ['play'],
        1.3,
      ]);
      assert.equal(result.loads.length, 2);
      for (const {durationMs} of result.loads as {durationMs: number}[]) {
        assert.ok(Math.abs(durationMs - 1000) < 100, `${durationMs} ms`);
      }
      assert.ok(Math.abs(result.endedAtSec[0] - 1) < 0.1);
      for (const side of [left, right]) {
        assert.ok(Math.abs(centsBetween(frequencyHz(between(side, 0.2, 0.9)), 220)) < 1);
        assert.ok(peak(side) > 0.05);
      }
    });
  }

  // Where each channel belongs: left, right, both, or neither for a subwoofer's.
  for (const layout of ['LRB', 'LRLR', 'LRBLR', 'LRB-LR', 'LRB-BLR', 'LRB-LRLR']) {
    it(`plays each of ${layout.length} channels on its side`, async () => {
      const places = [...layout];
      const hzOf = (channel: number) => 200 + 100 * channel;
      const song = places.map((_, channel) => tone(hzOf(channel), 0.3, 0.1));
      const {left, right} = await playDeck(engine, [load(engine, ...song), ['play'], 0.3]);
      const heard = places.map((_, channel) => {
        const [l, r] = [left, right].map(side => toneLevelDb(side, hzOf(channel)) > -30);
        return '-LRB'[Number(l) + 2 * Number(r)];
      });
      assert.equal(heard.join(''), layout);
    });
  }

  it('refuses what it cannot play, and the song before plays on untouched', async () => {
    const song = noise(2);
    const refused = [
      [writeFile('empty.mp3', ''), 'undecodable'],
      [writeFile('words.wav', 'These are words, not sound.'.repeat(99)), 'undecodable'],
      [
        writeFile(
          'protected.m4p',
          new Uint8Array(noise(0.1, 1e-30).buffer).map(byte => byte & 127),
        ),
        'undecodable',
      ],
      [encode('long.flac', ...silence(901)), 'tooLong'],
    ];
    const {left, result} = await playDeck(engine, [
      load(engine, song),
      ['play'],
      ...refused.flatMap(([path]): Step[] => [
        0.2,
        ['measure', fileUrl(engine, path)],
        ['load', {url: fileUrl(engine, path)}],
      ]),
      0.5,
    ]);
    assert.deepEqual(
      result.loads.slice(1),
      refused.flatMap(([, reason]) => Array(2).fill({ok: false, reason})),
    );
    assert.equal(differenceDb(left, song.subarray(0, left.length)), -Infinity);
  });

  it('refuses a file that states a length but holds no sound', async () => {
    const header = readFileSync(writeWav([noise(1)])).subarray(0, 44);
    const url = fileUrl(engine, writeFile('header.wav', header));
    const {result} = await playDeck(engine, [['measure', url], ['load', {url}], 0.1]);
    assert.deepEqual(result.loads, Array(2).fill({ok: false, reason: 'undecodable'}));
  });

  it('plays only the last of several songs tapped at once', async () => {
    const tap = (hz: number) =>
      ['load', {url: wavUrl(engine, tone(hz, 2))}] as ['load', {url: string}];
    const {left, result} = await playDeck(engine, [
      tap(100),
      ['play'],
      0.3,
      {together: [tap(200), tap(300), tap(400)]},
      ['play'],
      ['play'],
      1,
    ]);
    const superseded = {ok: false, reason: 'superseded'};
    assert.deepEqual(result.loads.slice(1), [superseded, superseded, {ok: true, durationMs: 2000}]);
    const heard = [100, 200, 300, 400].map(hz => Math.round(toneLevelDb(between(left, 0.4), hz)));
    assert.ok(heard.slice(0, 3).every(db => db < -80) && heard[3] === -12, heard.join(' '));
  });

  it('falls silent on unload, which also drops a load under way', async () => {
    const url = wavUrl(engine, tone(100, 2));
    const {left, result} = await playDeck(engine, [
      ['load', {url}],
      ['play'],
      0.3,
      {together: [['load', {url}], ['unload']]},
      ['play'],
      ['samples'],
      0.5,
    ]);
    assert.deepEqual(result.loads[1], {ok: false, reason: 'superseded'});
    assert.deepEqual(result.samples, [null]);
    assert.equal(peak(between(left, 0.45)), 0);
  });
});
