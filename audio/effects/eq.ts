import type {AudioNode} from 'react-native-audio-api';
import type {ParamsOf} from '../../records/effectTable';
import {EQ_BANDS, fromDb} from './curves';
import type {Effect} from './effect';
import type {Nodes} from './Nodes';

/** A band can leap by 30 dB. */
const BAND_GLIDE = {overSec: 0.06};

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
    // Starting from flat brings a big boost in more gently than the stage's fade would.
    wake(): void {
      bands.forEach(band => nodes.set(band.gain, 0));
      nodes.set(output.gain, 1);
    },
    update(params): void {
      EQ_BANDS.forEach(({param}, i) => nodes.glide(bands[i].gain, params[param], BAND_GLIDE));
      nodes.glide(output.gain, fromDb(params.outputDb), BAND_GLIDE);
    },
  };
}
