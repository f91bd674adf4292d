import type {AudioNode} from 'react-native-audio-api';
import {softRamp} from './curves';
import {
  decibelsOver,
  Follower,
  FULL_DB,
  louderSide,
  shaper,
  TABLE_POINTS,
  TABLE_SPAN,
  turnDown,
} from './dynamics';
import type {Effect} from './effect';
import type {Nodes} from './Nodes';

/** Just over full scale, so that rounding in the side chain cannot set it off. */
const THRESHOLD = 1.0002;
const ATTACK_MS = 0.1;
/** While crests are rounded. A gain that falls any faster would itself click on a pure tone. */
const GENTLE_ATTACK_MS = 11;
/** Long enough to hold the gain still between the crests of a low B. */
const RELEASE_MS = 600;
/** Once at work it aims this far under full scale, so that the next crests are not clipped. */
const MARGIN_DB = 1;
/** The peaks in music are over too soon to pull the gain down, unless it aims this far past them. */
const HURRY_DB = 2.5;

/** A rounded crest bends from this level, and flattens out at full scale. */
const ROUND_FROM = 0.8;
const ROUNDING_HEADROOM = 4;
/** Any control has finished gliding by then. */
const ROUNDING_SEC = 0.4;

const overdone = (amount: number, byAtMost: number): number =>
  amount + Math.min(3 * amount, byAtMost);

/** What to add to a sample to round off its approach to ±1. */
function rounding(sample: number): number {
  return -Math.sign(sample) * softRamp(Math.abs(sample) - ROUND_FROM, 2 * (1 - ROUND_FROM));
}

/**
 * Keeps the output within ±1, and leaves alone whatever already is. It does not look ahead, which
 * would delay the song, so the first crest to pass full scale is clipped while the gain comes down.
 * That corner would be a click when a control causes it, so crests are rounded just after an update.
 */
export function buildLimiter(nodes: Nodes, input: AudioNode): Effect<unknown> {
  const scaled = nodes.bus(1 / (THRESHOLD * TABLE_SPAN));
  const rectified = nodes.wire(input, scaled, shaper(nodes, Math.abs), nodes.bus());
  const over = decibelsOver(nodes, louderSide(nodes, rectified), 1);
  const hurry = (gap: number): number => overdone(Math.max(0, gap), HURRY_DB / FULL_DB);
  const follower = new Follower(nodes, over, shaper(nodes, hurry, TABLE_POINTS));
  follower.setTimes(ATTACK_MS, RELEASE_MS);
  const limited = turnDown(nodes, input, follower.output, db => overdone(db, MARGIN_DB));

  const [rounded, sum] = [nodes.bus(), nodes.bus()];
  const rounder = shaper(nodes, x => rounding(x * ROUNDING_HEADROOM), TABLE_POINTS);
  nodes.set(rounded.gain, 0);
  nodes.wire(limited, nodes.bus(1 / ROUNDING_HEADROOM), rounder, rounded, sum);
  const clipper = shaper(nodes, x => x);
  let cancelUnrounding = (): void => {};

  return {
    output: nodes.wire(limited, sum, clipper),
    wake: () => follower.forget(),
    update(): void {
      if (nodes.isUnheard) {
        return;
      }
      cancelUnrounding();
      nodes.glide(rounded.gain, 1, {overSec: 0.001});
      follower.setTimes(GENTLE_ATTACK_MS, RELEASE_MS);
      cancelUnrounding = nodes.agenda.after(ROUNDING_SEC, () => {
        nodes.glide(rounded.gain, 0);
        follower.setTimes(ATTACK_MS, RELEASE_MS);
      });
    },
  };
}
