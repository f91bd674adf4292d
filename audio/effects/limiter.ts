import type {AudioNode} from 'react-native-audio-api';
import {decibelsOver, Follower, louderSide, shaper, TABLE_SPAN, turnDown} from './dynamics';
import type {Effect} from './effect';
import type {Nodes} from './Nodes';

/** Just over full scale, so that rounding in the side chain cannot set it off. */
const THRESHOLD = 1.0002;
const ATTACK_MS = 0.1;
/** Long enough to hold the gain still between the crests of a low B. */
const RELEASE_MS = 500;
/** Once at work it aims this far under full scale, so that the next crests are not clipped. */
const MARGIN_DB = 1;

/**
 * Keeps the output within ±1, and leaves alone whatever already is. It does not look ahead, which
 * would delay the song, so the first crest to pass full scale is clipped while the gain comes down.
 */
export function buildLimiter(nodes: Nodes, input: AudioNode): Effect<unknown> {
  const scaled = nodes.bus(1 / (THRESHOLD * TABLE_SPAN));
  const rectified = nodes.wire(input, scaled, shaper(nodes, Math.abs), nodes.bus());
  const follower = new Follower(nodes, decibelsOver(nodes, louderSide(nodes, rectified), 1));
  follower.setTimes(ATTACK_MS, RELEASE_MS);
  const withMargin = (db: number): number => db + Math.min(3 * db, MARGIN_DB);
  const limited = turnDown(nodes, input, follower.output, withMargin);
  const clipper = shaper(nodes, x => x);

  return {
    output: nodes.wire(limited, clipper),
    wake: () => follower.forget(),
    update(): void {},
  };
}
