import {openPhoneRig} from '../../../tools/engine/phone';
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {it} from 'node:test';
import {bufferOf, noise} from '../support/signals';

function countThreads() {
  return process.platform === 'darwin'
    ? String(execFileSync('ps', ['-M', String(process.pid)])).split('\n').length
    : readdirSync('/proc/self/task').length;
}

it('starts no threads for the audio thread to wait on', async () => {
  const CONVOLVERS = 20;
  const rig = await openPhoneRig();
  const response = bufferOf(rig, noise(0.01));
  const before = countThreads();
  for (let i = 0; i < CONVOLVERS; i++) {
    rig.keep(rig.context.createConvolver()).buffer = response;
  }
  const started = countThreads() - before; // Node may start a few of its own meanwhile
  await rig.close();
  assert.ok(started < CONVOLVERS, `${started} threads`);
});
