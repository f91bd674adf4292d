import {inSlices, type Slices} from './slices';

/** The beat in one block of a song. */
export interface Block {
  /** In hops. */
  period: number;
  /** The mean square of its accents. */
  power: number;
  /** How much of that power comes again whole beats before and after. */
  repeated: number;
}

// A little over a second.
const BLOCK_HOPS = 128;

// The band may stray some 10 % to either side of the given tempo, in steps of half a per cent.
const STEP = 1.005;
const STEPS = 20;
const BEATS = [1, 2, 3, 4];
// What it costs to move by n steps between blocks is n squared times this.
const CHANGE_COST = 0.01;
const LONGEST_MOVE = 4;
// What a block at either end of the range costs, so that the given tempo holds where nothing plays.
const STRAY_COST = 0.02;
// Smaller accents add little, and are four in five.
const LEAST_ACCENT = 0.5;

export function blockAt(hop: number): number {
  return Math.floor(hop / BLOCK_HOPS);
}

/** For each of `lags`, the mean product of a block's accents with those that far before and after. */
function productsOf(accents: Float32Array, from: number, to: number, lags: number[]): Float64Array {
  const products = new Float64Array(Math.max(...lags) + 1);
  const {length} = accents;
  for (let hop = from; hop < to; hop++) {
    if (accents[hop] > LEAST_ACCENT) {
      const weight = accents[hop] / (2 * BLOCK_HOPS);
      for (let n = 0; n < lags.length; n++) {
        const lag = lags[n];
        const before = hop >= lag ? accents[hop - lag] : 0;
        products[lag] += weight * (hop + lag < length ? before + accents[hop + lag] : before);
      }
    }
  }
  return products;
}

function repeatedAt(products: Float64Array, period: number): number {
  let sum = 0;
  for (const beats of BEATS) {
    const whole = Math.floor(beats * period);
    sum += products[whole] + (products[whole + 1] - products[whole]) * (beats * period - whole);
  }
  return sum / BEATS.length;
}

/** The step from which it is best to move to `step`. */
function bestBefore(scores: number[], step: number): {from: number; score: number} {
  const best = {from: step, score: -Infinity};
  for (let move = -LONGEST_MOVE; move <= LONGEST_MOVE; move++) {
    const score = (scores[step + move] ?? -Infinity) - CHANGE_COST * move * move;
    if (score > best.score) {
      best.from = step + move;
      best.score = score;
    }
  }
  return best;
}

/** Follows the tempo around `period`: the smoothest path along which the accents repeat most. */
export function* driftOf(accents: Float32Array, period: number): Slices<Block[]> {
  const periods = Array.from({length: 2 * STEPS + 1}, (_, n) => period * STEP ** (n - STEPS));
  const below = BEATS.flatMap(beats => periods.map(each => Math.floor(beats * each)));
  const lags = [...new Set([0, ...below, ...below.map(lag => lag + 1)])];
  const trellis: {power: number; repeats: number[]; before: number[]}[] = [];
  let scores = periods.map(() => 0);
  yield* inSlices(accents.length, BLOCK_HOPS, (from, to) => {
    const products = productsOf(accents, from, to, lags);
    const repeats = periods.map(each => repeatedAt(products, each));
    const moves = periods.map((_, step) => bestBefore(scores, step));
    scores = moves.map(({score}, n) => score + repeats[n] - STRAY_COST * (n / STEPS - 1) ** 2);
    trellis.push({power: products[0], repeats, before: moves.map(move => move.from)});
  });
  let step = scores.indexOf(Math.max(...scores));
  return trellis
    .reverse()
    .map(({power, repeats, before}) => {
      const block = {period: periods[step], power, repeated: repeats[step]};
      step = before[step];
      return block;
    })
    .reverse();
}
