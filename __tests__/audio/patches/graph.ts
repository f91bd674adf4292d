import {openPhoneRig} from '../../../tools/engine/phone';
import {GainNode} from 'react-native-audio-api';

/** A gain with a buffer of its own, as the phone engine needs around a branch or a merge. */
export function bus(rig, gain = 1, channelCount = 2) {
  return rig.keep(new GainNode(rig.context, {gain, channelCount, channelCountMode: 'explicit'}));
}

export function wire(...nodes) {
  nodes.slice(1).forEach((node, i) => nodes[i].connect(node));
}

/** Both channels of `seconds` from the graph that `build` makes on the phone engine. */
export async function renderOnPhone(seconds: number, build) {
  const rig = await openPhoneRig();
  await build(rig);
  await rig.advance(seconds);
  await rig.close();
  return rig.output();
}
