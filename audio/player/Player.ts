import type {AudioContext} from 'react-native-audio-api';
import type {EffectSlot} from '../../records/effectSlot';
import {DEFAULT_PLAYBACK, type PlaybackSettings} from '../../records/playback';
import type {Agenda} from '../Agenda';
import type {Deck, DeckListener, Loaded, Measured} from '../contract';
import type {Meters, Range, Samples, Track} from '../contract';
import {paceOf} from './course';
import type {Output} from './Output';
import {decodeSong, measureFile, type Song, type Span} from './song';
import type {Sources} from './sourceContract';
import {createSources} from './sources';
import {type Cue, Transport} from './Transport';

const SUPERSEDED: Loaded = {ok: false, reason: 'superseded'};

export class Player implements Deck {
  private readonly sources: Sources;
  private readonly transport: Transport;
  private song: Song | null = null;
  private range: Span | null = null;
  private pausedFrame = 0;
  private playback = DEFAULT_PLAYBACK;
  private bpm: number | null = null;
  private latestLoad = 0;
  private loadsUnderWay = 0;
  private loading: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly context: AudioContext,
    agenda: Agenda,
    private readonly output: Output,
    listener: DeckListener,
  ) {
    this.sources = createSources(context);
    this.transport = new Transport(context, agenda, this.sources, output, {
      onPass: (frame, atSec) => this.align(frame, atSec),
      onEnd: () => {
        this.transport.stop();
        this.pausedFrame = this.frameOf(0);
        listener.onEnded();
      },
    });
  }

  get isLoading(): boolean {
    return this.loadsUnderWay > 0;
  }

  measure(url: string): Promise<Measured> {
    return measureFile(this.context, url);
  }

  /** Loads wait in line, so that quick taps never decode several songs at once. */
  load(track: Track): Promise<Loaded> {
    const ticket = ++this.latestLoad;
    const loaded = this.loading.then(async () => {
      const decoded = ticket === this.latestLoad && (await decodeSong(this.context, track));
      if (decoded && decoded.ok) {
        await this.sources.prepare(decoded.song);
      }
      if (!decoded || ticket !== this.latestLoad) {
        return SUPERSEDED;
      }
      if (!decoded.ok) {
        return decoded;
      }
      this.replaceSong(decoded.song);
      return {ok: true, durationMs: decoded.durationMs} as const;
    });
    this.loadsUnderWay++;
    this.loading = loaded.catch(() => {}).then(() => this.loadsUnderWay--);
    return loaded;
  }

  unload(): void {
    this.latestLoad++;
    this.replaceSong(null);
  }

  play(): void {
    if (!this.transport.isPlaying) {
      this.playFrom(this.pausedFrame);
    }
  }

  pause(): void {
    this.pausedFrame = this.frameHeard();
    this.transport.stop();
  }

  seek(ms: number): void {
    this.pausedFrame = this.frameOf(ms);
    if (this.transport.isPlaying) {
      this.playFrom(this.pausedFrame);
    }
  }

  positionMs(): number {
    return this.msOf(this.frameHeard());
  }

  samples(): Samples | null {
    return this.song?.samples ?? null;
  }

  setPlayback(settings: PlaybackSettings): void {
    const before = this.playback;
    this.playback = settings;
    if (settings.bassMuted !== before.bassMuted) {
      this.transport.setBassMuted(settings.bassMuted);
    }
    if (
      settings.speedPct !== before.speedPct ||
      settings.pitchSemitones !== before.pitchSemitones
    ) {
      this.sendTempo();
      this.carryOn();
    }
  }

  setRange(range: Range | null): void {
    const span = range && {start: this.frameOf(range.aMs), end: this.frameOf(range.bMs)};
    const next = span && span.end > span.start ? span : null;
    if (next?.start === this.range?.start && next?.end === this.range?.end) {
      return;
    }
    this.range = next;
    if (next && this.transport.isPlaying && this.frameHeard() >= next.end) {
      this.playFrom(next.start);
    } else {
      this.carryOn();
    }
  }

  setEffects(slots: readonly EffectSlot[]): void {
    this.output.setSlots(slots);
  }

  setTempo(bpm: number | null): void {
    this.bpm = bpm;
    this.sendTempo();
    if (this.transport.isPlaying) {
      this.align(this.frameHeard(), this.context.currentTime);
    }
  }

  openMeters(): Meters {
    return this.output.wake().openMeters();
  }

  private replaceSong(song: Song | null): void {
    this.transport.stop();
    this.output.running?.clearTails();
    this.sources.release();
    this.song = song;
    this.range = null;
    this.pausedFrame = this.frameOf(0);
  }

  private cue(song: Song): Cue {
    const loop = this.range ?? (song.repeats ? song.span : null);
    return {...paceOf(this.playback), bassMuted: this.playback.bassMuted, song, loop};
  }

  private playFrom(frame: number): void {
    if (this.song) {
      const cue = this.cue(this.song);
      this.transport.jump(cue, cue.loop && frame >= cue.loop.end ? cue.loop.start : frame);
    }
  }

  private carryOn(): void {
    if (this.song) {
      this.transport.carryOn(this.cue(this.song));
    }
  }

  private sendTempo(): void {
    this.output.setTempo(this.bpm && this.bpm * paceOf(this.playback).rate);
  }

  private align(frame: number, atSec: number): void {
    this.output.running?.align((this.msOf(frame) / 60_000) * (this.bpm ?? 0), atSec);
  }

  private frameHeard(): number {
    return Math.min(this.transport.frameHeard() ?? this.pausedFrame, this.song?.span.end ?? 0);
  }

  private frameOf(ms: number): number {
    const {start, end} = this.song?.span ?? {start: 0, end: 0};
    const frames = Math.round((ms / 1000) * this.context.sampleRate);
    return frames > 0 ? Math.min(end, start + frames) : start;
  }

  private msOf(frame: number): number {
    return ((frame - (this.song?.span.start ?? 0)) * 1000) / this.context.sampleRate;
  }
}
