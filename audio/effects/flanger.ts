import type {AudioNode} from 'react-native-audio-api';
import type {ParamsOf} from '../../records/effectTable';
import type {Effect} from './effect';
import type {Nodes} from './Nodes';
import {DELAY_GLIDE, Sweep} from './Sweep';
import {SweepLock} from './SweepLock';
import {beatsPerSweep, flangerRateHz} from './sync';
import {FLANGER_PASSES, flangerWetGain} from './wetCurves';

const MAX_DELAY_SEC = 0.011;

export function buildFlanger(nodes: Nodes, input: AudioNode): Effect<ParamsOf<'flanger'>> {
  const sweep = new Sweep(nodes);
  const lock = new SweepLock(nodes, sweep);
  const [centre, depth, delayTime] = [nodes.constant(), nodes.mono(), nodes.mono()];
  nodes.wire(sweep.output, depth, delayTime);
  nodes.wire(centre, delayTime);

  // A cycle cannot be shorter than a block, so the feedback is unrolled: each pass delays the
  // input plus the pass before.
  const lowCut = nodes.butterworth('highpass');
  const wet = nodes.bus();
  nodes.wire(input, lowCut, wet);
  const passes = Array.from({length: FLANGER_PASSES}, () => nodes.bus());
  const output = nodes.bus();
  passes.forEach((pass, i) => {
    const line = nodes.line(MAX_DELAY_SEC);
    nodes.wire(delayTime, line.delayTime);
    nodes.wire(wet, pass, line, passes[i + 1] ?? output);
  });

  return {
    output,
    update(params, music) {
      lock.follow(music, beatsPerSweep(params), flangerRateHz(params, music.clock?.bpm ?? null));
      nodes.glide(centre.offset, (params.delayMs + params.depthMs / 2) / 1000, DELAY_GLIDE);
      nodes.glide(depth.gain, params.depthMs / 2000, DELAY_GLIDE);
      nodes.glide(lowCut.frequency, params.lowCutHz);
      nodes.glide(wet.gain, flangerWetGain(params));
      passes.slice(0, -1).forEach(pass => nodes.glide(pass.gain, params.feedbackPct / 100));
    },
    leave: () => lock.release(),
    tailSec: () => FLANGER_PASSES * MAX_DELAY_SEC + sweep.busySec,
    wake: () => sweep.forgetPhase(),
  };
}
