import type {AudioContext, AudioNode} from 'react-native-audio-api';
import {cleanParams, type EffectSlot} from '../../records/effectSlot';
import type {EffectKind, ParamsOf} from '../../records/effectTable';
import type {Agenda} from '../Agenda';
import type {Meters} from '../contract';
import {buildChorus} from './chorus';
import {buildCompressor} from './compressor';
import {buildDelay} from './delay';
import type {Effect, Pulse} from './effect';
import {buildEq} from './eq';
import {buildFilter} from './filter';
import {buildFlanger} from './flanger';
import {buildLimiter} from './limiter';
import {MeterBridge} from './meters';
import {Nodes} from './Nodes';
import {buildReverb} from './reverb';
import {Stage, type StageOptions} from './Stage';

interface Link {
  kind: EffectKind;
  apply(slot: EffectSlot | undefined): void;
  running(): Omit<Effect<never>, 'update'> | undefined;
}

const AT_ONCE = {overSec: 0.001};
const mix = ({mixPct}: {mixPct: number}): number => mixPct / 100;

/** The seven effects in their order, then the limiter. */
export class EffectChain {
  readonly input: AudioNode;
  private readonly nodes: Nodes;
  private readonly links: Link[] = [];
  private readonly limiter: Stage<unknown>;
  private readonly meters: MeterBridge;
  private end: AudioNode;
  private slots: readonly EffectSlot[] = [];
  private pulse: Pulse | null = null;
  private keepAlive: AudioNode | null = null;

  constructor(context: AudioContext, agenda: Agenda, destination: AudioNode) {
    this.nodes = new Nodes(context, agenda);
    this.input = this.end = this.nodes.bus();
    this.add('filter', {build: buildFilter});
    this.add('eq', {build: buildEq});
    const compressor = this.add('compressor', {build: buildCompressor});
    this.add('chorus', {build: buildChorus, mix});
    this.add('flanger', {build: buildFlanger, mix});
    this.add('delay', {build: buildDelay, mix});
    this.add('reverb', {build: buildReverb, mix});
    this.limiter = new Stage(this.nodes, this.end, {build: buildLimiter, entry: AT_ONCE});
    const {output} = this.limiter;
    output.connect(destination);
    this.meters = new MeterBridge(this.nodes, output, destination, () => compressor.running);
  }

  /** A kind that is left out is off. A slot that is the same object as before costs nothing. */
  setSlots(slots: readonly EffectSlot[]): void {
    const before = this.slots;
    const isNew = (slot: EffectSlot): boolean => !before.includes(slot);
    const hasChanged = slots.length !== before.length || slots.some(isNew);
    this.slots = slots;
    if (hasChanged && (slots.some(slot => slot.enabled) || this.isAtWork())) {
      this.limiter.turnOn(null, null);
    }
    this.apply(slot => !slot || isNew(slot));
  }

  /** The song's tempo times the rate really used. */
  setTempo(bpm: number | null): void {
    const {pulse} = this;
    const atSec = this.nodes.context.currentTime;
    if (bpm === null || !Number.isFinite(bpm) || bpm <= 0) {
      this.setPulse(null);
    } else if (bpm !== pulse?.bpm) {
      const beat = pulse ? pulse.beat + ((atSec - pulse.atSec) * pulse.bpm) / 60 : 0;
      this.setPulse({bpm, beat, atSec});
    }
  }

  /** The song is at `beat` at that time. Call it after `setTempo`, and at every start of play. */
  align(beat: number, atContextSec: number): void {
    if (this.pulse && Number.isFinite(beat)) {
      this.setPulse({bpm: this.pulse.bpm, beat, atSec: atContextSec});
    }
    if (this.nodes.isUnheard) {
      this.links.forEach(link => link.running()?.finish?.());
    }
  }

  clearTails(kind?: EffectKind): void {
    const links = this.links.filter(link => !kind || link.kind === kind);
    links.forEach(link => link.running()?.clearTail?.());
  }

  /** How long sound may ring on after the input stops. */
  tailSec(): number {
    return this.links.reduce((sum, link) => sum + (link.running()?.tailSec?.() ?? 0), 0);
  }

  openMeters(): Meters {
    return this.meters.open();
  }

  private setPulse(pulse: Pulse | null): void {
    this.pulse = pulse;
    this.apply(slot => slot?.bpmSync === true);
  }

  private apply(isDue: (slot: EffectSlot | undefined) => boolean): void {
    for (const link of this.links) {
      const slot = this.slots.find(each => each.kind === link.kind);
      if (isDue(slot)) {
        link.apply(slot);
      }
    }
  }

  private isAtWork(): boolean {
    return this.links.some(link => link.running());
  }

  private restLimiter(): void {
    if (!this.isAtWork()) {
      this.limiter.turnOff();
    }
  }

  private add<Kind extends EffectKind, Built extends Effect<ParamsOf<Kind>>>(
    kind: Kind,
    options: StageOptions<ParamsOf<Kind>, Built>,
  ): Stage<ParamsOf<Kind>, Built> {
    const stage = new Stage(this.nodes, this.end, {...options, onSleep: () => this.restLimiter()});
    this.end = stage.output;
    this.links.push({
      kind,
      running: () => stage.running,
      apply: slot => {
        if (!slot?.enabled) {
          stage.turnOff();
          return;
        }
        // Without a source that never ends, the phone stops a line or convolver between songs.
        this.keepAlive ??= this.nodes.wire(this.nodes.constant(), this.input);
        stage.turnOn(cleanParams(kind, slot.params), slot.bpmSync ? this.pulse : null);
      },
    });
    return stage;
  }
}
