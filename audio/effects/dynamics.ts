// The side chain that the compressor and the limiter share. The library has no compressor node, so
// this does its arithmetic with gains and fixed curves. Every control is a gain, which can glide,
// and every curve turns 0 into 0, so an engine that skips silent nodes gets the same answer.
import type {AudioNode, GainNode} from 'react-native-audio-api';
import {BLOCK_FRAMES} from '../block';
import {fromDb, toDb} from './curves';
import type {Nodes} from './Nodes';

/** One table of logarithms is good to 0.05 dB over this ratio of levels. */
export const TABLE_SPAN = 256;
/** Decibels travel as fractions of this, because a curve takes nothing outside ±1. */
export const FULL_DB = 2 * toDb(TABLE_SPAN);

const TABLE_POINTS = 2049;
const SMOOTHING_MS = 0.65;

/** Applies `curve` from −1 to 1 and holds its ends beyond. It overwrites the phone's input. */
export function shaper(nodes: Nodes, curve: (x: number) => number, points = 3): AudioNode {
  const table = new Float32Array(points);
  for (let i = 0; i < points; i++) {
    table[i] = curve((2 * i) / (points - 1) - 1);
  }
  const node = nodes.hold(nodes.context.createWaveShaper());
  node.curve = table;
  return node;
}

export const positivePart = (x: number): number => Math.max(0, x);

/** The larger of a stereo bus's channels: left + max(0, right − left). */
export function louderSide(nodes: Nodes, stereo: AudioNode): GainNode {
  const [left, gap, louder] = [nodes.bus(1, 1, 'discrete'), nodes.mono(2), nodes.mono()];
  nodes.wire(stereo, left, louder);
  nodes.wire(left, nodes.mono(-1), gap);
  nodes.wire(stereo, gap, shaper(nodes, positivePart), louder);
  return louder;
}

/** How many decibels each channel of a bus is above 1 / TABLE_SPAN, up to FULL_DB. */
export function decibelsOver(nodes: Nodes, level: AudioNode, channels: 1 | 2): GainNode {
  const curve = (x: number): number => toDb(Math.max(1, Math.abs(x) * TABLE_SPAN)) / FULL_DB;
  const sum = nodes.bus(1, channels);
  for (const gain of [1, 1 / TABLE_SPAN]) {
    nodes.wire(level, nodes.bus(gain, channels), shaper(nodes, curve, TABLE_POINTS), sum);
  }
  return sum;
}

/** Drops the value that froze in a cycle when rendering stopped. `link` is a bus in it. */
export function forgetCycle(nodes: Nodes, link: GainNode, gain: number): void {
  if (!nodes.isUnheard) {
    nodes.set(link.gain, 0);
    link.gain.setValueAtTime(gain, nodes.soonSec);
  }
}

/** Follows a mono bus up at the attack time and down at the release time. */
export class Follower {
  readonly output: GainNode;
  private readonly earlier: GainNode;
  private readonly eitherWay: GainNode;
  private readonly upwards: GainNode;

  // A cycle in the graph is one block long. Each pass closes a share of the gap between the target
  // and the output of a block ago, and a short smoother joins the steps.
  constructor(
    private readonly nodes: Nodes,
    target: AudioNode,
  ) {
    this.output = nodes.mono();
    this.earlier = nodes.mono();
    this.eitherWay = nodes.mono();
    this.upwards = nodes.mono();
    const [gap, next] = [nodes.mono(), nodes.mono()];
    // Rounded as the phone will, so that the gain is exactly 1 and the cycle cannot creep.
    const pole = Math.fround(Math.exp(-1000 / (SMOOTHING_MS * nodes.context.sampleRate)));
    const smoother = nodes.hold(nodes.context.createIIRFilter([1 - pole], [1, -pole]));
    nodes.wire(next, smoother, this.output, this.earlier, next);
    nodes.wire(this.earlier, nodes.mono(-1), gap);
    nodes.wire(target, gap, this.eitherWay, next);
    nodes.wire(gap, this.upwards, shaper(nodes, positivePart), next);
  }

  /** Each is the time to make 63 % of a change. The attack must be the shorter. */
  setTimes(attackMs: number, releaseMs: number): void {
    const falling = this.shareFor(releaseMs);
    this.nodes.glide(this.eitherWay.gain, falling);
    this.nodes.glide(this.upwards.gain, this.shareFor(attackMs) - falling);
  }

  forget(): void {
    forgetCycle(this.nodes, this.earlier, 1);
  }

  private shareFor(ms: number): number {
    const passMs = (1000 * BLOCK_FRAMES) / this.nodes.context.sampleRate + SMOOTHING_MS;
    // The first step comes at once, which puts the steps nearly half a pass ahead of a smooth curve.
    const passes = (ms - SMOOTHING_MS) / passMs + 0.4;
    return 1 - Math.exp(-1 / passes);
  }
}

/** `input`, turned down by the decibels on a mono bus, which `bend` may alter first. */
export function turnDown(
  nodes: Nodes,
  input: AudioNode,
  decibels: AudioNode,
  bend = (db: number): number => db,
): GainNode {
  const amplifier = nodes.bus();
  // What drives a parameter is added to its value of 1.
  const curve = (x: number): number => (x > 0 ? fromDb(-bend(x * FULL_DB)) - 1 : 0);
  nodes.wire(decibels, nodes.mono(), shaper(nodes, curve, TABLE_POINTS), amplifier.gain);
  nodes.wire(input, amplifier);
  return amplifier;
}
