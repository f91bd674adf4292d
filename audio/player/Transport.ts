import type {AudioContext} from 'react-native-audio-api';
import type {Agenda} from '../Agenda';
import {type Course, frameAt, isPlain, type Pace, timeAt, wrap} from './course';
import type {Output} from './Output';
import type {Song, Span} from './song';
import type {Sources} from './sourceContract';
import {FADE_SEC, START_SEC, Voice} from './Voice';

/** The audio thread renders ahead of the clock that JavaScript reads, by up to a buffer. */
const LEAD_SEC = 0.03;
/** A stretcher may place the song's last sound this much late. */
const END_SLACK_SEC = 0.1;

export interface Cue extends Pace {
  song: Song;
  loop: Span | null;
  bassMuted: boolean;
}

interface TransportListener {
  /** The song is at `frame` at that time: a course begins, or its loop comes round. */
  onPass(frame: number, atSec: number): void;
  onEnd(): void;
}

/** Starts, hands over and ends voices, so that one is heard at a time. */
export class Transport {
  private voice: Voice | null = null;
  /** Heard until `voice` takes over. */
  private outgoing: Voice | null = null;
  private cancelWatch = (): void => {};

  constructor(
    private readonly context: AudioContext,
    private readonly agenda: Agenda,
    private readonly sources: Sources,
    private readonly output: Output,
    private readonly listener: TransportListener,
  ) {}

  get isPlaying(): boolean {
    return this.voice !== null;
  }

  /** Null while stopped. */
  frameHeard(timeSec = this.context.currentTime): number | null {
    const voice = this.voiceHeard(timeSec);
    return voice && frameAt(voice.course, timeSec);
  }

  /** Silences what is playing, and plays from `from` as soon as it can. */
  jump(cue: Cue, from: number): void {
    this.stop();
    // A file's first sample needs no fade, and must come out as it is.
    const fadeSec = from === 0 && isPlain(cue) ? 0 : START_SEC;
    this.begin(cue, from, this.earliestSec(cue), fadeSec);
  }

  /** Changes pace or loop without a gap: the old voice plays on until the new one can be heard. */
  carryOn(cue: Cue): void {
    const soonSec = this.soonSec();
    const heard = this.voiceHeard(soonSec);
    if (!heard) {
      return;
    }
    if (heard.course.heardAtSec >= soonSec) {
      this.jump(cue, heard.course.from);
      return;
    }
    if (heard !== this.voice) {
      this.voice?.end(soonSec);
    }
    const handoverSec = this.earliestSec(cue);
    heard.end(handoverSec);
    this.outgoing = heard;
    this.begin(cue, frameAt(heard.course, handoverSec), handoverSec, FADE_SEC);
  }

  stop(): void {
    const soonSec = this.soonSec();
    this.cancelWatch();
    this.voicesAt(soonSec).forEach(voice => voice.end(soonSec));
    this.voice = this.outgoing = null;
  }

  setBassMuted(muted: boolean): void {
    const soonSec = this.soonSec();
    this.voicesAt(soonSec).forEach(voice => voice.setBassMuted(muted, soonSec));
  }

  private voicesAt(timeSec: number): Voice[] {
    return [this.outgoing, this.voice].flatMap(voice => (voice?.lastsUntil(timeSec) ? voice : []));
  }

  private voiceHeard(timeSec: number): Voice | null {
    return this.voicesAt(timeSec)[0] ?? null;
  }

  /** A context that has never run cannot be late. */
  private soonSec(): number {
    const now = this.context.currentTime;
    return now > 0 ? now + LEAD_SEC : 0;
  }

  private earliestSec(pace: Pace): number {
    const {sampleRate} = this.context;
    return Math.ceil((this.soonSec() + this.sources.latencySec(pace)) * sampleRate) / sampleRate;
  }

  private begin(cue: Cue, frame: number, heardAtSec: number, fadeSec: number): void {
    const {context, agenda, sources} = this;
    const {song, loop, rate, semitones, bassMuted} = cue;
    const from = Math.min(wrap(Math.round(frame), loop), song.span.end);
    const course = {rate, semitones, loop, from, heardAtSec, sampleRate: context.sampleRate};
    const around = {context, agenda, sources, output: this.output.wake().input};
    this.voice = new Voice(around, song, course, bassMuted, fadeSec);
    this.listener.onPass(from, heardAtSec);
    this.cancelWatch();
    if (loop) {
      this.watchLoop(course, loop, loop.end);
    } else {
      const slackSec = isPlain(course) ? 0 : END_SLACK_SEC;
      this.watch(timeAt(course, song.span.end) + slackSec, this.listener.onEnd);
    }
  }

  private watchLoop(course: Course, loop: Span, unrolledFrame: number): void {
    const atSec = timeAt(course, unrolledFrame);
    this.watch(atSec, () => {
      this.listener.onPass(loop.start, atSec);
      this.watchLoop(course, loop, unrolledFrame + loop.end - loop.start);
    });
  }

  private watch(atSec: number, run: () => void): void {
    this.cancelWatch = this.agenda.after(atSec - this.context.currentTime, run);
  }
}
