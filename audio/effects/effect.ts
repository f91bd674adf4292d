import type {AudioNode} from 'react-native-audio-api';
import type {Nodes} from './Nodes';

/** The tempo being heard, and a moment at which the song was at `beat`. */
export interface Pulse {
  bpm: number;
  beat: number;
  atSec: number;
}

/**
 * One effect's graph. It is built when first switched on and kept; while off it is disconnected,
 * which stops it being rendered, and gets no updates.
 */
export interface Effect<Params> {
  /** Has one outlet, which the stage connects. */
  readonly output: AudioNode;
  /**
   * Called after building and then at up to 60 Hz, also while the clock stands still. The phone
   * blocks once about 1,000 creations and connections wait for a render, so nodes may be replaced
   * only at the pace of the agenda. `pulse` is null with sync off or no tempo known.
   */
  update(params: Params, pulse: Pulse | null): void;
  /** How long it runs unheard before it is faded in. */
  readonly warmUpSec?: number;
  /** How long it rings after its input stops. */
  tailSec?(): number;
  /** It is about to be rendered again after a time off. `update` follows. */
  wake?(): void;
  clearTail?(): void;
  /** The first sample is about to be rendered: finish now whatever waits on the agenda. */
  finish?(): void;
}

/** `input` is a stereo bus of the effect's own. */
export type BuildEffect<Params, Built = Effect<Params>> = (nodes: Nodes, input: AudioNode) => Built;
