import {type AudioContext, type AudioNode, GainNode} from 'react-native-audio-api';
import type {Agenda} from '../Agenda';
import {ease} from '../ease';
import type {Course} from './course';
import type {Song} from './song';
import type {Sources} from './sourceContract';

/** Time constants. A start is quicker than the rest, to keep the first note's attack. */
export const START_SEC = 0.002;
export const FADE_SEC = 0.004;
/** A fade is 100 dB down after this long. */
const FADED_SEC = 13 * FADE_SEC;

export interface Surroundings {
  context: AudioContext;
  agenda: Agenda;
  sources: Sources;
  output: AudioNode;
}

/** One source on one course, with its faders. Any change of course is a new voice. */
export class Voice {
  /** One each, so that a fade out cannot put a corner in a fade in that is under way. */
  private readonly entry: GainNode;
  private readonly exit: GainNode;
  /** Down-mixes of four channels: `both` halves band and bass, and `band` leaves the bass out. */
  private readonly mixes: {both: GainNode; band: GainNode} | null;
  private readonly stopSource: () => void;
  private ending: {atSec: number; cancel(): void} | null = null;

  /** With a `fadeSec` of 0, the first sample is at full level. */
  constructor(
    private readonly around: Surroundings,
    song: Song,
    readonly course: Course,
    bassMuted: boolean,
    fadeSec: number,
  ) {
    this.entry = this.gain(fadeSec > 0 ? 0 : 1, song.buffer.numberOfChannels);
    this.exit = this.gain(1, song.buffer.numberOfChannels);
    this.entry.connect(this.exit);
    if (fadeSec > 0) {
      ease(this.entry.gain, 1, course.heardAtSec, fadeSec);
    }
    this.mixes = song.hasStem
      ? {both: this.gain(bassMuted ? 0 : 2, 2), band: this.gain(bassMuted ? 1 : 0, 2, 'discrete')}
      : null;
    for (const mix of Object.values(this.mixes ?? {})) {
      this.exit.connect(mix);
    }
    this.outlets().forEach(outlet => outlet.connect(around.output));
    this.stopSource = around.sources.start(song, course, this.entry);
  }

  setBassMuted(muted: boolean, atSec: number): void {
    this.mixes?.both.gain.setTargetAtTime(muted ? 0 : 2, atSec, FADE_SEC);
    this.mixes?.band.gain.setTargetAtTime(muted ? 1 : 0, atSec, FADE_SEC);
  }

  /** True while a fade could still begin at `timeSec`. */
  lastsUntil(timeSec: number): boolean {
    return this.ending === null || this.ending.atSec >= timeSec;
  }

  /** Fades out from `atSec`, then frees the nodes. A fade that has not begun is moved. */
  end(atSec: number): void {
    const {context, agenda} = this.around;
    if (this.ending) {
      this.ending.cancel();
      this.exit.gain.cancelScheduledValues(this.ending.atSec);
    }
    if (atSec <= this.course.heardAtSec) {
      this.entry.gain.cancelScheduledValues(atSec);
    }
    ease(this.exit.gain, 0, atSec, FADE_SEC);
    const cancel = agenda.after(atSec - context.currentTime + FADED_SEC, () => {
      this.stopSource();
      // The phone frees a source only if it is still connected when it learns that it has stopped.
      agenda.after(FADED_SEC, () => this.outlets().forEach(outlet => outlet.disconnect()));
    });
    this.ending = {atSec, cancel};
  }

  private outlets(): GainNode[] {
    return this.mixes ? Object.values(this.mixes) : [this.exit];
  }

  private gain(
    gain: number,
    channelCount: number,
    channelInterpretation: 'speakers' | 'discrete' = 'speakers',
  ): GainNode {
    const options = {gain, channelCount, channelInterpretation};
    return new GainNode(this.around.context, {...options, channelCountMode: 'explicit'});
  }
}
