// The patch only saves time, so these check that its short cut never misses a movement.
import {bus, renderOnPhone, wire} from './graph';
import assert from 'node:assert/strict';
import {it} from 'node:test';
import {peak} from '../support/measure';
import {SAMPLE_RATE, signal, sourceOf} from '../support/signals';

/** Half a frame off the grid, so that rounding cannot move an event to a neighbouring frame. */
const atFrame = (frame: number) => (frame + 0.5) / SAMPLE_RATE;
const [START, END] = [atFrame(1300), atFrame(1340)]; // both inside one block
const progress = time => Math.min(1, Math.max(0, (time - START) / (END - START)));

const cases = {
  'a step there and back within a block': {
    schedule: gain => gain.setValueAtTime(1, START).setValueAtTime(0.5, END),
    valueAt: time => (time >= START && time < END ? 1 : 0.5),
  },
  'a curve that ends where it began': {
    schedule: gain => gain.setValueCurveAtTime(Float32Array.of(0.5, 1, 0.5), START, END - START),
    valueAt: time => 1 - Math.abs(progress(time) - 0.5),
  },
  'a ramp that starts later': {
    schedule: gain => gain.setValueAtTime(0.5, START).linearRampToValueAtTime(1, END),
    valueAt: time => 0.5 + 0.5 * progress(time),
  },
  'a glide, to its end': {
    schedule: gain => gain.setTargetAtTime(1, START, 0.005),
    valueAt: time => 1 - 0.5 * Math.exp(-Math.max(0, time - START) / 0.005),
  },
  'a signal on top of a steady value': {
    schedule: (gain, rig) =>
      wire(
        sourceOf(
          rig,
          signal(1, time => time),
        ),
        gain,
      ),
    valueAt: time => 0.5 + time,
  },
};

for (const [name, {schedule, valueAt}] of Object.entries(cases)) {
  it(`follows ${name}`, async () => {
    const [left] = await renderOnPhone(0.2, rig => {
      const amplifier = bus(rig, 0.5);
      schedule(amplifier.gain, rig);
      wire(
        sourceOf(
          rig,
          signal(1, () => 1),
        ),
        amplifier,
        rig.context.destination,
      );
    });
    const error = peak(signal(0.2, valueAt).map((value, i) => value - left[i]));
    assert.ok(error < 1e-4, `off by ${error}`);
  });
}
