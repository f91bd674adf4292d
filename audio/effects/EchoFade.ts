import type {AudioNode, GainNode} from 'react-native-audio-api';
import type {Nodes} from './Nodes';
import type {SwitchingLine} from './SwitchingLine';

/** Echoes ring on untouched for a second, and are then faded. */
const FADE = {afterSec: 1, overSec: 0.25, stages: 1};
/** They are 85 dB down by now. */
export const ECHOES_END_SEC = FADE.afterSec + 10 * FADE.overSec;

/** Ends a delay's echoes once the song has stopped going in. Left alone, they can last minutes. */
export class EchoFade {
  readonly output: GainNode;
  private fade: {fromSec: number; cancelEnd(): void} | null = null;
  private isFed = true;

  constructor(
    private readonly nodes: Nodes,
    echoes: AudioNode,
    private readonly line: SwitchingLine,
  ) {
    this.output = nodes.bus();
    nodes.set(this.output.gain, 1);
    nodes.wire(echoes, this.output);
  }

  setFed(isFed: boolean): void {
    const {nodes} = this;
    if (isFed) {
      this.endFade();
    } else if (this.isFed) {
      nodes.glide(this.output.gain, 0, FADE);
      const cancelEnd = nodes.agenda.after(ECHOES_END_SEC, () => this.endFade());
      this.fade = {fromSec: nodes.soonSec + FADE.afterSec, cancelEnd};
    }
    this.isFed = isFed;
  }

  private endFade(): void {
    const {nodes, fade} = this;
    if (!fade) {
      return;
    }
    // Echoes that have begun to fade must not swell again.
    const hasBegun = nodes.soonSec > fade.fromSec;
    if (hasBegun) {
      this.line.clear();
    }
    nodes.glide(this.output.gain, 1, {afterSec: hasBegun ? nodes.settleSec : 0});
    fade.cancelEnd();
    this.fade = null;
  }
}
