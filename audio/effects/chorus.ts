import type {AudioNode} from 'react-native-audio-api';
import type {ParamsOf} from '../../records/effectTable';
import type {Effect} from './effect';
import type {Nodes} from './Nodes';
import {DELAY_GLIDE, Sweep} from './Sweep';

const MAX_DELAY_SEC = 0.04;

/** Two voices that sweep against each other, so that one is sharp while the other is flat. */
export function buildChorus(nodes: Nodes, input: AudioNode): Effect<ParamsOf<'chorus'>> {
  const sweep = new Sweep(nodes);
  const lowCut = nodes.butterworth('highpass');
  const wet = nodes.wire(input, nodes.mono(), lowCut, nodes.mono());
  const output = nodes.bus();
  const voices = [-1, 1].map(side => {
    const [depth, line] = [nodes.mono(), nodes.line(MAX_DELAY_SEC)];
    const panner = nodes.hold(nodes.context.createStereoPanner());
    nodes.wire(sweep.output, depth, line.delayTime);
    nodes.wire(wet, nodes.mono(), line, panner, output);
    return {side, depth, line, panner};
  });

  return {
    output,
    update(params) {
      sweep.setRate(params.rateHz);
      nodes.glide(lowCut.frequency, params.lowCutHz);
      for (const {side, depth, line, panner} of voices) {
        nodes.glide(line.delayTime, params.delayMs / 1000, DELAY_GLIDE);
        nodes.glide(depth.gain, (-side * params.depthMs) / 2000, DELAY_GLIDE);
        nodes.glide(panner.pan, (side * params.widthPct) / 100);
      }
    },
    tailSec: () => MAX_DELAY_SEC,
  };
}
