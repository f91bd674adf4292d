import type {AudioNode} from 'react-native-audio-api';
import type {ParamsOf} from '../../records/effectTable';
import {EQ_BANDS, fromDb} from './curves';
import type {Effect} from './effect';
import type {Nodes} from './Nodes';

/** The phone's biquads move once a block, so they need a slower glide than a gain does. */
const BAND_GLIDE = {overSec: 0.025};

export function buildEq(nodes: Nodes, input: AudioNode): Effect<ParamsOf<'eq'>> {
  const bands = EQ_BANDS.map(({type, hz, q}) => {
    const band = nodes.biquad(type);
    nodes.set(band.frequency, hz);
    nodes.set(band.Q, q);
    return band;
  });
  const output = nodes.bus();
  nodes.wire(input, ...bands, output);

  return {
    output,
    warmUpSec: 0.02,
    update(params): void {
      EQ_BANDS.forEach(({param}, i) => nodes.glide(bands[i].gain, params[param], BAND_GLIDE));
      nodes.glide(output.gain, fromDb(params.outputDb), BAND_GLIDE);
    },
  };
}
