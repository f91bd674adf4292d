import {playScene} from '../support/engines';
import {fromDb, toneLevelDb} from '../support/measure';
import type {Sound} from './inserts.sounds';

const INSERT_SCENES = `${__dirname}/inserts.scenes.ts`;
export const THIRD_OCTAVES = Array.from({length: 30}, (_, i) => 20 * 2 ** (i / 3));
/** A power of two, so that undoing it is exact. */
const TRIM = 1 / 1024;

/** Renders `sound` through one effect. `settings` is its params, or a list of timed changes. */
export async function through(engine, kind, settings, sound: Sound, seconds: number) {
  const changes = Array.isArray(settings) ? settings : [[0, settings]];
  const args = {kind, sound, seconds, changes, trim: TRIM};
  const played = await playScene(engine, INSERT_SCENES, 'insert', args, seconds);
  const [left, right] = [played.left, played.right].map(side => side.map(each => each / TRIM));
  return {left, right};
}

/** Everything but the tone at `hz`, against that tone. `samples` holds whole cycles of it. */
export function distortionPct(samples: Float32Array, hz: number) {
  const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  const tonePower = fromDb(toneLevelDb(samples, hz)) ** 2 / 2;
  return 100 * Math.sqrt(Math.abs(power / tonePower - 1));
}
