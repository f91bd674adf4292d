import type {AudioContext} from 'react-native-audio-api';
import {MAX_SONG_MS} from '../../records/songLimits';
import type {Agenda} from '../Agenda';
import type {Loaded, Measured, Track} from '../contract';
import {decodeSong, freeSong, openSong, type DecodedSong} from './song';

/** The player, as the loader sees it. */
export interface SongHolder {
  /** Resolves once a song could be played. */
  prepare(): Promise<void>;
  /** Another song, or none, paused at its start. */
  replace(song: DecodedSong | null): void;
  /**
   * Stops reading the song, so that its memory can go. Its place, its range and whether it is
   * playing are kept for `bringBack`.
   */
  setAside(): void;
  /** The song that was set aside, decoded again. */
  bringBack(song: DecodedSong): void;
}

interface Held {
  track: Track;
  /** Null while it is set aside. */
  song: DecodedSong | null;
}

const SUPERSEDED: Loaded = {ok: false, reason: 'superseded'};
/** A voice that is told to stop has faded by then. */
const FADE_MS = 250;
/** All songs in memory, together. A loop can play on while the longest song is decoded. */
const ROOM_MS = MAX_SONG_MS + 60_000;

/**
 * Decodes songs for the player. Loads wait in line, so that quick taps never decode several at once.
 * A song that leaves no room for the next is set aside, and decoded again if the next one fails.
 */
export class SongLoader {
  private loadsUnderWay = 0;
  private line: Promise<unknown> = Promise.resolve();
  private held: Held | null = null;
  /** Songs that the player has let go of, and that a fading voice may still read. */
  private readonly fading = new Set<DecodedSong>();

  constructor(
    private readonly context: AudioContext,
    private readonly agenda: Agenda,
    private readonly holder: SongHolder,
  ) {}

  get isLoading(): boolean {
    return this.loadsUnderWay > 0;
  }

  async measure(url: string): Promise<Measured> {
    const opened = await openSong(this.context, {url});
    return opened.ok ? {ok: true, durationMs: opened.durationMs} : opened;
  }

  load(track: Track, isWanted: () => boolean): Promise<Loaded> {
    const loaded = this.line
      .then(() => this.take(track, isWanted))
      .finally(async () => {
        if (this.held?.track !== track) {
          track.close?.();
        }
        // Otherwise the last in line does it, if that one fails too.
        if (this.loadsUnderWay === 1) {
          await this.bringBack();
        }
      })
      .finally(() => this.loadsUnderWay--);
    this.loadsUnderWay++;
    this.line = loaded.catch(() => {});
    return loaded;
  }

  unload(): void {
    this.replace(null);
  }

  private async take(track: Track, isWanted: () => boolean): Promise<Loaded> {
    const opened = isWanted() && (await openSong(this.context, track));
    if (!opened || !isWanted()) {
      return SUPERSEDED;
    }
    if (!opened.ok) {
      return opened;
    }
    await this.makeRoom(opened.durationMs);
    const decoded = isWanted() && (await opened.decode());
    if (!decoded || !decoded.ok) {
      return decoded && isWanted() ? decoded : SUPERSEDED;
    }
    const {song, durationMs} = decoded;
    const isTaken = await this.handOver(song, isWanted, () => this.replace({track, song}));
    return isTaken ? {ok: true, durationMs} : SUPERSEDED;
  }

  private async bringBack(): Promise<void> {
    const {held} = this;
    if (!held || held.song) {
      return;
    }
    const isWanted = (): boolean => this.held === held;
    const decoded = await decodeSong(this.context, held.track);
    if (decoded.ok) {
      await this.handOver(decoded.song, isWanted, () => {
        held.song = decoded.song;
        this.holder.bringBack(decoded.song);
      });
    } else if (isWanted()) {
      this.unload();
    }
  }

  /** A song that is not handed over is freed. */
  private async handOver(
    song: DecodedSong,
    isWanted: () => boolean,
    give: () => void,
  ): Promise<boolean> {
    try {
      await this.holder.prepare();
      if (isWanted()) {
        give();
      }
      return this.held?.song === song;
    } finally {
      if (this.held?.song !== song) {
        await freeSong(song);
      }
    }
  }

  private async makeRoom(neededMs: number): Promise<void> {
    const isCrowded = (...songs: (DecodedSong | null | undefined)[]): boolean =>
      songs.reduce((ms, song) => ms + 1000 * (song?.buffer.duration ?? 0), neededMs) > ROOM_MS;
    const {held} = this;
    if (held?.song && isCrowded(held.song)) {
      this.holder.setAside();
      this.fading.add(held.song);
      held.song = null;
    }
    if (isCrowded(held?.song, ...this.fading)) {
      // By real time: the load must go on even if the context's clock has stopped.
      await Promise.all([...this.fading].map(song => this.free(song, FADE_MS)));
    }
  }

  private replace(next: Held | null): void {
    const before = this.held;
    this.held = next;
    this.holder.replace(next?.song ?? null);
    if (before?.track !== next?.track) {
      before?.track.close?.();
    }
    if (before?.song) {
      this.freeOnceFaded(before.song);
    }
  }

  private freeOnceFaded(song: DecodedSong): void {
    this.fading.add(song);
    if (this.context.state === 'running') {
      this.agenda.after(FADE_MS / 1000, () => this.free(song, 0));
    } else {
      void this.free(song, 0);
    }
  }

  private async free(song: DecodedSong, afterMs: number): Promise<void> {
    if (this.fading.delete(song)) {
      await freeSong(song, afterMs);
    }
  }
}
