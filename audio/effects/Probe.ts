import {AnalyserNode, type AudioNode} from 'react-native-audio-api';
import type {Nodes} from './Nodes';

/** An analyser on a bus. It is made when first needed, and rendered only while attached. */
export class Probe {
  private wiring: {analyser: AnalyserNode; mute: AudioNode} | null = null;
  private isAttached = false;

  /** The phone renders only what leads to the output, so the analyser feeds `sink` silence. */
  constructor(
    private readonly nodes: Nodes,
    private readonly source: AudioNode,
    private readonly sink: AudioNode,
    private readonly options: {fftSize: number; smoothingTimeConstant?: number},
  ) {}

  attach(): AnalyserNode {
    const {analyser, mute} = (this.wiring ??= this.build());
    if (!this.isAttached) {
      this.isAttached = true;
      mute.connect(this.sink);
    }
    return analyser;
  }

  detach(): void {
    this.isAttached = false;
    this.wiring?.mute.disconnect();
  }

  private build(): {analyser: AnalyserNode; mute: AudioNode} {
    const {nodes} = this;
    // In a browser the options reach the real node only through the constructor.
    const analyser = nodes.hold(new AnalyserNode(nodes.context, this.options));
    return {analyser, mute: nodes.wire(this.source, nodes.mono(), analyser, nodes.mono(0))};
  }
}
