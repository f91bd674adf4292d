import type {AudioBuffer, AudioNode, ConvolverNode, GainNode} from 'react-native-audio-api';
import {EFFECTS, type ParamsOf} from '../../records/effectTable';
import type {Effect} from './effect';
import type {Nodes} from './Nodes';
import {type Room, writeResponse} from './reverbResponse';
import {SwitchingLine} from './SwitchingLine';

type Params = ParamsOf<'reverb'>;

/** Any time above 0 leaves a task for the agenda's next run. */
const NEXT_RUN_SEC = 0.001;
/** Handing over a response can drop a frame, so a drag gets one only after resting this long. */
const STILL_SEC = 0.15;

/** A convolver that is rendered only while it takes input or rings out. */
class Chamber {
  private readonly convolver: ConvolverNode;
  private readonly send: GainNode;
  private readonly back: GainNode;
  private cancelClosing = (): void => {};
  isSounding = false;

  constructor(
    private readonly nodes: Nodes,
    input: AudioNode,
    private readonly output: AudioNode,
  ) {
    this.convolver = nodes.hold(nodes.context.createConvolver());
    this.convolver.normalize = false;
    // The phone crashes on rendering a convolver whose first response is still on its way.
    this.convolver.buffer = nodes.context.createBuffer(2, 256, nodes.context.sampleRate);
    [this.send, this.back] = [nodes.bus(), nodes.bus()];
    nodes.set(this.send.gain, 0);
    nodes.wire(input, this.send, this.convolver, this.back);
  }

  /** Assigning a response also empties the convolver. */
  open(response: AudioBuffer): void {
    this.convolver.buffer = response;
    this.nodes.set(this.back.gain, 1);
    this.nodes.glide(this.send.gain, 1);
    this.back.connect(this.output);
    this.isSounding = true;
  }

  ringOut(): void {
    if (this.isSounding) {
      this.nodes.glide(this.send.gain, 0);
      const tailSec = this.convolver.buffer?.duration ?? 0;
      this.cancelClosing = this.nodes.agenda.after(tailSec, () => this.silence());
    }
  }

  /** Done within `settleSec`. */
  silence(): void {
    if (!this.isSounding) {
      return;
    }
    this.cancelClosing();
    this.nodes.glide(this.send.gain, 0);
    this.nodes.glide(this.back.gain, 0);
    this.cancelClosing = this.nodes.agenda.after(this.nodes.settleSec, () => {
      this.back.disconnect();
      this.isSounding = false;
    });
  }
}

/** A new response goes into the spare of two chambers, while the one before rings out. */
class Reverb implements Effect<Params> {
  readonly output: AudioNode;
  private readonly lowCut;
  private readonly preDelay;
  private chambers: Chamber[];
  private wanted: Room = {decaySec: 0, dampingHz: 0};
  private made: {room: Room; response: AudioBuffer} | null = null;
  private stillAtSec = 0;
  private isCleared = false;
  private preDelaySec = 0;
  private work: Generator<number> | null = null;

  constructor(
    private readonly nodes: Nodes,
    input: AudioNode,
  ) {
    this.output = nodes.bus();
    this.lowCut = nodes.butterworth('highpass');
    const wet = nodes.wire(input, this.lowCut, nodes.bus());
    this.preDelay = new SwitchingLine(nodes, wet, EFFECTS.reverb.params.preDelayMs.max / 1000);
    // Rendered even while no chamber is, or it would start empty and step when the signal came.
    nodes.wire(this.preDelay.output, nodes.bus(0), this.output);
    this.chambers = [0, 1].map(() => new Chamber(nodes, this.preDelay.output, this.output));
  }

  update({decaySec, dampingHz, preDelayMs, lowCutHz}: Params): void {
    this.preDelaySec = preDelayMs / 1000;
    this.preDelay.setTime(this.preDelaySec);
    this.nodes.glide(this.lowCut.frequency, lowCutHz);
    if (decaySec !== this.wanted.decaySec || dampingHz !== this.wanted.dampingHz) {
      this.wanted = {decaySec, dampingHz};
      this.stillAtSec = this.nodes.context.currentTime + STILL_SEC;
      this.startWork();
    }
  }

  tailSec(): number {
    return this.preDelaySec + Math.max(this.wanted.decaySec, this.made?.room.decaySec ?? 0);
  }

  wake(): void {
    this.preDelay.wake();
  }

  clearTail(): void {
    if (!this.nodes.isUnheard) {
      this.preDelay.clear();
      this.chambers.forEach(chamber => chamber.silence());
      this.isCleared = true;
      this.startWork();
    }
  }

  finish(): void {
    // Only the writing is hurried: a chamber that is fading needs the clock.
    while (this.work?.next().value === NEXT_RUN_SEC) {}
  }

  /** Some response is being heard meanwhile. */
  private canWait(): boolean {
    return this.made !== null && !this.nodes.isUnheard;
  }

  private startWork(): void {
    if (this.work) {
      return;
    }
    const work = this.rebuild();
    const step = (): void => {
      const {done, value} = work.next();
      if (!done) {
        this.nodes.agenda.after(value, step);
      }
    };
    this.work = work;
    this.nodes.agenda.after(NEXT_RUN_SEC, step);
  }

  /** Yields the time to wait before its next step. */
  private *rebuild(): Generator<number> {
    const {context} = this.nodes;
    while (this.made?.room !== this.wanted || this.isCleared) {
      while (this.canWait() && context.currentTime < this.stillAtSec) {
        yield this.stillAtSec - context.currentTime;
      }
      const room = this.wanted;
      const isStale = (): boolean => room !== this.wanted && this.canWait();
      const [heard, spare] = this.chambers;
      spare.silence();
      let response = this.made?.room === room ? this.made.response : null;
      if (!response) {
        const frames = Math.ceil(room.decaySec * context.sampleRate);
        response = context.createBuffer(2, frames, context.sampleRate);
        for (const side of [0, 1]) {
          const pieces = writeResponse(
            response.getChannelData(side),
            side,
            room,
            context.sampleRate,
          );
          for (let done = false; !done && !isStale(); yield NEXT_RUN_SEC) {
            done = pieces.next().done === true;
          }
        }
      }
      // After a clear, the old song is still fading out of the pre-delay.
      while (spare.isSounding || (this.isCleared && heard.isSounding)) {
        yield this.nodes.settleSec / 4;
      }
      if (isStale()) {
        continue;
      }
      spare.open(response);
      heard.ringOut();
      this.chambers = [spare, heard];
      this.made = {room, response};
      this.isCleared = false;
    }
    this.work = null;
  }
}

export function buildReverb(nodes: Nodes, input: AudioNode): Effect<Params> {
  return new Reverb(nodes, input);
}
