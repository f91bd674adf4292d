import type {AudioNode, GainNode} from 'react-native-audio-api';
import type {BuildEffect, Effect, Pulse} from './effect';
import {type Glide, type Nodes, SETTLE_SEC} from './Nodes';

/** Effects come in this much after the limiter, which has to be in place first. */
const ENTRY_SEC = 0.01;

export interface StageOptions<Params, Built> {
  build: BuildEffect<Params, Built>;
  /** A wet effect is added to the dry signal at this gain. Left out, it replaces the dry signal. */
  mix?: (params: Params) => number;
  /** How it is faded in. */
  entry?: Glide;
  onSleep?: () => void;
}

/** The dry, wet and bypass wiring around one effect. */
export class Stage<Params, Built extends Effect<Params> = Effect<Params>> {
  readonly output: AudioNode;
  private readonly dry: GainNode | null;
  private wiring: {effect: Built; send: GainNode; back: GainNode} | null = null;
  private state: 'asleep' | 'on' | 'leaving' = 'asleep';
  private cancelLeaving = (): void => {};

  constructor(
    private readonly nodes: Nodes,
    private readonly input: AudioNode,
    private readonly options: StageOptions<Params, Built>,
  ) {
    this.output = nodes.bus();
    this.dry = options.mix ? null : nodes.bus();
    if (this.dry) {
      nodes.set(this.dry.gain, 1);
    }
    nodes.wire(input, ...(this.dry ? [this.dry] : []), this.output);
  }

  /** The effect while it is being rendered: on, or ringing out. */
  get running(): Built | undefined {
    return this.state === 'asleep' ? undefined : this.wiring?.effect;
  }

  turnOn(params: Params, pulse: Pulse | null): void {
    const {nodes, dry, options} = this;
    const {effect, send, back} = (this.wiring ??= this.build());
    const waking = this.state === 'asleep';
    this.cancelLeaving();
    this.state = 'on';
    if (waking) {
      effect.wake?.();
    }
    effect.update(params, pulse);
    if (waking) {
      back.connect(this.output);
    }
    const afterSec = waking ? (effect.warmUpSec ?? ENTRY_SEC) : 0;
    const entry = options.entry ?? {afterSec, eased: dry !== null};
    nodes.glide(back.gain, options.mix?.(params) ?? 1, entry);
    nodes.glide(dry ? dry.gain : send.gain, dry ? 0 : 1, entry);
  }

  turnOff(): void {
    if (this.state !== 'on' || !this.wiring) {
      return;
    }
    const {nodes, dry} = this;
    const {effect, send, back} = this.wiring;
    const fadeOut = (): void => {
      nodes.glide(back.gain, 0, {eased: dry !== null});
      this.cancelLeaving = nodes.agenda.after(SETTLE_SEC, () => {
        back.disconnect();
        this.state = 'asleep';
        this.options.onSleep?.();
      });
    };
    this.state = 'leaving';
    if (dry) {
      nodes.glide(dry.gain, 1, {eased: true});
      fadeOut();
    } else {
      // Disconnecting sooner would freeze the tail, to be replayed at the next switch-on.
      nodes.glide(send.gain, 0);
      this.cancelLeaving = nodes.agenda.after(SETTLE_SEC + (effect.tailSec?.() ?? 0), fadeOut);
    }
  }

  private build(): {effect: Built; send: GainNode; back: GainNode} {
    const {nodes} = this;
    const [send, back] = [nodes.bus(), nodes.bus()];
    nodes.set(send.gain, this.dry ? 1 : 0);
    nodes.set(back.gain, 0);
    this.input.connect(send);
    const effect = this.options.build(nodes.group(), send);
    effect.output.connect(back);
    return {effect, send, back};
  }
}
