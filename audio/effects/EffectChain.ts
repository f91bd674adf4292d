import type {AudioContext, AudioNode} from 'react-native-audio-api';
import {cleanParams, type EffectSlot} from '../../records/effectSlot';
import type {EffectKind, ParamsOf} from '../../records/effectTable';
import type {Agenda} from '../Agenda';
import type {Meters} from '../contract';
import {buildChorus} from './chorus';
import {buildCompressor} from './compressor';
import {buildDelay} from './delay';
import {type Effect, type Music, UNKNOWN_MUSIC} from './effect';
import {buildEq} from './eq';
import {buildFilter} from './filter';
import {buildFlanger} from './flanger';
import {buildGuard} from './guard';
import {buildLimiter, lookAheadSec} from './limiter';
import {MeterBridge} from './meters';
import {Nodes} from './Nodes';
import {buildReverb} from './reverb';
import {Stage, type StageOptions} from './Stage';

interface Link {
  kind: EffectKind;
  stage: Pick<Stage<never>, 'running' | 'clearTail'>;
  apply(slot: EffectSlot | undefined): void;
}

const GUARD_FADE = {overSec: 0.001, afterSec: 0, stages: 1};
/** Its line fills first. The crossfade to the later song is short, so that it is not heard as a comb. */
const LIMITER_FADE = {overSec: 0.003, afterSec: 0.004, stages: 8};
const FOLLOW_MUSIC: readonly EffectKind[] = ['compressor', 'flanger', 'delay'];
const mix = ({mixPct}: {mixPct: number}): number => mixPct / 100;

/** The seven effects in their order, between a guard and a limiter that run while any of them does. */
export class EffectChain {
  readonly input: AudioNode;
  private readonly nodes: Nodes;
  private readonly links: Link[] = [];
  private readonly guard: Stage<unknown>;
  private readonly limiter: Stage<unknown>;
  private readonly meters: MeterBridge;
  private end: AudioNode;
  private slots: readonly EffectSlot[] = [];
  private music = UNKNOWN_MUSIC;
  private keepAlive: AudioNode | null = null;

  constructor(context: AudioContext, agenda: Agenda, destination: AudioNode) {
    this.nodes = new Nodes(context, agenda);
    this.input = this.nodes.bus();
    this.guard = new Stage(this.nodes, this.input, {build: buildGuard, fade: GUARD_FADE});
    this.end = this.guard.output;
    this.add('filter', {build: buildFilter});
    this.add('eq', {build: buildEq});
    const compressor = this.add('compressor', {build: buildCompressor});
    this.add('chorus', {build: buildChorus, mix});
    this.add('flanger', {build: buildFlanger, mix});
    this.add('delay', {build: buildDelay, mix});
    this.add('reverb', {build: buildReverb, mix});
    this.limiter = new Stage(this.nodes, this.end, {build: buildLimiter, fade: LIMITER_FADE});
    const {output} = this.limiter;
    output.connect(destination);
    this.meters = new MeterBridge(this.nodes, output, destination, () => compressor.running);
  }

  /** The bus that the limiter reads. */
  get afterEffects(): AudioNode {
    return this.end;
  }

  /** How much later sound leaves than it enters. */
  get delaySec(): number {
    return this.limiter.running ? lookAheadSec(this.nodes.context.sampleRate) : 0;
  }

  /** A kind that is left out is off. A slot that is the same object as before costs nothing. */
  setSlots(slots: readonly EffectSlot[]): void {
    const before = this.slots;
    this.slots = slots;
    if (slots.some(slot => slot.enabled)) {
      // Without a source that never ends, the phone stops a line or convolver between songs.
      this.keepAlive ??= this.nodes.wire(this.nodes.constant(), this.input);
      [this.guard, this.limiter].forEach(stage => stage.turnOn(null, this.music));
    }
    this.apply(slot => !slot || !before.includes(slot));
  }

  /** Call it at every start of play, too. */
  setMusic(music: Music): void {
    this.music = music;
    this.apply(slot => slot !== undefined && FOLLOW_MUSIC.includes(slot.kind));
    if (this.nodes.isUnheard && !music.isPaused) {
      this.links.forEach(({stage}) => stage.running?.finish?.());
    }
  }

  clearTails(kind?: EffectKind): void {
    const links = this.links.filter(link => !kind || link.kind === kind);
    links.forEach(({stage}) => stage.clearTail());
  }

  /** How long sound may ring on after the input stops. */
  tailSec(): number {
    return this.links.reduce((sum, {stage}) => sum + (stage.running?.tailSec?.() ?? 0), 0);
  }

  openMeters(): Meters {
    return this.meters.open();
  }

  private apply(isDue: (slot: EffectSlot | undefined) => boolean): void {
    for (const link of this.links) {
      const slot = this.slots.find(each => each.kind === link.kind);
      if (isDue(slot)) {
        link.apply(slot);
      }
    }
  }

  private restIfIdle(): void {
    if (!this.links.some(({stage}) => stage.running)) {
      [this.guard, this.limiter].forEach(stage => stage.turnOff());
    }
  }

  private add<Kind extends EffectKind, Built extends Effect<ParamsOf<Kind>>>(
    kind: Kind,
    options: StageOptions<ParamsOf<Kind>, Built>,
  ): Stage<ParamsOf<Kind>, Built> {
    const stage = new Stage(this.nodes, this.end, {...options, onSleep: () => this.restIfIdle()});
    this.end = stage.output;
    this.links.push({
      kind,
      stage,
      apply: slot => {
        if (slot?.enabled) {
          const music = slot.bpmSync ? this.music : {...this.music, clock: null};
          // Cleaned again, because a NaN in a parameter could never be taken back.
          stage.turnOn(cleanParams(kind, slot.params), music);
        } else {
          stage.turnOff();
        }
      },
    });
    return stage;
  }
}
