import type {AudioBuffer, AudioBufferSourceNode, AudioNode, GainNode} from 'react-native-audio-api';
import {LEAD_SEC, type Nodes, SETTLE_SEC} from './Nodes';

const CYCLE_FRAMES = 2048;
/** Moving a delay time bends pitch, so it is moved slowly. */
export const DELAY_GLIDE = {overSec: 0.15};
const REPHASE = {overSec: 0.06};
const REPHASE_SEC = 10 * REPHASE.overSec;
/** In cycles. A smaller error is not worth a new source. */
const PHASE_TOLERANCE = 0.002;

/** The sweep has made `cycles` cycles at `atSec`. */
export interface Phase {
  cycles: number;
  atSec: number;
}

interface Run {
  nodes: Nodes;
  source: AudioBufferSourceNode;
  level: GainNode;
}

/**
 * A sine between -1 and 1 that is at -1 at each whole cycle. It loops a buffer, because the phone's
 * oscillator drifts and no oscillator can be started at a phase.
 */
export class Sweep {
  readonly output: AudioNode;
  private readonly cycle: AudioBuffer;
  private run: Run | null = null;
  private hz = 0;
  private wanted: Phase | null = null;
  /** Null once the rate has changed or rendering has paused. */
  private known: Phase | null = null;
  private isFading = false;

  constructor(private readonly nodes: Nodes) {
    this.output = nodes.mono();
    this.cycle = nodes.context.createBuffer(1, CYCLE_FRAMES, nodes.context.sampleRate);
    const samples = this.cycle.getChannelData(0);
    for (let i = 0; i < CYCLE_FRAMES; i++) {
      samples[i] = -Math.cos((2 * Math.PI * i) / CYCLE_FRAMES);
    }
  }

  /** How much longer it must be rendered to free the fading source, and one that may follow it. */
  get busySec(): number {
    return this.isFading ? 2 * (REPHASE_SEC + SETTLE_SEC) : 0;
  }

  /** With no phase it runs free. */
  set(hz: number, phase: Phase | null = null): void {
    if (hz !== this.hz) {
      this.hz = hz;
      this.known = null;
      this.run?.nodes.set(this.run.source.playbackRate, hz * this.cycle.duration);
    }
    this.wanted = phase;
    // Before the first render a phase waits for `finish`, so that sources cannot pile up.
    if (!this.run || !this.nodes.isUnheard) {
      this.rephase();
    }
  }

  forgetPhase(): void {
    this.known = null;
  }

  /** Starts a source at the wanted phase, if the running one is not there, and crossfades to it. */
  rephase(): void {
    if (this.isFading || (this.run && this.isInPhase())) {
      return;
    }
    const nodes = this.nodes.group();
    const atSec = nodes.isUnheard ? 0 : nodes.context.currentTime + LEAD_SEC;
    const cycles = this.wanted ? this.cyclesAt(this.wanted, atSec) : 0;
    const [source, level] = [nodes.loop(this.cycle), nodes.mono()];
    nodes.set(source.playbackRate, this.hz * this.cycle.duration);
    if (this.run) {
      nodes.set(level.gain, 0);
      nodes.glide(level.gain, 1, REPHASE);
      this.retire(this.run);
    } else {
      nodes.set(level.gain, 1);
    }
    nodes.wire(source, level, this.output);
    source.start(atSec, (cycles - Math.floor(cycles)) * this.cycle.duration);
    this.run = {nodes, source, level};
    this.known = {cycles, atSec};
  }

  private retire({nodes, source, level}: Run): void {
    nodes.glide(level.gain, 0, REPHASE);
    source.stop(nodes.context.currentTime + REPHASE_SEC);
    this.isFading = true;
    // The phone frees a source only if it was rendered after its stop.
    nodes.agenda.after(REPHASE_SEC + 2 * LEAD_SEC, () => {
      nodes.release();
      this.isFading = false;
      this.rephase();
    });
  }

  private cyclesAt(phase: Phase, atSec: number): number {
    return phase.cycles + (atSec - phase.atSec) * this.hz;
  }

  private isInPhase(): boolean {
    const {wanted, known} = this;
    if (!wanted || !known) {
      return !wanted;
    }
    const error = wanted.cycles - this.cyclesAt(known, wanted.atSec);
    return Math.abs(error - Math.round(error)) < PHASE_TOLERANCE;
  }
}
