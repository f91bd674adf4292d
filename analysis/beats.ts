import {chainOf} from './chain';
import {blockAt, driftOf} from './drift';
import {HOP} from './onsets';
import {type Played, placed} from './placing';
import type {Rhythm} from './rhythm';
import {type Slices, within} from './slices';
import {trustOf} from './trust';

// An accent that is enough to place a beat by, and one that hiss does not reach.
const PLAYED_ACCENT = 0.7;
const NOTE_ACCENT = 1.5;
const FEWEST_BEATS = 4;

// The share of the work that is done after each of the first three stages.
const FOLLOWED = 0.4;
const CHAINED = 0.75;
const JUDGED = 0.8;

/**
 * The milliseconds of each beat, from the first note to the last, of a song whose tempo stays
 * within 10 % of `bpm`. Null if there is no beat to trust at that tempo.
 */
export function* beatsOf(rhythm: Rhythm, bpm: number): Slices<number[] | null> {
  const {accents, valuesPerMs} = rhythm;
  if (accents.length === 0) {
    return null;
  }
  const hopMs = HOP / valuesPerMs;
  const blocks = yield* within(0, FOLLOWED, driftOf(accents, 60000 / bpm / hopMs));
  const chain = yield* within(FOLLOWED, CHAINED, chainOf(accents, blocks));
  const inTime = yield* within(CHAINED, JUDGED, trustOf(blocks, chain, accents));
  yield JUDGED;
  const played = chain.flatMap((hop, count): Played[] =>
    accents[hop] > PLAYED_ACCENT && inTime[blockAt(hop)] ? [{count, ms: hop * hopMs}] : [],
  );
  if (played.length < FEWEST_BEATS) {
    return null;
  }
  yield JUDGED;
  // Where the drums have not come in or have dropped out, the beat lasts as long as notes do.
  const notes = chain.flatMap((hop, count) => (accents[hop] > NOTE_ACCENT ? count : []));
  const first = Math.min(played[0].count, ...notes);
  const last = Math.max(played[played.length - 1].count, ...notes);
  return yield* within(JUDGED, 1, placed(rhythm, played, first, last));
}
