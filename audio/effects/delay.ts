import type {AudioNode} from 'react-native-audio-api';
import type {ParamsOf} from '../../records/effectTable';
import {BLOCK_FRAMES} from '../block';
import type {Effect} from './effect';
import type {Nodes} from './Nodes';
import {SwitchingLine} from './SwitchingLine';
import {delayTimeMs, MAX_DELAY_MS} from './sync';
import {passesToFade} from './wetCurves';

export function buildDelay(nodes: Nodes, input: AudioNode): Effect<ParamsOf<'delay'>> {
  const cycleSec = BLOCK_FRAMES / nodes.context.sampleRate;
  const [sum, feedback] = [nodes.bus(), nodes.bus()];
  const [lowCut, tone] = [nodes.butterworth('highpass'), nodes.butterworth('lowpass')];
  const line = new SwitchingLine(nodes, nodes.wire(input, sum), MAX_DELAY_MS / 1000);
  const echo = nodes.wire(line.output, lowCut, tone, nodes.bus());
  nodes.wire(echo, feedback, sum);

  // The line is a block short, which the first echo has to make up outside the cycle.
  const firstPass = nodes.line(2 * cycleSec);
  nodes.set(firstPass.delayTime, cycleSec);
  let tailSec = 0;

  return {
    output: nodes.wire(echo, nodes.bus(), firstPass),
    update(params, pulse) {
      const seconds = delayTimeMs(params, pulse?.bpm ?? null) / 1000;
      line.setTime(seconds - cycleSec);
      nodes.glide(feedback.gain, params.feedbackPct / 100);
      nodes.glide(lowCut.frequency, params.lowCutHz);
      nodes.glide(tone.frequency, params.toneHz);
      tailSec = seconds * passesToFade(params.feedbackPct);
    },
    tailSec: () => tailSec,
    wake: () => line.wake(),
    clearTail: () => line.clear(),
  };
}
