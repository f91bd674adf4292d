import {type Block, blockAt} from './drift';
import {inSlices, type Slices, within} from './slices';

/** A block, with how many of the chain's beats fall in it and how many of those miss their note. */
type Tally = Block & {beats: number; missed: number};

// This share of the accents' power must repeat. Speech and noise, at any tempo, stay under it.
const LEAST_LIKENESS = 0.12;
// The same for a clip of one block. What chance gives falls with the root of the length.
const CHANCE = 0.35;
// One section of some 20 s is enough, if it does this much better.
const SECTION_BLOCKS = 18;
const SECTION_LIKENESS = 0.25;
// The ripple of held notes repeats too, but its power stays under this.
const LEAST_REPEATED = 0.025;
// A beat has missed its note if an accent this much greater lies nearer than a sixteenth note,
// or within a tenth of a second. That is what free time and a wrong tempo have in common.
const MISSED_BY = 2;
const MISSED_BEATS = 0.22;
const MISSED_HOPS = 11;
// A passage with less than this share of the song's likeness is a break, whatever sounds in it.
const BREAK = 0.25;
const PASSAGE_BLOCKS = 2;
const BEATS_PER_SLICE = 128;
const BLOCKS_PER_SLICE = 32;

function total(tallies: Tally[], field: keyof Tally): number {
  return tallies.reduce((sum, tally) => sum + tally[field], 0);
}

function likenessOf(tallies: Tally[]): number {
  return total(tallies, 'repeated') / total(tallies, 'power');
}

function hasBeat(tallies: Tally[], leastLikeness: number): boolean {
  const sounding = tallies.filter(tally => tally.power > 0);
  const missedShare = total(sounding, 'missed') / total(sounding, 'beats');
  return (
    total(sounding, 'repeated') > LEAST_REPEATED * sounding.length &&
    likenessOf(sounding) > Math.max(leastLikeness, CHANCE / Math.sqrt(sounding.length), missedShare)
  );
}

function* tallied(blocks: Block[], chain: number[], accents: Float32Array): Slices<Tally[]> {
  const tallies = blocks.map(block => ({...block, beats: 0, missed: 0}));
  const most = (hop: number, reach: number): number =>
    Math.max(...accents.subarray(Math.max(0, hop - reach), hop + reach + 1));
  yield* inSlices(chain.length, BEATS_PER_SLICE, (from, to) => {
    for (const hop of chain.slice(from, to)) {
      const tally = tallies[blockAt(hop)];
      const near = Math.max(MISSED_HOPS, Math.round(MISSED_BEATS * tally.period));
      tally.beats++;
      tally.missed += Number(most(hop, near) > most(hop, 1) + MISSED_BY);
    }
  });
  return tallies;
}

/** For each block, whether the music keeps to the chain of beats around it. None do, in a song with no beat. */
export function* trustOf(
  blocks: Block[],
  chain: number[],
  accents: Float32Array,
): Slices<boolean[]> {
  const tallies = yield* within(0, 0.5, tallied(blocks, chain, accents));
  yield 0.5;
  const least = BREAK * likenessOf(tallies);
  let trusted = hasBeat(tallies, LEAST_LIKENESS);
  const inTime: boolean[] = [];
  const judge = (from: number, to: number): void => {
    for (let n = from; n < to; n++) {
      const section = tallies.slice(n, n + SECTION_BLOCKS);
      trusted ||= section.length === SECTION_BLOCKS && hasBeat(section, SECTION_LIKENESS);
      inTime[n] =
        likenessOf(tallies.slice(Math.max(0, n - PASSAGE_BLOCKS), n + PASSAGE_BLOCKS + 1)) > least;
    }
  };
  yield* within(0.5, 1, inSlices(tallies.length, BLOCKS_PER_SLICE, judge));
  return inTime.map(each => trusted && each);
}
