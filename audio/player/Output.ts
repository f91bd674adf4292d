import type {AudioContext} from 'react-native-audio-api';
import type {EffectSlot} from '../../records/effectSlot';
import type {Agenda} from '../Agenda';
import {EffectChain} from '../effects/EffectChain';

/**
 * The effects, kept away from a context that sleeps. On the phone a source that starts would take
 * the speaker from other apps, and changes to the graph would pile up until they hang the app.
 */
export class Output {
  private chain: EffectChain | null = null;
  private isAwake = false;
  private slots: readonly EffectSlot[] = [];
  private bpm: number | null = null;

  constructor(
    private readonly context: AudioContext,
    private readonly agenda: Agenda,
    private readonly onWake: () => void,
  ) {}

  /** The chain, unless it sleeps. */
  get running(): EffectChain | null {
    return this.isAwake ? this.chain : null;
  }

  wake(): EffectChain {
    this.chain ??= new EffectChain(this.context, this.agenda, this.context.destination);
    if (!this.isAwake) {
      this.isAwake = true;
      this.chain.setTempo(this.bpm);
      this.chain.setSlots(this.slots);
    }
    this.onWake();
    return this.chain;
  }

  sleep(): void {
    this.isAwake = false;
  }

  setSlots(slots: readonly EffectSlot[]): void {
    this.slots = slots;
    this.running?.setSlots(slots);
  }

  setTempo(bpm: number | null): void {
    this.bpm = bpm;
    this.running?.setTempo(bpm);
  }
}
