import type {AudioNode, GainNode} from 'react-native-audio-api';
import {BLOCK_FRAMES} from '../block';
import {
  decibelsOver,
  forgetCycle,
  louderSide,
  positivePart,
  shaper,
  TABLE_SPAN,
  turnDown,
} from './dynamics';
import type {Effect} from './effect';
import type {Nodes} from './Nodes';

/** Just over full scale, so that rounding in the side chain cannot set it off. */
const THRESHOLD = 1.0002;
const LOOK_AHEAD_FRAMES = 144;
/** A two-pole Butterworth low-pass first reaches a step's full height after this much of a cycle. */
const RISE_CYCLES = 0.55;
/** Long enough to hold the gain still between the crests of a low B. */
const RELEASE_SEC = 0.6;

/** How late the limiter makes the song. */
export function lookAheadSec(sampleRate: number): number {
  return LOOK_AHEAD_FRAMES / sampleRate;
}

/** Covers what the table of logarithms and the release take off a peak. */
const withMargin = (db: number): number => 1.007 * db + Math.min(db / 2, 0.2);

/** a + max(0, b − a). `a` is a mono bus, and `b` has no other outlet. */
function larger(nodes: Nodes, a: AudioNode, b: AudioNode): GainNode {
  const [excess, sum] = [shaper(nodes, positivePart), nodes.mono()];
  nodes.wire(a, nodes.mono(-1), excess, sum);
  nodes.wire(b, excess);
  nodes.wire(a, sum);
  return sum;
}

/** The largest of a mono bus's last block of samples. Each step doubles the span. */
function largestInBlock(nodes: Nodes, input: AudioNode): AudioNode {
  let largest = input;
  for (let frames = 1; frames < BLOCK_FRAMES; frames *= 2) {
    largest = larger(nodes, largest, nodes.wire(largest, nodes.mono(), nodes.fixedLine(frames)));
  }
  return largest;
}

/**
 * Keeps the output within ±1, and leaves alone whatever already is. The song is held back while the
 * gain comes down smoothly, because a crest that is clipped instead is a click.
 */
export function buildLimiter(nodes: Nodes, input: AudioNode): Effect<unknown> {
  const {sampleRate} = nodes.context;
  const scaled = nodes.wire(input, nodes.bus(1 / (THRESHOLD * TABLE_SPAN)));
  const over = louderSide(nodes, decibelsOver(nodes, scaled, 2));

  // A cycle is one block long, so it carries on the hold where `largestInBlock` leaves off.
  const keptShare = Math.exp(-BLOCK_FRAMES / (RELEASE_SEC * sampleRate));
  const kept = nodes.mono(keptShare);
  const held = larger(nodes, largestInBlock(nodes, over), kept);
  nodes.wire(held, kept);

  const attack = nodes.butterworth('lowpass');
  nodes.set(attack.frequency, RISE_CYCLES / lookAheadSec(sampleRate));
  const late = nodes.wire(input, nodes.bus(), nodes.fixedLine(LOOK_AHEAD_FRAMES));
  const limited = turnDown(nodes, late, nodes.wire(held, nodes.mono(), attack), withMargin);
  const clipper = shaper(nodes, x => x);

  return {
    output: nodes.wire(limited, clipper),
    wake: () => forgetCycle(nodes, kept, keptShare),
    update(): void {},
  };
}
