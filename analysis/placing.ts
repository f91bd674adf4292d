import {attackNear} from './attack';
import type {Rhythm} from './rhythm';
import {inSlices, type Slices, within} from './slices';

/** A beat on which something is played. `count` also counts those on which nothing is. */
export interface Played {
  count: number;
  ms: number;
}

// How far from its hop a beat's attack may lie.
const REACH_MS = 22;
const NEIGHBOURS = 4;
// Players stray by up to the first of these from where the beats around them point.
// Further off it is some other sound, and past the second the band itself has moved.
const LOOSE_MS = 10;
const MOVED_MS = 40;
// So many played beats set the tempo of an introduction or an ending that has none.
const EDGE_BEATS = 17;
const BEATS_PER_SLICE = 8;

function median(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

function* mapped<Result>(
  played: Played[],
  change: (beat: Played, n: number) => Result,
): Slices<Result[]> {
  const results: Result[] = [];
  yield* inSlices(played.length, BEATS_PER_SLICE, (from, to) => {
    for (let n = from; n < to; n++) {
      results.push(change(played[n], n));
    }
  });
  return results;
}

/** Where the beats around the nth would put it. */
function expectedMs(played: Played[], n: number): number {
  const around = played.slice(Math.max(0, n - NEIGHBOURS), n + NEIGHBOURS + 1);
  const apart = Math.floor(around.length / 2);
  const beatMs = median(
    around.slice(apart).map(({ms, count}, m) => (ms - around[m].ms) / (count - around[m].count)),
  );
  return median(around.map(({ms, count}) => ms + (played[n].count - count) * beatMs));
}

/** Moves each beat to its attack or, if it has none that is plain, into line with its neighbours. */
function* onAttacks(rhythm: Rhythm, played: Played[]): Slices<Played[]> {
  const attacks = yield* within(
    0,
    0.7,
    mapped(played, ({ms}) => attackNear(rhythm, ms, REACH_MS)),
  );
  const found = played.map(({count, ms}, n) => ({count, ms: attacks[n] ?? ms}));
  const settle = ({count, ms}: Played, n: number): Played => {
    const expected = expectedMs(found, n);
    const off = Math.abs(ms - expected);
    const stays = off > MOVED_MS || (off < LOOSE_MS && attacks[n] !== null);
    return {
      count,
      ms: stays ? ms : (attackNear(rhythm, expected, LOOSE_MS) ?? Math.max(0, expected)),
    };
  };
  return yield* within(0.7, 1, mapped(found, settle));
}

/** Where beat `count` would fall at the mean tempo of `played`, measured from `edge`. */
function carriedOn(played: Played[], edge: Played, count: number): Played {
  const [first, last] = [played[0], played[played.length - 1]];
  const beatMs = (last.ms - first.ms) / (last.count - first.count);
  return {count, ms: edge.ms + (count - edge.count) * beatMs};
}

/** Every beat from number `first` to `last`: the played ones on their attacks, and the rest evenly spaced. */
export function* placed(
  rhythm: Rhythm,
  played: Played[],
  first: number,
  last: number,
): Slices<number[]> {
  const settled = yield* onAttacks(rhythm, played);
  yield 1;
  const anchors = [
    carriedOn(settled.slice(0, EDGE_BEATS), settled[0], first),
    ...settled,
    carriedOn(settled.slice(-EDGE_BEATS), settled[settled.length - 1], last),
  ];
  const beats = [anchors[0].ms];
  for (let n = 1; n < anchors.length; n++) {
    const {ms, count} = anchors[n];
    const gaps = count - anchors[n - 1].count;
    for (let left = gaps - 1; left >= 0; left--) {
      beats.push(ms - ((ms - anchors[n - 1].ms) * left) / gaps);
    }
  }
  const endMs = rhythm.mix.length / rhythm.valuesPerMs;
  return beats.filter(ms => ms >= 0 && ms < endMs);
}
