import type {AudioNode, DelayNode, GainNode} from 'react-native-audio-api';
import type {Nodes} from './Nodes';

/** Both sides alike, or their sum would swell in a feedback loop. */
const CROSSFADE = {stages: 8};

interface Tap {
  line: DelayNode;
  level: GainNode;
}

/**
 * A delay line whose time changes without bending pitch. Two lines hold the same signal; the
 * unheard one jumps to the new time and is crossfaded in.
 */
export class SwitchingLine {
  readonly output: AudioNode;
  private taps: Tap[];
  private wantedSec = 0;
  private heardSec: number | null = null;
  private isFading = false;
  private cancelWait = (): void => {};
  /** What was written before this moment must not be heard. */
  private cleanFromSec = -Infinity;

  constructor(
    private readonly nodes: Nodes,
    input: AudioNode,
    maxSec: number,
  ) {
    this.output = nodes.bus();
    this.taps = [0, 1].map(() => {
      const [line, level] = [nodes.line(maxSec), nodes.bus()];
      nodes.set(level.gain, 0);
      nodes.wire(input, nodes.bus(), line, level, this.output);
      return {line, level};
    });
  }

  setTime(seconds: number): void {
    // Between two samples a line interpolates, which would dull every repeat.
    const {sampleRate} = this.nodes.context;
    this.wantedSec = Math.round(seconds * sampleRate) / sampleRate;
    this.switchTaps();
  }

  /** A line cannot be emptied, so it stays muted until what it holds has passed. */
  clear(): void {
    if (this.nodes.isUnheard) {
      return;
    }
    this.cleanFromSec = this.nodes.context.currentTime + this.nodes.settleSec;
    this.heardSec = null;
    this.nodes.glide(this.taps[0].level.gain, 0);
    this.waitForFade();
  }

  /** After a time unrendered, what it holds is stale. `setTime` must follow. */
  wake(): void {
    this.cancelWait();
    this.isFading = false;
    this.heardSec = null;
    this.cleanFromSec = this.nodes.soonSec;
    this.taps.forEach(({level}) => this.nodes.set(level.gain, 0));
  }

  private waitForFade(): void {
    this.cancelWait();
    this.isFading = true;
    this.cancelWait = this.nodes.agenda.after(this.nodes.settleSec, () => {
      this.isFading = false;
      this.switchTaps();
    });
  }

  private switchTaps(): void {
    const {nodes, wantedSec} = this;
    if (this.isFading || wantedSec === this.heardSec) {
      return;
    }
    const [leaving, coming] = this.taps;
    const cleanInSec = this.cleanFromSec + wantedSec - nodes.soonSec;
    nodes.set(coming.line.delayTime, wantedSec);
    nodes.glide(coming.level.gain, 1, {...CROSSFADE, afterSec: Math.max(0, cleanInSec)});
    nodes.glide(leaving.level.gain, 0, CROSSFADE);
    this.taps = [coming, leaving];
    this.heardSec = wantedSec;
    if (!nodes.isUnheard) {
      this.waitForFade();
    }
  }
}
