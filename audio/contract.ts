import type {Beats} from '../records/beats';
import type {EffectSlot} from '../records/effectSlot';
import type {EffectKind} from '../records/effectTable';

export interface Track {
  url: string;
  /** A bass stem of the same length, mixed in unless muted. */
  bassUrl?: string;
  /** The part of the decoded files that is the song. A track with a cut repeats without a gap. */
  cut?: {startSec: number; lengthSec: number};
  /** Called once, when the deck will not read the files again. */
  close?: () => void;
}

export interface Playback {
  speedPct: number;
  pitchSemitones: number;
  /** Added to the pitch, to bring a song to A440. */
  tuneCents?: number;
  bassMuted: boolean;
}

export interface Range {
  aMs: number;
  bMs: number;
}

/** The loaded song's samples, bass stem included, not copied. Never write to them. */
export interface Samples {
  sampleRate: number;
  channels: Float32Array[];
  /** Set once the memory has been given back, after which the channels read as silence. */
  isFreed?: boolean;
}

export type Refusal = {ok: false; reason: 'undecodable' | 'tooLong'};
export type Measured = {ok: true; durationMs: number} | Refusal;
export type Loaded = Measured | {ok: false; reason: 'superseded'};

export interface DeckListener {
  /** A song that does not repeat has played to its end. The deck is paused at 0. */
  onEnded(): void;
  /** The speaker could not be started. The deck is paused where it was. */
  onSilenced?(): void;
}

export interface Meters {
  /** Levels in dB after the effects, in equal bins from 0 to `topHz`. */
  spectrum(): {binsDb: Float32Array; topHz: number};
  /** How far the compressor is turning the song down; 0 or more. */
  gainReductionDb(): number;
  /** Meters cost nothing once closed. */
  close(): void;
}

/** All that the app asks of sound. Times are song time, whatever the speed. */
export interface Deck {
  /** A file's length, without loading it. */
  measure(url: string): Promise<Measured>;
  /**
   * On success the new song is paused at 0, with no range and no tails. On a refusal, or once
   * `isWanted` says no, the song before is as it was.
   */
  load(track: Track, isWanted?: () => boolean): Promise<Loaded>;
  unload(): void;
  /** With `countIn` and known beats, four clicks come first, even if it is playing already. */
  play(countIn?: boolean): void;
  pause(): void;
  seek(ms: number): void;
  /** What is being heard now. */
  positionMs(): number;
  samples(): Samples | null;
  setPlayback(settings: Playback): void;
  /** Playback jumps to A on reaching B, and at once if it is past B. */
  setRange(range: Range | null): void;
  setEffects(slots: readonly EffectSlot[]): void;
  /** Silences the tail of one effect at once, or of all. */
  clearTails(kind?: EffectKind): void;
  /** The song's own tempo, before speed, and its beats if they can be trusted. */
  setTempo(bpm: number | null, beats?: Beats | null): void;
  openMeters(): Meters;
}
