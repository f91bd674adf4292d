// Sounds described in JSON, so that a scene and its test can each make the same samples.
import {fromDb} from '../support/measure';
import {seededRandom} from '../support/signals';

export interface Sound {
  /** A tone's frequency, or its partials', each of which peaks at `db`. */
  wave: number | number[] | 'impulse' | 'noise';
  db: number;
  /** `[atSec, db]`: the level from then on. */
  steps?: [number, number][];
  /** The gains of left and right. */
  sides?: [number, number];
}

export function channelsOf(sound: Sound, seconds: number, sampleRate = 48000) {
  const {wave, db, steps = [], sides = [1, 1]} = sound;
  const random = seededRandom(1);
  const partials = [wave].flat();
  const mono = new Float32Array(Math.round(seconds * sampleRate)).map((_, i) => {
    const time = i / sampleRate;
    const level = fromDb(steps.reduce((now, [atSec, next]) => (time >= atSec ? next : now), db));
    if (wave === 'impulse') {
      return i === 0 ? level : 0;
    }
    if (wave === 'noise') {
      return level * (2 * random() - 1);
    }
    return level * partials.reduce((sum, hz) => sum + Math.sin(2 * Math.PI * hz * time), 0);
  });
  return sides.map(gain => mono.map(sample => sample * gain));
}
