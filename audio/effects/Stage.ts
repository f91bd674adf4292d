import type {AudioNode, GainNode} from 'react-native-audio-api';
import type {BuildEffect, Effect, Music} from './effect';
import {type Glide, type Nodes, SWITCH} from './Nodes';

/** Effects come in this much after the limiter, which has to be in place first. */
const ENTRY_SEC = 0.04;
/** In time constants: a crossfade is then too far down for any boost to bring it back. */
const GONE_AFTER = 16;

export interface StageOptions<Params, Built> {
  build: BuildEffect<Params, Built>;
  /** A wet effect is added to the dry signal at this gain. Left out, it replaces the dry signal. */
  mix?: (params: Params) => number;
  /** How it is crossfaded with the dry signal that it replaces. */
  fade?: Required<Glide>;
  onSleep?: () => void;
}

interface Wiring<Built> {
  effect: Built;
  effectNodes: Nodes;
  send: GainNode;
  back: GainNode;
}

/** The dry, wet and bypass wiring around one effect. */
export class Stage<Params, Built extends Effect<Params> = Effect<Params>> {
  readonly output: AudioNode;
  private readonly dry: GainNode | null;
  private readonly fade: (Glide & {overSec: number}) | undefined;
  private wiring: Wiring<Built> | null = null;
  private state: 'asleep' | 'on' | 'leaving' = 'asleep';
  private cancelLeaving = (): void => {};

  constructor(
    private readonly nodes: Nodes,
    private readonly input: AudioNode,
    private readonly options: StageOptions<Params, Built>,
  ) {
    this.output = nodes.bus();
    this.dry = options.mix ? null : nodes.bus();
    this.fade = options.mix ? undefined : (options.fade ?? SWITCH);
    if (this.dry) {
      nodes.set(this.dry.gain, 1);
    }
    nodes.wire(input, ...(this.dry ? [this.dry] : []), this.output);
  }

  /** The effect while it is being rendered: on, or ringing out. */
  get running(): Built | undefined {
    return this.state === 'asleep' ? undefined : this.wiring?.effect;
  }

  turnOn(params: Params, music: Music): void {
    const {nodes, dry, options} = this;
    const {effect, effectNodes, send, back} = (this.wiring ??= this.build());
    const waking = this.state === 'asleep';
    this.cancelLeaving();
    this.state = 'on';
    if (waking) {
      effectNodes.finishGlides();
      effect.wake?.();
    }
    effect.update(params, music);
    if (waking) {
      back.connect(this.output);
    }
    const afterSec = waking ? (effect.warmUpSec ?? ENTRY_SEC) : 0;
    const entry = {afterSec, ...this.fade};
    nodes.glide(back.gain, options.mix?.(params) ?? 1, entry);
    nodes.glide(dry ? dry.gain : send.gain, dry ? 0 : 1, entry);
  }

  turnOff(): void {
    if (this.state !== 'on' || !this.wiring) {
      return;
    }
    const {nodes, dry} = this;
    const {effect, send} = this.wiring;
    this.state = 'leaving';
    effect.leave?.();
    if (dry) {
      nodes.glide(dry.gain, 1, this.fade);
      this.fadeOutAfter(0);
    } else {
      // Disconnecting sooner would freeze the tail, to be replayed at the next switch-on.
      nodes.glide(send.gain, 0);
      this.fadeOutAfter(nodes.settleSec + (effect.tailSec?.() ?? 0));
    }
  }

  clearTail(): void {
    const effect = this.running;
    if (effect?.clearTail) {
      effect.clearTail();
      if (this.state === 'leaving') {
        this.fadeOutAfter(0);
      }
    }
  }

  private fadeOutAfter(seconds: number): void {
    const {nodes, wiring, fade} = this;
    this.cancelLeaving();
    if (seconds > 0) {
      this.cancelLeaving = nodes.agenda.after(seconds, () => this.fadeOutAfter(0));
    } else if (wiring) {
      nodes.glide(wiring.back.gain, 0, fade);
      const goneSec = fade ? nodes.leadSec + GONE_AFTER * fade.overSec : nodes.settleSec;
      this.cancelLeaving = nodes.agenda.after(goneSec, () => {
        wiring.back.disconnect();
        this.state = 'asleep';
        this.options.onSleep?.();
      });
    }
  }

  private build(): Wiring<Built> {
    const {nodes} = this;
    const [send, back] = [nodes.bus(), nodes.bus()];
    nodes.set(send.gain, this.dry ? 1 : 0);
    nodes.set(back.gain, 0);
    this.input.connect(send);
    const effectNodes = nodes.group();
    const effect = this.options.build(effectNodes, send);
    effect.output.connect(back);
    return {effect, effectNodes, send, back};
  }
}
