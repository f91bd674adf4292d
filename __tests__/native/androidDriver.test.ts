import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {before, test} from 'node:test';
import fc from 'fast-check';
import {INSTALLED_LIBRARY} from '../../tools/engine/paths';
import {ensureInstalled} from '../../tools/setup/programs';
import {scratchFolder} from './project';

// Left empty, since androidDriver.cpp declares what the driver takes from them.
const REPLACED_HEADERS = [
  'android/log.h',
  'jni.h',
  'oboe/Oboe.h',
  'audioapi/android/core/NativeAudioPlayer.hpp',
  'audioapi/core/AudioContext.h',
  'audioapi/utils/AudioArray.hpp',
  'audioapi/utils/AudioBuffer.hpp',
];
const folder = scratchFolder();
const program = join(folder, 'driver');

before(() => {
  for (const header of REPLACED_HEADERS.map(name => join(folder, name))) {
    mkdirSync(dirname(header), {recursive: true});
    writeFileSync(header, '');
  }
  const library = ['android/src/main/cpp', 'common/cpp'].map(each => join(INSTALLED_LIBRARY, each));
  execFileSync(ensureInstalled('g++', 'c++'), [
    ...['-std=c++20', '-w', '-o', program, join(__dirname, 'androidDriver.cpp')],
    ...[folder, ...library].map(each => `-I${each}`),
  ]);
});

const after = (...events) => JSON.parse(execFileSync(program, events, {encoding: 'utf8'}));

test('whatever has happened, the driver knows if it is heard, and plays once it can', () => {
  const event = fc.constantFrom(
    'play',
    'pause',
    'replug',
    'error',
    'refuseOpen',
    'refuseStart',
    'mend',
  );
  fc.assert(
    fc.property(fc.array(event, {maxLength: 10}), past => {
      const now = after(...past);
      assert.deepEqual([now.isRunning, now.streams], [now.isHeard, Number(now.isHeard)]);
      const tried = after(...past, 'play');
      assert.equal(tried.resumed, tried.isHeard);
      assert.ok(after(...past, 'mend', 'play').isHeard);
    }),
    {seed: 1, examples: [[['play', 'pause', 'replug']]]},
  );
});

test('new headphones take over a song that plays, and start none that is paused', () => {
  assert.equal(after('play', 'replug').isHeard, true);
  assert.equal(after('play', 'pause', 'replug').isHeard, false);
});

test("the stream is a shared one, and its delay is the system's or else its buffer", () => {
  const {isSafe, delaySec, bufferSec} = after('play');
  assert.deepEqual([isSafe, delaySec, bufferSec], [true, 0.2, 0.08]);
  assert.equal(after('noTimestamps', 'play').delaySec, 0.08);
});
