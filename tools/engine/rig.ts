import type {AudioContext} from 'react-native-audio-api';
import {Agenda} from '../../audio/Agenda';
import {BLOCK_FRAMES} from '../../audio/block';

export {BLOCK_FRAMES};

export const SAMPLE_RATE = 48000;
/** The most that is rendered between two runs of the agenda: about 10 ms. */
export const STEP_FRAMES = 4 * BLOCK_FRAMES;

export type Engine = 'phone' | 'chromium';
export type Stereo = [Float32Array, Float32Array];
export type Sink = (left: Float32Array, right: Float32Array) => void;

/** Time spent rendering and nothing else, as a share of the time that the audio lasts. */
export interface Load {
  share: number;
  /** The worst single block, and how many took longer than they last. Chromium does not tell. */
  worstBlockShare: number | null;
  lateBlocks: number | null;
}

/** A running audio context whose clock moves only when told to. */
export interface Rig {
  engine: Engine;
  context: AudioContext;
  agenda: Agenda;
  /** Renders whole blocks, running the agenda and letting engine events through on the way. */
  advance(seconds: number): Promise<void>;
  /** Everything that `advance` has rendered, up to a call of `streamTo`. */
  output(): Stereo;
  /** From now on, output goes to `sink` piece by piece and is not kept. */
  streamTo(sink: Sink): void;
  /** Renders in one go, without the agenda and without keeping the output. */
  measureLoad(seconds: number): Promise<Load>;
  /** Holds `thing` while the rig lives: the phone engine drops nodes that JavaScript lets go of. */
  keep<Thing>(thing: Thing): Thing;
}

/** What differs between the engines. */
export interface Driver {
  engine: Engine;
  context: AudioContext;
  /** The size of the next step, where the speaker sets it. Otherwise it is at most STEP_FRAMES. */
  pullFrames?(): number | undefined;
  /** Resolves once the events that the frames caused are delivered. */
  step(frames: number): Promise<Stereo>;
  measureLoad(frames: number): Promise<Load>;
}

function wholeBlocks(seconds: number): number {
  return Math.ceil(Math.round(seconds * SAMPLE_RATE) / BLOCK_FRAMES) * BLOCK_FRAMES;
}

function joined(pieces: Float32Array[]): Float32Array {
  const whole = new Float32Array(pieces.reduce((frames, piece) => frames + piece.length, 0));
  let at = 0;
  for (const piece of pieces) {
    whole.set(piece, at);
    at += piece.length;
  }
  return whole;
}

export function createRig({engine, context, pullFrames, step, measureLoad}: Driver): Rig {
  const agenda = new Agenda(context);
  const pieces: Stereo[] = [];
  const kept: unknown[] = [];
  let sink: Sink = (left, right) => pieces.push([left, right]);
  // Counted from the start, so that rounding to blocks does not add up over many calls.
  let askedSec = 0;
  let renderedFrames = 0;

  return {
    engine,
    context,
    agenda,
    async advance(seconds) {
      askedSec += seconds;
      while (renderedFrames < wholeBlocks(askedSec)) {
        const frames =
          pullFrames?.() ?? Math.min(STEP_FRAMES, wholeBlocks(askedSec) - renderedFrames);
        renderedFrames += frames;
        sink(...(await step(frames)));
        agenda.runDue();
      }
    },
    output: () => [joined(pieces.map(([left]) => left)), joined(pieces.map(([, right]) => right))],
    streamTo(next) {
      sink = next;
    },
    measureLoad: seconds => measureLoad(wholeBlocks(seconds)),
    keep(thing) {
      kept.push(thing);
      return thing;
    },
  };
}
