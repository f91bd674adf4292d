import type {AudioContext} from 'react-native-audio-api';
import type {Agenda} from '../Agenda';
import {type Count, CountIn} from './CountIn';
import {type Course, cueFields, frameAt, isPlain, type Pace, timeAt} from './course';
import type {Output} from './Output';
import type {Span} from './song';
import {bufferSec, outputDelaySec} from './speaker';
import type {Stretcher} from './stretcherContract';

/** From a call to its sound. A stretched song gets ready meanwhile, a little in each block. */
const READY_SEC = {plain: 0.025, stretched: 0.056};
/** A course that takes over fades in for this long before its start: `FADE` in stretcher/Voice.h. */
const HANDOVER_SEC = 0.02;
/** A stretched song's last note rings a little past its end. */
const RING_OUT_SEC = 0.05;
/** No speaker is this late, so an older course cannot still be heard. */
const MEMORY_SEC = 5;

export interface Cue extends Pace {
  loop: Span | null;
  /** The song's last frame. */
  end: number;
}

export interface TransportListener {
  /** A course begins at that time, or its loop comes round. */
  onPass(atSec: number): void;
  onEnd(): void;
}

export interface Surroundings {
  context: AudioContext;
  agenda: Agenda;
  output: Output;
  /** False for a render, whose clock waits for its caller. */
  isLive: boolean;
}

/** Tells the stretcher what to play and when, and so knows where the song is at any time. */
export class Transport {
  /** Oldest first, each until the next one starts. Empty while stopped. */
  private courses: Course[] = [];
  private readonly countIn: CountIn;
  private isConnected = false;
  private cancelWatch = (): void => {};

  constructor(
    private readonly around: Surroundings,
    readonly stretcher: Stretcher,
    private readonly listener: TransportListener,
  ) {
    this.countIn = new CountIn(around.context, around.agenda);
  }

  get isPlaying(): boolean {
    return this.courses.length > 0;
  }

  /** True from a jump until its first sound is on its way. */
  get isStarting(): boolean {
    return this.courses[0]?.startSec >= this.soonSec();
  }

  /** The frame that leaves the stretcher at that time. Null while stopped. */
  framePlayed(timeSec: number): number | null {
    const {courses} = this;
    const course = courses.filter(({startSec}) => startSec <= timeSec).pop() ?? courses[0];
    return course ? frameAt(course, timeSec) : null;
  }

  /** The frame that reaches the player's ears now. */
  frameHeard(): number | null {
    return this.framePlayed(this.around.context.currentTime - this.delaySec());
  }

  /** Silences what is playing, and plays from `from` as soon as it can, or after the count. */
  jump(cue: Cue, from: number, count: Count | null): void {
    const {output} = this.around;
    const {input} = output.wake();
    if (!this.isConnected) {
      this.isConnected = true;
      this.stretcher.connect(input);
    }
    output.setPlaying(true);
    const readySec = this.readySec(cue);
    this.countIn.stop();
    if (count) {
      this.countIn.play(count, readySec, output.dryInput);
    }
    this.courses = [];
    this.begin(cue, from, readySec + (count?.lengthSec ?? 0), false);
  }

  /** Changes pace or loop without a gap: the song plays on as it was until the change is ready. */
  carryOn(cue: Cue): void {
    const {currentTime} = this.around.context;
    const soonSec = this.soonSec();
    // The stretcher drops a course that has not begun to fade in.
    this.courses = this.courses.filter(
      ({startSec}, n, all) =>
        (n === 0 || startSec - HANDOVER_SEC < soonSec) &&
        !(all[n + 1]?.startSec < currentTime - MEMORY_SEC),
    );
    const startSec = this.readySec(cue) + HANDOVER_SEC;
    const from = this.framePlayed(startSec) ?? 0;
    if (cue.loop && Math.max(from, this.frameHeard() ?? 0) >= cue.loop.end) {
      // Joining the next pass part of the way in would cost its first note.
      this.jump(cue, cue.loop.start, null);
    } else {
      this.begin(cue, Math.min(from, cue.end), startSec, true);
    }
  }

  stop(): void {
    this.cancelWatch();
    this.countIn.stop();
    this.stretcher.stop();
    this.around.output.setPlaying(false);
    this.courses = [];
  }

  private delaySec(): number {
    return outputDelaySec(this.around.context) + this.around.output.delaySec;
  }

  /** The latest that a call made now can reach the audio thread: it may be in the middle of a pull. */
  private soonSec(): number {
    const {context} = this.around;
    return context.currentTime + bufferSec(context);
  }

  private readySec(pace: Pace): number {
    const {context, isLive} = this.around;
    const waitSec = isPlain(pace) ? READY_SEC.plain : READY_SEC.stretched;
    return isLive || context.currentTime > 0 ? this.soonSec() + waitSec : 0;
  }

  private begin(cue: Cue, from: number, dueSec: number, takesOver: boolean): void {
    const {sampleRate} = this.around.context;
    const {loop, rate, cents} = cue;
    const startSec = Math.round(dueSec * sampleRate) / sampleRate;
    const course = {rate, cents, loop, from, startSec, sampleRate};
    this.courses.push(course);
    this.stretcher.play(cueFields(course, takesOver));
    this.listener.onPass(startSec);
    this.cancelWatch();
    if (loop) {
      this.watchLoop(course, loop, loop.end);
    } else {
      const lateSec = this.delaySec() + (isPlain(cue) ? 0 : RING_OUT_SEC);
      this.watch(timeAt(course, cue.end) + lateSec, this.listener.onEnd);
    }
  }

  private watchLoop(course: Course, loop: Span, unrolledFrame: number): void {
    const atSec = timeAt(course, unrolledFrame);
    this.watch(atSec, () => {
      this.listener.onPass(atSec);
      this.watchLoop(course, loop, unrolledFrame + loop.end - loop.start);
    });
  }

  private watch(atSec: number, run: () => void): void {
    const {agenda, context} = this.around;
    this.cancelWatch = agenda.after(atSec - context.currentTime, run);
  }
}
