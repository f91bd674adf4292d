import type {EffectSlot} from '../records/effectSlot';
import type {PlaybackSettings} from '../records/playback';

export interface Track {
  url: string;
  /** A bass stem of the same length, mixed in unless muted. */
  bassUrl?: string;
  /** The part of the decoded files that is the song. A track with a cut repeats without a gap. */
  cut?: {startSec: number; lengthSec: number};
}

export interface Range {
  aMs: number;
  bMs: number;
}

/** The loaded song's samples, bass stem included, not copied. Never write to them. */
export interface Samples {
  sampleRate: number;
  channels: Float32Array[];
}

export type Refusal = {ok: false; reason: 'undecodable' | 'tooLong'};
export type Measured = {ok: true; durationMs: number} | Refusal;
export type Loaded = Measured | {ok: false; reason: 'superseded'};

export interface DeckListener {
  /** A song that does not repeat has played to its end. The deck is paused at 0. */
  onEnded(): void;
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
   * The latest call wins. On success the new song is paused at 0, with no range and no tails. On a
   * refusal the song before is as it was.
   */
  load(track: Track): Promise<Loaded>;
  /** Drops the song, and supersedes a load that is under way. */
  unload(): void;
  play(): void;
  pause(): void;
  seek(ms: number): void;
  /** What is being heard now. */
  positionMs(): number;
  samples(): Samples | null;
  setPlayback(settings: PlaybackSettings): void;
  /** Playback jumps to A on reaching B, and at once if it is past B. */
  setRange(range: Range | null): void;
  setEffects(slots: readonly EffectSlot[]): void;
  /** The song's own tempo, before speed. */
  setTempo(bpm: number | null): void;
  openMeters(): Meters;
}
