import {playScene} from '../support/engines';
import assert from 'node:assert/strict';
import type {Engine} from '../../../tools/engine/rig';
import {between, clickTimes} from '../support/measure';
import {framesIn} from '../support/signals';
import {type Input, inputSamples, type Step} from './script';

/** More than the limiter's look-ahead. */
const SPARE_SEC = 0.005;

/**
 * Plays `input` through the chain, set up by `start` as a deck sets it up before it plays. The delay
 * that the chain reports at the end is cut from the start of the output.
 */
export async function playChain(
  engine: Engine,
  input: Input | Input[],
  start: Step,
  {steps = [] as Step[], seconds = [input].flat()[0].seconds, pullFrames = 0} = {},
) {
  const inputs = [input].flat();
  const script = {inputs, steps: [{beat: 0, ...start}, ...steps], seconds, pullFrames};
  const file = `${__dirname}/chain.scenes.ts`;
  const raw = await playScene<any>(engine, file, 'playsScript', script, seconds + SPARE_SEC);
  const [left, right] = [raw.left, raw.right].map(side =>
    between(side, raw.result.delaySec).subarray(0, framesIn(seconds)),
  );
  const played = {left, right, result: raw.result};
  const dry = new Float32Array(played.left.length);
  dry.set(inputSamples(script.inputs[0]).subarray(0, dry.length));
  const [wetLeft, wetRight] = [played.left, played.right].map(side =>
    side.map((sample, i) => sample - dry[i]),
  );
  return {...played, dry, wetLeft, wetRight};
}

export function assertNoClicks({left, right}: {left: Float32Array; right: Float32Array}) {
  assert.deepEqual([...clickTimes(left), ...clickTimes(right)].slice(0, 5), []);
}

export function assertNear(actual: number, expected: number, tolerance: number, what = '') {
  if (process.env.FIGURES) {
    console.log(`${what}: ${actual} for ${expected}`);
  }
  const message = `${what}: ${actual} is not within ${tolerance} of ${expected}`;
  assert.ok(Math.abs(actual - expected) <= tolerance, message);
}

export function assertBelow(actual: number, limit: number, what = '') {
  if (process.env.FIGURES) {
    console.log(`${what}: ${actual}`);
  }
  assert.ok(actual < limit, `${what}: ${actual} is not below ${limit}`);
}

export function assertAbove(actual: number, limit: number, what = '') {
  if (process.env.FIGURES) {
    console.log(`${what}: ${actual}`);
  }
  assert.ok(actual > limit, `${what}: ${actual} is not above ${limit}`);
}
