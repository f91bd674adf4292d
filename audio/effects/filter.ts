import type {AudioNode} from 'react-native-audio-api';
import type {ParamsOf} from '../../records/effectTable';
import {resonantQ, STEEPENING_Q, toDb} from './curves';
import type {Effect} from './effect';
import {type Nodes, SWITCH} from './Nodes';

type Params = ParamsOf<'filter'>;

/** The cutoff is set as cents from here, so that it glides evenly through the octaves. */
const CENTRE_HZ = 640;
const SWEEP = {overSec: 0.06};

/** Two sections of one type, with an outlet after each. */
function buildPath(
  nodes: Nodes,
  input: AudioNode,
  output: AudioNode,
  type: 'lowpass' | 'highpass',
): {calm(): void; update(params: Params): void} {
  const [resonant, steepening] = [nodes.biquad(type), nodes.biquad(type)];
  const [gentle, steep] = [nodes.bus(), nodes.bus()];
  const between = nodes.wire(input, nodes.bus(), resonant, nodes.bus());
  nodes.wire(between, gentle, output);
  nodes.wire(between, nodes.bus(), steepening, steep, output);
  nodes.set(resonant.frequency, CENTRE_HZ);
  nodes.set(steepening.frequency, CENTRE_HZ);
  nodes.set(steepening.Q, toDb(STEEPENING_Q)); // these two types take Q in decibels

  return {
    calm: () => nodes.set(resonant.Q, toDb(STEEPENING_Q)),
    update(params): void {
      const isChosen = (type === 'highpass') === (params.highPass === 1);
      const cents = 1200 * Math.log2(params.cutoffHz / CENTRE_HZ);
      nodes.glide(resonant.detune, cents, SWEEP);
      nodes.glide(steepening.detune, cents, SWEEP);
      nodes.glide(resonant.Q, toDb(resonantQ(params)), SWEEP);
      nodes.glide(gentle.gain, isChosen && params.slopeDb === 12 ? 1 : 0, SWITCH);
      nodes.glide(steep.gain, isChosen && params.slopeDb === 24 ? 1 : 0, SWITCH);
    },
  };
}

/** Changing a running biquad's type clicks, so both types run and the choice is a crossfade. */
export function buildFilter(nodes: Nodes, input: AudioNode): Effect<Params> {
  const output = nodes.bus();
  const paths = (['lowpass', 'highpass'] as const).map(type =>
    buildPath(nodes, input, output, type),
  );

  return {
    output,
    warmUpSec: 0.04,
    // Resonance glides up from none, which also damps the ringing that froze at switch-off.
    wake: () => paths.forEach(path => path.calm()),
    update: params => paths.forEach(path => path.update(params)),
  };
}
