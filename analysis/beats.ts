import type {Rhythm} from './rhythm';
import type {Slices} from './slices';

const HOPS_PER_SLICE = 512;
const STRAY = 0.15;
const TIGHTNESS = 300;

/** The beats of a song whose tempo is about `bpm`. Null if there are none to trust. */
export function* beatsOf({onsets, hopMs}: Rhythm, bpm: number): Slices<number[] | null> {
  const period = 60000 / bpm / hopMs;
  const scores = new Float64Array(onsets.length);
  const before = new Int32Array(onsets.length).fill(-1);
  let last = 0;
  for (let hop = 0; hop < onsets.length; hop++) {
    if (hop % HOPS_PER_SLICE === 0) {
      yield hop / onsets.length;
    }
    let best = 0;
    for (let gap = Math.round(period * (1 - STRAY)); gap <= period * (1 + STRAY); gap++) {
      const score = scores[hop - gap] - TIGHTNESS * (gap / period - 1) ** 2;
      if (score > best) {
        best = score;
        before[hop] = hop - gap;
      }
    }
    scores[hop] = best + Math.log1p(onsets[hop]);
    last = scores[hop] > scores[last] ? hop : last;
  }
  const beats = [];
  for (let hop = last; hop >= 0; hop = before[hop]) {
    beats.push((hop + 0.8) * hopMs);
  }
  return beats.length < 2 ? null : beats.reverse();
}
