// One effect at a time, with no dry signal, so that nothing after it hides what it does.
import {buildCompressor} from '../../../audio/effects/compressor';
import {buildDelay} from '../../../audio/effects/delay';
import {UNKNOWN_MUSIC} from '../../../audio/effects/effect';
import {buildEq} from '../../../audio/effects/eq';
import {buildFilter} from '../../../audio/effects/filter';
import {buildFlanger} from '../../../audio/effects/flanger';
import {buildLimiter} from '../../../audio/effects/limiter';
import {Nodes} from '../../../audio/effects/Nodes';
import {Stage} from '../../../audio/effects/Stage';
import {cleanParams} from '../../../records/effectSlot';
import {channelsOf} from './inserts.sounds';

const BUILDERS = {
  eq: buildEq,
  filter: buildFilter,
  compressor: buildCompressor,
  flanger: buildFlanger,
  delay: buildDelay,
  limiter: buildLimiter,
};

export function startSound(rig, sound, seconds, into) {
  const {context} = rig;
  const channels = channelsOf(sound, seconds + 0.1, context.sampleRate);
  const buffer = context.createBuffer(2, channels[0].length, context.sampleRate);
  channels.forEach((samples, channel) => buffer.copyToChannel(samples, channel));
  const source = rig.keep(context.createBufferSource());
  source.buffer = buffer;
  source.connect(into);
  source.start();
}

/**
 * `changes` are `[atSec, params]`, with null for off. `trim` scales the output, because the phone's
 * destination turns down a block that passes full scale.
 */
export async function insert(rig, {kind, sound, seconds, changes, trim}) {
  const nodes = rig.keep(new Nodes(rig.context, rig.agenda));
  const input = nodes.bus();
  const stage = rig.keep(new Stage(nodes, input, {build: BUILDERS[kind]}));
  nodes.wire(stage.output, nodes.bus(trim), rig.context.destination);
  startSound(rig, sound, seconds, input);
  let nowSec = 0;
  for (const [atSec, params] of changes) {
    await rig.advance(atSec - nowSec);
    nowSec = atSec;
    if (params) {
      stage.turnOn(kind === 'limiter' ? null : cleanParams(kind, params), UNKNOWN_MUSIC);
    } else {
      stage.turnOff();
    }
  }
}
