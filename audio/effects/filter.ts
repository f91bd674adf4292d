import type {AudioNode} from 'react-native-audio-api';
import type {ParamsOf} from '../../records/effectTable';
import {resonantQ, STEEPENING_Q, toDb} from './curves';
import type {Effect} from './effect';
import type {Nodes} from './Nodes';

type Params = ParamsOf<'filter'>;

/** The cutoff is set as cents from here, so that it glides evenly through the octaves. */
const CENTRE_HZ = 640;
const SWEEP = {overSec: 0.03};

/** Two sections of one type, with an outlet after each. Returns its update. */
function buildPath(
  nodes: Nodes,
  input: AudioNode,
  output: AudioNode,
  type: 'lowpass' | 'highpass',
): (params: Params, isChosen: boolean) => void {
  const [resonant, steepening] = [nodes.biquad(type), nodes.biquad(type)];
  const [gentle, steep] = [nodes.bus(), nodes.bus()];
  const between = nodes.wire(input, nodes.bus(), resonant, nodes.bus());
  nodes.wire(between, gentle, output);
  nodes.wire(between, nodes.bus(), steepening, steep, output);
  nodes.set(resonant.frequency, CENTRE_HZ);
  nodes.set(steepening.frequency, CENTRE_HZ);
  nodes.set(steepening.Q, toDb(STEEPENING_Q)); // these two types take Q in decibels

  return (params, isChosen) => {
    const cents = 1200 * Math.log2(params.cutoffHz / CENTRE_HZ);
    nodes.glide(resonant.detune, cents, SWEEP);
    nodes.glide(steepening.detune, cents, SWEEP);
    nodes.glide(resonant.Q, toDb(resonantQ(params)), SWEEP);
    nodes.glide(gentle.gain, isChosen && params.slopeDb === 12 ? 1 : 0);
    nodes.glide(steep.gain, isChosen && params.slopeDb === 24 ? 1 : 0);
  };
}

/** Changing a running biquad's type clicks, so both types run and the choice is a crossfade. */
export function buildFilter(nodes: Nodes, input: AudioNode): Effect<Params> {
  const output = nodes.bus();
  const updateLowPass = buildPath(nodes, input, output, 'lowpass');
  const updateHighPass = buildPath(nodes, input, output, 'highpass');

  return {
    output,
    warmUpSec: 0.04,
    update(params): void {
      updateLowPass(params, params.highPass === 0);
      updateHighPass(params, params.highPass === 1);
    },
  };
}
