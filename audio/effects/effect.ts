import type {AudioNode} from 'react-native-audio-api';
import type {BeatClock} from '../beatClock';
import type {Nodes} from './Nodes';

/** What the effects know of the song that goes into them. */
export interface Music {
  /** Null with no tempo known, and for a slot whose sync is off. */
  clock: BeatClock | null;
  /** When the clock last changed or jumped, which may be yet to come. */
  clockFromSec: number;
  isPaused: boolean;
  /** How far its peaks are above those of a typical song. */
  levelDb: number;
}

export const UNKNOWN_MUSIC: Music = {clock: null, clockFromSec: 0, isPaused: false, levelDb: 0};

/**
 * One effect's graph. It is built when first switched on and kept; while off it is disconnected,
 * which stops it being rendered, and gets no updates.
 */
export interface Effect<Params> {
  /** Has one outlet, which the stage connects. */
  readonly output: AudioNode;
  /**
   * Called after building and then at up to 60 Hz, also while the clock stands still. Nodes are
   * freed only by rendering, so they may be replaced only at the pace of the agenda.
   */
  update(params: Params, music: Music): void;
  /** How long it runs unheard before it is faded in. */
  readonly warmUpSec?: number;
  /** It has been switched off, and is about to ring out. */
  leave?(): void;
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
