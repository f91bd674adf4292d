import type {AudioContext} from 'react-native-audio-api';
import {beatAt, type Beats} from '../../records/beats';
import type {EffectSlot} from '../../records/effectSlot';
import {DEFAULT_PLAYBACK} from '../../records/playback';
import type {Agenda} from '../Agenda';
import type {Deck, DeckListener, Loaded, Measured} from '../contract';
import type {Meters, Playback, Range, Samples, Track} from '../contract';
import {paceOf} from './course';
import type {Output} from './Output';
import type {Song, Span} from './song';
import {SongLoader} from './SongLoader';
import type {Sources} from './sourceContract';
import {createSources} from './sources';
import {type Cue, Transport} from './Transport';

export class Player implements Deck {
  private readonly sources: Sources;
  private readonly transport: Transport;
  private readonly loader: SongLoader;
  private song: Song | null = null;
  private range: Span | null = null;
  private pausedFrame = 0;
  private playback: Playback = DEFAULT_PLAYBACK;
  private bpm: number | null = null;
  private beats: Beats | null = null;
  private isAside = false;
  /** Whether to play once a song that is set aside is back. */
  private resumes = false;

  constructor(
    private readonly context: AudioContext,
    agenda: Agenda,
    private readonly output: Output,
    listener: DeckListener,
  ) {
    this.sources = createSources(context);
    this.transport = new Transport(context, agenda, this.sources, output, {
      onPass: (_, atSec) => this.sendClock(atSec),
      onEnd: () => {
        this.transport.stop();
        this.pausedFrame = this.frameOf(0);
        listener.onEnded();
      },
    });
    this.loader = new SongLoader(context, agenda, {
      prepare: song => this.sources.prepare(song),
      replace: song => this.replaceSong(song),
      setAside: () => {
        const {isPlaying} = this.transport;
        this.pause();
        this.sources.release();
        [this.isAside, this.resumes] = [true, isPlaying];
      },
      bringBack: song => {
        [this.song, this.isAside] = [song, false];
        if (this.resumes) {
          this.play();
        }
      },
    });
  }

  get isLoading(): boolean {
    return this.loader.isLoading;
  }

  measure(url: string): Promise<Measured> {
    return this.loader.measure(url);
  }

  load(track: Track, isWanted = () => true): Promise<Loaded> {
    return this.loader.load(track, isWanted);
  }

  unload(): void {
    this.loader.unload();
  }

  play(): void {
    this.resumes = true;
    if (!this.transport.isPlaying) {
      this.playFrom(this.pausedFrame);
    }
  }

  pause(): void {
    this.resumes = false;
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
    return this.isAside ? null : (this.song?.samples ?? null);
  }

  setPlayback(settings: Playback): void {
    const before = this.playback;
    this.playback = settings;
    if (settings.bassMuted !== before.bassMuted) {
      this.transport.setBassMuted(settings.bassMuted);
    }
    if (
      settings.speedPct !== before.speedPct ||
      settings.pitchSemitones !== before.pitchSemitones
    ) {
      this.sendClock();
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

  setTempo(bpm: number | null, beats: Beats | null = null): void {
    this.bpm = bpm;
    this.beats = beats;
    this.sendClock();
  }

  openMeters(): Meters {
    return this.output.wake().openMeters();
  }

  private replaceSong(song: Song | null): void {
    this.transport.stop();
    this.output.running?.clearTails();
    this.sources.release();
    this.song = song;
    this.isAside = false;
    this.range = null;
    this.pausedFrame = this.frameOf(0);
  }

  private cue(song: Song): Cue {
    const loop = this.range ?? (song.repeats ? song.span : null);
    return {...paceOf(this.playback), bassMuted: this.playback.bassMuted, song, loop};
  }

  private playFrom(frame: number): void {
    if (this.song && !this.isAside) {
      const cue = this.cue(this.song);
      this.transport.jump(cue, cue.loop && frame >= cue.loop.end ? cue.loop.start : frame);
    }
  }

  private carryOn(): void {
    if (this.song) {
      this.transport.carryOn(this.cue(this.song));
    }
  }

  private sendClock(fromSec = this.context.currentTime): void {
    const {bpm} = this;
    if (!bpm) {
      this.output.follow(null, fromSec);
      return;
    }
    const beats = this.beats ?? [0, 60_000 / bpm];
    const beatAtSec = (contextSec: number): number | null => {
      const frame = this.transport.frameHeard(contextSec + 1e-9);
      return frame === null ? null : beatAt(beats, this.msOf(frame));
    };
    this.output.follow({bpm: bpm * paceOf(this.playback).rate, beatAt: beatAtSec}, fromSec);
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
