import {bus, renderOnPhone, wire} from './graph';
import assert from 'node:assert/strict';
import {it} from 'node:test';
import {between, differenceDb} from '../support/measure';
import {signal, sourceOf, tone} from '../support/signals';

const MAX_SEC = 0.02;

const delayTimes = {
  'a sweep': time => 0.005 + 0.004 * Math.sin(2 * Math.PI * 3 * time),
  'a time between two frames': () => 100.5 / 48000,
  'no delay': () => 0,
  'the longest delay': () => MAX_SEC,
};

for (const [name, delayAt] of Object.entries(delayTimes)) {
  it(`follows ${name} frame by frame, on each channel`, async () => {
    const pitches = [200, 310];
    const output = await renderOnPhone(1, rig => {
      const delay = rig.keep(rig.context.createDelay(MAX_SEC));
      wire(sourceOf(rig, signal(1, delayAt)), bus(rig, 1, 1), delay.delayTime);
      wire(sourceOf(rig, ...pitches.map(hz => tone(hz, 1))), delay, rig.context.destination);
    });
    pitches.forEach((hz, channel) => {
      const ideal = signal(1, time => 0.25 * Math.sin(2 * Math.PI * hz * (time - delayAt(time))));
      const error = differenceDb(between(output[channel], 0.05, 0.95), between(ideal, 0.05, 0.95));
      assert.ok(error < -70, `${error} dB from the ideal`);
    });
  });
}

it('holds a steady time, whole or not, through many turns of its ring', async () => {
  for (const frames of [0, 1, 100.5, 128, 959.25, 960]) {
    const seconds = frames / 48000;
    const [left] = await renderOnPhone(0.3, rig => {
      const delay = rig.keep(rig.context.createDelay(MAX_SEC));
      delay.delayTime.value = seconds;
      wire(sourceOf(rig, tone(310, 0.3)), delay, rig.context.destination);
    });
    const ideal = signal(0.3, time => 0.25 * Math.sin(2 * Math.PI * 310 * (time - seconds)));
    const error = differenceDb(between(left, 0.05, 0.25), between(ideal, 0.05, 0.25));
    assert.ok(error < -70, `${error} dB from the ideal at ${frames} frames`);
  }
});
