import type {AudioNode} from 'react-native-audio-api';
import type {ParamsOf} from '../../records/effectTable';
import {BLOCK_FRAMES} from '../block';
import {ECHOES_END_SEC, EchoFade} from './EchoFade';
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
  const fade = new EchoFade(nodes, echo, line);
  const output = nodes.wire(fade.output, nodes.fixedLine(BLOCK_FRAMES));
  let tailSec = 0;

  return {
    output,
    update(params, {clock, isPaused}) {
      const seconds = delayTimeMs(params, clock?.bpm ?? null) / 1000;
      fade.setFed(!isPaused);
      line.setTime(seconds - cycleSec);
      nodes.glide(feedback.gain, params.feedbackPct / 100);
      nodes.glide(lowCut.frequency, params.lowCutHz);
      nodes.glide(tone.frequency, params.toneHz);
      tailSec = Math.min(ECHOES_END_SEC, seconds * passesToFade(params.feedbackPct));
    },
    leave: () => fade.setFed(false),
    tailSec: () => tailSec,
    wake() {
      fade.setFed(true);
      line.wake();
    },
    clearTail: () => line.clear(),
  };
}
