import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, it} from 'node:test';
import {ROOT} from '../../../tools/engine/paths';
import {floatWav} from '../../../tools/render/floatWav';
import {song} from './music';

const folder = mkdtempSync(join(tmpdir(), 'analyze-'));
after(() => rmSync(folder, {recursive: true}));

function analyze(...files: string[]) {
  const args = ['--prefix', ROOT, 'run', '-s', 'analyze', '--', ...files];
  return spawnSync('npm', args, {cwd: folder, encoding: 'utf8'});
}

it('prints a line for each file, and goes on after a bad one', () => {
  const name = 'sång #1 100%.wav';
  writeFileSync(join(folder, name), floatWav([song(98, 15, 44100)], 44100));
  writeFileSync(join(folder, 'silent.wav'), floatWav([new Float32Array(8000)], 8000));
  writeFileSync(join(folder, 'text.mp3'), 'Not audio');
  const {stdout, status} = analyze('text.mp3', 'gone.wav', name, './silent.wav');
  const [text, gone, {confidence, bpm, cents, beatsMs, ...music}, silent] = stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  assert.match(text.error, /not WAV, AIFF, FLAC or MP3/);
  assert.deepEqual(gone, {file: 'gone.wav', error: 'There is no such file.'});
  assert.deepEqual(music, {file: name, keyRoot: 9, mode: 'minor'});
  assert.ok(confidence >= 0.5 && Math.abs(bpm - 98) <= 0.25, stdout);
  assert.ok(Math.abs(cents) <= 2, stdout);
  assert.equal(beatsMs.length, 25);
  beatsMs.forEach((ms, n) => assert.ok(Math.abs(ms - (n * 60000) / 98) <= 3, stdout));
  assert.deepEqual(silent, {
    file: './silent.wav',
    keyRoot: null,
    mode: null,
    confidence: null,
    bpm: null,
    cents: null,
    beatsMs: null,
  });
  assert.equal(status, 1);
});

it('says how to call it', () => {
  const {stderr, status} = analyze();
  assert.match(stderr, /Usage/);
  assert.equal(status, 2);
});
