import {BLOCK_FRAMES, type Rig, SAMPLE_RATE} from './rig';

export type Scene = (rig: Rig, args: unknown) => unknown;

export interface Played<Result = unknown> {
  left: Float32Array;
  right: Float32Array;
  result: Result;
}

/** Runs a scene, then renders whatever it left of `seconds`. */
export async function runScene(
  rig: Rig,
  scenes: Record<string, Scene>,
  name: string,
  args: unknown,
  seconds: number,
): Promise<Played> {
  if (!scenes[name]) {
    throw new Error(`No scene is exported as "${name}".`);
  }
  const result = await scenes[name](rig, args);
  const frames = Math.round(seconds * SAMPLE_RATE);
  await rig.advance(Math.max(0, seconds - rig.context.currentTime) + BLOCK_FRAMES / SAMPLE_RATE);
  const [left, right] = rig.output().map(channel => channel.subarray(0, frames));
  return {left, right, result};
}
