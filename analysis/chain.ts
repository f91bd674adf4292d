import {type Block, blockAt} from './drift';
import {inSlices, type Slices} from './slices';

// In accents. A gap costs this times the square of the share by which it misses the period,
const TIGHTNESS = 2000;
// but no more than this, so that the band can come back from a pause out of step.
const JUMP_COST = 40;
const STEPS_PER_SLICE = 16384;

/** The hops, about a period apart, whose accents add up highest. Found by dynamic programming. */
export function* chainOf(accents: Float32Array, blocks: Block[]): Slices<number[]> {
  const {length} = accents;
  const scores = new Float64Array(length);
  const before = new Int32Array(length);
  yield* inSlices(length, Math.ceil(STEPS_PER_SLICE / blocks[0].period), (from, to) => {
    for (let hop = from; hop < to; hop++) {
      const {period} = blocks[blockAt(hop)];
      const stiffness = TIGHTNESS / (period * period);
      const latest = hop - period / 2;
      let best = hop < period ? 0 : -Infinity;
      let chosen = -1;
      for (let at = Math.max(0, Math.ceil(latest - period)); at < latest; at++) {
        if (scores[at] > best) {
          const miss = hop - at - period;
          const cost = stiffness * miss * miss;
          const score = scores[at] - (cost < JUMP_COST ? cost : JUMP_COST);
          if (score > best) {
            best = score;
            chosen = at;
          }
        }
      }
      scores[hop] = best + accents[hop];
      before[hop] = chosen;
    }
  });
  const ending = scores.subarray(-Math.ceil(blocks[blocks.length - 1].period));
  const last = length - ending.length + ending.indexOf(Math.max(...ending));
  const chain = [];
  for (let hop = last; hop >= 0; hop = before[hop]) {
    chain.push(hop);
  }
  return chain.reverse();
}
