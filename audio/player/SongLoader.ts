import type {AudioContext} from 'react-native-audio-api';
import type {Loaded, Measured, Track} from '../contract';
import {decodeSong, measureFile, type Song} from './song';

/** The player, as the loader sees it. */
export interface SongHolder {
  /** Resolves once the song could be played. */
  prepare(song: Song): Promise<void>;
  /** Another song, or none, paused at its start. */
  replace(song: Song | null): void;
  /**
   * Stops reading the song, so that its memory can go. Its place, its range and whether it is
   * playing are kept for `bringBack`.
   */
  setAside(): void;
  /** The song that was set aside, decoded again. */
  bringBack(song: Song): void;
}

const SUPERSEDED: Loaded = {ok: false, reason: 'superseded'};

/** Decodes songs for the player. Loads wait in line, so that quick taps never decode several at once. */
export class SongLoader {
  private loadsUnderWay = 0;
  private line: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly context: AudioContext,
    private readonly holder: SongHolder,
  ) {}

  get isLoading(): boolean {
    return this.loadsUnderWay > 0;
  }

  measure(url: string): Promise<Measured> {
    return measureFile(this.context, url);
  }

  load(track: Track, isWanted: () => boolean): Promise<Loaded> {
    const loaded = this.line.then(async () => {
      const decoded = isWanted() && (await decodeSong(this.context, track));
      if (decoded && decoded.ok) {
        await this.holder.prepare(decoded.song);
      }
      if (!decoded || !isWanted()) {
        return SUPERSEDED;
      }
      if (!decoded.ok) {
        return decoded;
      }
      this.holder.replace(decoded.song);
      return {ok: true, durationMs: decoded.durationMs} as const;
    });
    this.loadsUnderWay++;
    this.line = loaded.catch(() => {}).then(() => this.loadsUnderWay--);
    return loaded.finally(track.close);
  }

  unload(): void {
    this.holder.replace(null);
  }
}
