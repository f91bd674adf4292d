import {beatAt, type Beats} from '../../records/beats';
import type {EffectSlot} from '../../records/effectSlot';
import type {EffectKind} from '../../records/effectTable';
import {DEFAULT_PLAYBACK} from '../../records/playback';
import type {Deck, DeckListener, Loaded, Measured} from '../contract';
import type {Meters, Playback, Range, Samples, Track} from '../contract';
import {countBefore} from './CountIn';
import {isSamePace, paceOf} from './course';
import type {DecodedSong, Span} from './song';
import {SongLoader} from './SongLoader';
import {openStretcher} from './stretcher';
import {type Cue, type Surroundings, Transport} from './Transport';

const NO_SONG = {span: {start: 0, end: 0}, repeats: false};

export class Player implements Deck {
  private readonly loader: SongLoader;
  /** Made with the first song. */
  private transport: Transport | undefined;
  /** Null with no song, and while it is set aside to make room for the next. */
  private song: DecodedSong | null = null;
  private shape: Pick<DecodedSong, 'span' | 'repeats'> = NO_SONG;
  private range: Span | null = null;
  private pausedFrame = 0;
  /** Whether to play once a song that is set aside is back. */
  private resumes = false;
  private isCounting = false;
  private playback: Playback = DEFAULT_PLAYBACK;
  private tempo: {bpm: number; beats: Beats | null} | null = null;

  constructor(
    private readonly around: Surroundings,
    private readonly listener: DeckListener,
  ) {
    this.loader = new SongLoader(around.context, around.agenda, {
      prepare: () => this.openTransport(),
      replace: song => {
        this.pause();
        around.output.clearTails();
        this.shape = song ? {span: song.span, repeats: song.repeats} : NO_SONG;
        this.range = null;
        this.pausedFrame = this.frameOf(0);
        this.hold(song);
      },
      setAside: () => {
        const wasPlaying = this.isPlaying;
        this.pause();
        this.hold(null);
        this.resumes = wasPlaying;
      },
      bringBack: song => {
        this.hold(song);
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

  play(countIn = false): void {
    this.resumes = true;
    if (!this.isPlaying || (countIn && this.tempo?.beats)) {
      this.playFrom(this.frameHeard(), countIn);
    }
  }

  pause(): void {
    this.resumes = false;
    this.pausedFrame = this.frameHeard();
    this.transport?.stop();
  }

  seek(ms: number): void {
    this.pausedFrame = this.frameOf(ms);
    if (this.isPlaying) {
      this.playFrom(this.pausedFrame, false);
    }
  }

  positionMs(): number {
    return this.msOf(this.frameHeard());
  }

  samples(): Samples | null {
    return this.song?.samples ?? null;
  }

  setPlayback(playback: Playback): void {
    const before = this.playback;
    this.playback = playback;
    if (playback.bassMuted !== before.bassMuted) {
      this.sendMix();
    }
    if (!isSamePace(paceOf(playback), paceOf(before))) {
      this.sendClock();
      this.carryOn();
    }
  }

  setRange(range: Range | null): void {
    const span = range && {start: this.frameOf(range.aMs), end: this.frameOf(range.bMs)};
    const next = span && span.end > span.start ? span : null;
    if (next?.start !== this.range?.start || next?.end !== this.range?.end) {
      this.range = next;
      this.carryOn();
    }
  }

  setEffects(slots: readonly EffectSlot[]): void {
    this.around.output.setSlots(slots);
  }

  clearTails(kind?: EffectKind): void {
    this.around.output.clearTails(kind);
  }

  setTempo(bpm: number | null, beats: Beats | null = null): void {
    this.tempo = bpm ? {bpm, beats} : null;
    this.sendClock();
  }

  openMeters(): Meters {
    return this.around.output.wake().openMeters();
  }

  private get isPlaying(): boolean {
    return this.transport?.isPlaying ?? false;
  }

  private async openTransport(): Promise<void> {
    this.transport ??= new Transport(this.around, await openStretcher(this.around.context), {
      onPass: atSec => this.sendClock(atSec),
      onEnd: () => {
        this.pause();
        this.pausedFrame = this.frameOf(0);
        this.listener.onEnded();
      },
    });
  }

  private hold(song: DecodedSong | null): void {
    this.song = song;
    this.transport?.stretcher.hold(song?.buffer ?? null);
    this.sendMix();
  }

  private cue(): Cue {
    const {span, repeats} = this.shape;
    return {...paceOf(this.playback), loop: this.range ?? (repeats ? span : null), end: span.end};
  }

  private playFrom(frame: number, countIn: boolean): void {
    if (this.song) {
      const cue = this.cue();
      const from = cue.loop && frame >= cue.loop.end ? cue.loop.start : frame;
      const beats = countIn && this.tempo?.beats;
      this.isCounting = countIn;
      this.transport?.jump(cue, from, beats ? countBefore(beats, this.msOf(from), cue.rate) : null);
    }
  }

  private carryOn(): void {
    if (this.transport?.isStarting) {
      this.playFrom(this.frameHeard(), this.isCounting);
    } else if (this.transport?.isPlaying) {
      this.transport.carryOn(this.cue());
    }
  }

  private sendMix(): void {
    const {bassMuted} = this.playback;
    const channels = this.song?.samples.channels ?? [];
    this.transport?.stretcher.muteBass(bassMuted);
    this.around.output.setSong(bassMuted ? channels.slice(0, 2) : channels);
  }

  private sendClock(fromSec = this.around.context.currentTime): void {
    const {tempo} = this;
    const clock = tempo && {
      bpm: tempo.bpm * paceOf(this.playback).rate,
      beatAt: (contextSec: number) => {
        const frame = this.transport?.framePlayed(contextSec) ?? null;
        const beats = tempo.beats ?? [0, 60_000 / tempo.bpm];
        return frame === null ? null : beatAt(beats, this.msOf(frame));
      },
    };
    this.around.output.follow(clock, fromSec);
  }

  private frameHeard(): number {
    return Math.min(this.transport?.frameHeard() ?? this.pausedFrame, this.shape.span.end);
  }

  private frameOf(ms: number): number {
    const {start, end} = this.shape.span;
    const frames = Math.round((ms / 1000) * this.around.context.sampleRate);
    return frames > 0 ? Math.min(end, start + frames) : start;
  }

  private msOf(frame: number): number {
    return ((frame - this.shape.span.start) * 1000) / this.around.context.sampleRate;
  }
}
