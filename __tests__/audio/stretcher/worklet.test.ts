import assert from 'node:assert/strict';
import {it} from 'node:test';
import {ROOT} from '../../../tools/engine/paths';
import {workletFiles} from '../../../web/workletFiles.mts';
import {noise, SAMPLE_RATE} from '../support/signals';

it("plays every block once, though the browser's frame count stands still for some", () => {
  const files = workletFiles(ROOT);
  const port = {postMessage() {}, onmessage: null};
  let Processor;
  Object.assign(globalThis, {
    sampleRate: SAMPLE_RATE,
    currentFrame: 0,
    AudioWorkletProcessor: class {
      port = port;
    },
    registerProcessor: (_, registered) => (Processor = registered),
  });
  require('../../../stretcher/browser/worklet');
  const processor = new Processor({
    processorOptions: {code: files['stretcher/stretcher.wasm'].read()},
  });
  const song = noise(0.1);
  port.onmessage({data: {kind: 'hold', channels: [song]}});
  port.onmessage({data: {kind: 'play', fields: [0, 0, 0, 0, 1, 0, 0]}});

  for (let block = 0; block < 30; block++) {
    const frame = 128 * block;
    if (![5, 11, 12].includes(block)) {
      Object.assign(globalThis, {currentFrame: frame});
    }
    const out = [new Float32Array(128), new Float32Array(128)];
    processor.process([], [out]);
    assert.deepEqual(out[0], song.slice(frame, frame + 128), `block ${block}`);
  }
});
