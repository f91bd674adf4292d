import {bus, renderOnPhone, wire} from './graph';
import assert from 'node:assert/strict';
import {it} from 'node:test';
import {impulse, sourceOf} from '../support/signals';

it('carries a signal round a cycle again and again, a block later each time', async () => {
  const [left] = await renderOnPhone(0.1, rig => {
    const [input, feedback] = [bus(rig), bus(rig, 0.5)];
    wire(sourceOf(rig, impulse(0.1)), input, feedback, input, rig.context.destination);
  });
  const passes = [0, 1, 2, 3, 4].map(pass => left[pass * 128]);
  assert.deepEqual(passes, [0.5, 0.25, 0.125, 0.0625, 0.03125]);
});
