import type {AudioContext, AudioNode} from 'react-native-audio-api';
import type {EffectSlot} from '../../records/effectSlot';
import type {EffectKind} from '../../records/effectTable';
import type {Agenda} from '../Agenda';
import type {BeatClock} from '../beatClock';
import {type Music, UNKNOWN_MUSIC} from '../effects/effect';
import {EffectChain} from '../effects/EffectChain';
import {songLevelDb} from '../effects/songLevel';

/**
 * The effects, kept away from a context that sleeps. On the phone a source that starts would take
 * the speaker from other apps, and changes to the graph would pile up until they hang the app.
 */
export class Output {
  private chain: EffectChain | null = null;
  private isAwake = false;
  private slots: readonly EffectSlot[] = [];
  private music = UNKNOWN_MUSIC;

  constructor(
    private readonly context: AudioContext,
    private readonly agenda: Agenda,
    private readonly onWake: () => void,
  ) {}

  /** The chain, unless it sleeps. */
  get running(): EffectChain | null {
    return this.isAwake ? this.chain : null;
  }

  /** How much later the song leaves the effects than it enters them. */
  get delaySec(): number {
    return this.running?.delaySec ?? 0;
  }

  /** For sound that no effect touches, and that is as late as the song. */
  get dryInput(): AudioNode {
    return this.wake().afterEffects;
  }

  wake(): EffectChain {
    this.chain ??= new EffectChain(this.context, this.agenda, this.context.destination);
    if (!this.isAwake) {
      this.isAwake = true;
      this.chain.setMusic(this.music);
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

  /** Once the song has stopped, tails fade within four seconds. */
  setPlaying(isPlaying: boolean): void {
    this.tell({isPaused: !isPlaying});
  }

  /** Silences the tail of one effect at once, or of all. */
  clearTails(kind?: EffectKind): void {
    this.running?.clearTails(kind);
  }

  /** The loaded song's channels that are heard, for a compressor that follows its level. */
  setSong(channels: readonly Float32Array[]): void {
    this.tell({levelDb: songLevelDb(channels)});
  }

  /** Called whenever the clock has changed or jumped, which it does at `fromSec`. */
  follow(clock: BeatClock | null, fromSec: number): void {
    this.tell({clock, clockFromSec: fromSec});
  }

  private tell(news: Partial<Music>): void {
    this.music = {...this.music, ...news};
    this.running?.setMusic(this.music);
  }
}
