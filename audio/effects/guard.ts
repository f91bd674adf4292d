import type {AudioNode} from 'react-native-audio-api';
import {shaper} from './dynamics';
import type {Effect} from './effect';
import type {Nodes} from './Nodes';

/** 12 dB over full scale. More would cost precision. */
const CEILING = 4;

/**
 * A sample that is not finite would stay in the effects' filters and lines for good. This bounds
 * them all, and on the phone it also turns NaN into silence.
 */
export function buildGuard(nodes: Nodes, input: AudioNode): Effect<unknown> {
  const clamp = shaper(nodes, x => x * CEILING);
  return {output: nodes.wire(input, nodes.bus(1 / CEILING), clamp), update(): void {}};
}
