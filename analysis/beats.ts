import {chainOf} from './chain';
import {type Block, blockAt, driftOf} from './drift';
import {HOP} from './onsets';
import {type Played, placed} from './placing';
import type {Rhythm} from './rhythm';
import {inSlices, type Slices, within} from './slices';

// This share of the accents' power must repeat. Speech and noise, at any tempo, stay under it.
const LEAST_LIKENESS = 0.12;
// The same for a clip of one block. What chance gives falls with the root of the length.
const CHANCE = 0.35;
// The ripple of held notes repeats too, but its power stays under this.
const LEAST_REPEATED = 0.025;
// A beat has missed its note if an accent this much greater lies nearer than a sixteenth note,
// or within a tenth of a second.
const MISSED_BY = 2;
const MISSED_BEATS = 0.22;
const MISSED_HOPS = 11;
// A passage with less than this share of the song's likeness is a break, whatever sounds in it.
const BREAK = 0.25;
const PASSAGE_BLOCKS = 2;
// An accent that is enough to place a beat by, and one that hiss does not reach.
const PLAYED_ACCENT = 0.7;
const NOTE_ACCENT = 1.5;
const FEWEST_BEATS = 4;
const BEATS_PER_SLICE = 256;

// The share of the work that is done after each of the first two stages.
const FOLLOWED = 0.4;
const CHAINED = 0.8;

function meanOf(blocks: Block[], field: keyof Block): number {
  return blocks.reduce((sum, block) => sum + block[field], 0) / blocks.length;
}

function likenessOf(blocks: Block[]): number {
  return meanOf(blocks, 'repeated') / meanOf(blocks, 'power');
}

function hasBeat(blocks: Block[]): boolean {
  const sounding = blocks.filter(block => block.power > 0);
  return (
    meanOf(sounding, 'repeated') > LEAST_REPEATED &&
    likenessOf(sounding) > Math.max(LEAST_LIKENESS, CHANCE / Math.sqrt(sounding.length))
  );
}

/** The share of beats that fall just beside a note, as they do in free time or at a wrong tempo. */
function* missedShare(chain: number[], accents: Float32Array): Slices<number> {
  const near = Math.max(MISSED_HOPS, Math.round((MISSED_BEATS * accents.length) / chain.length));
  const most = (hop: number, reach: number): number =>
    Math.max(...accents.subarray(Math.max(0, hop - reach), hop + reach + 1));
  let missed = 0;
  yield* inSlices(chain.length, BEATS_PER_SLICE, (from, to) => {
    missed += chain
      .slice(from, to)
      .filter(hop => most(hop, near) > most(hop, 1) + MISSED_BY).length;
  });
  return missed / chain.length;
}

/** For each block, whether the beat goes on around it. */
function inTime(blocks: Block[]): boolean[] {
  const least = BREAK * likenessOf(blocks);
  return blocks.map(
    (_, n) =>
      likenessOf(blocks.slice(Math.max(0, n - PASSAGE_BLOCKS), n + PASSAGE_BLOCKS + 1)) > least,
  );
}

/**
 * The milliseconds of each beat, from the first that is played to the last, of a song whose tempo
 * stays within 10 % of `bpm`. Null if there is no beat to trust at that tempo.
 */
export function* beatsOf(rhythm: Rhythm, bpm: number): Slices<number[] | null> {
  const {accents, valuesPerMs} = rhythm;
  const hopMs = HOP / valuesPerMs;
  const blocks = yield* within(0, FOLLOWED, driftOf(accents, 60000 / bpm / hopMs));
  if (!hasBeat(blocks)) {
    return null;
  }
  const chain = yield* within(FOLLOWED, CHAINED, chainOf(accents, blocks));
  if ((yield* within(CHAINED, CHAINED, missedShare(chain, accents))) > likenessOf(blocks)) {
    return null;
  }
  yield CHAINED;
  const goesOn = inTime(blocks);
  yield CHAINED;
  const played = chain.flatMap((hop, count): Played[] =>
    accents[hop] > PLAYED_ACCENT && goesOn[blockAt(hop)] ? [{count, ms: hop * hopMs}] : [],
  );
  if (played.length < FEWEST_BEATS) {
    return null;
  }
  yield CHAINED;
  // Where the drums have not come in or have dropped out, the beat lasts as long as notes do.
  const notes = chain.flatMap((hop, count) => (accents[hop] > NOTE_ACCENT ? count : []));
  const first = Math.min(played[0].count, ...notes);
  const last = Math.max(played[played.length - 1].count, ...notes);
  return yield* within(CHAINED, 1, placed(rhythm, played, first, last));
}
