import type {AudioBuffer, AudioBufferSourceNode, AudioNode, GainNode} from 'react-native-audio-api';
import type {Nodes} from './Nodes';

const CYCLE_FRAMES = 2048;
/** Moving a delay time bends pitch, so it is moved slowly, and all its parts in step. */
export const DELAY_GLIDE = {overSec: 0.15, stages: 1};
const JUMP = {overSec: 0.02, stages: 8};
/** A jump is half done after this long. */
export const HALF_JUMP_SEC = 2 * JUMP.overSec;
const JUMP_SEC = 12 * JUMP.overSec;

interface Run {
  nodes: Nodes;
  source: AudioBufferSourceNode;
  level: GainNode;
  hz: number;
  /** It has made this many cycles at `atSec`. NaN once it has gone unrendered. */
  cycles: number;
  atSec: number;
}

/**
 * A sine between -1 and 1 that is at -1 at each whole cycle. It loops a buffer, because the phone's
 * oscillator drifts and no oscillator can be started at a phase.
 */
export class Sweep {
  readonly output: AudioNode;
  private readonly cycle: AudioBuffer;
  private run: Run | null = null;
  private isJumping = false;

  constructor(private readonly nodes: Nodes) {
    this.output = nodes.mono();
    this.cycle = nodes.context.createBuffer(1, CYCLE_FRAMES, nodes.context.sampleRate);
    const samples = this.cycle.getChannelData(0);
    for (let i = 0; i < CYCLE_FRAMES; i++) {
      samples[i] = -Math.cos((2 * Math.PI * i) / CYCLE_FRAMES);
    }
  }

  /** How much longer it must be rendered to free the source that it has jumped from. */
  get busySec(): number {
    return this.isJumping ? JUMP_SEC + this.nodes.settleSec : 0;
  }

  /** NaN if that is not known. */
  cyclesAt(timeSec: number): number {
    const {run} = this;
    return run ? run.cycles + (timeSec - run.atSec) * run.hz : NaN;
  }

  forgetPhase(): void {
    if (this.run) {
      this.run.cycles = NaN;
    }
  }

  setRate(hz: number): void {
    const {run} = this;
    if (!run) {
      this.jump(0, hz);
    } else if (hz !== run.hz) {
      const atSec = Math.max(run.atSec, this.nodes.context.currentTime);
      this.run = {...run, hz, cycles: this.cyclesAt(atSec), atSec};
      run.nodes.set(run.source.playbackRate, hz * this.cycle.duration);
    }
  }

  /** Crossfades to a source that is at `cycles` at `soonSec`. During a jump, it only sets the rate. */
  jump(cycles: number, hz: number): void {
    if (this.isJumping) {
      this.setRate(hz);
      return;
    }
    const nodes = this.nodes.group();
    const atSec = nodes.soonSec;
    const [source, level] = [nodes.loop(this.cycle), nodes.mono()];
    nodes.set(source.playbackRate, hz * this.cycle.duration);
    nodes.set(level.gain, this.run ? 0 : 1);
    if (this.run) {
      nodes.glide(level.gain, 1, JUMP);
      this.retire(this.run);
    }
    nodes.wire(source, level, this.output);
    source.start(atSec, (cycles - Math.floor(cycles)) * this.cycle.duration);
    this.run = {nodes, source, level, hz, cycles, atSec};
  }

  private retire({nodes, source, level}: Run): void {
    nodes.glide(level.gain, 0, JUMP);
    source.stop(nodes.soonSec + JUMP_SEC);
    this.isJumping = true;
    // The phone frees a source only if it was rendered after its stop.
    nodes.agenda.after(JUMP_SEC + 2 * nodes.leadSec, () => {
      nodes.release();
      this.isJumping = false;
    });
  }
}
