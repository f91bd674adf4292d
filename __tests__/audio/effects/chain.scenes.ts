import {AudioNode, AudioParam} from 'react-native-audio-api';
import {EffectChain} from '../../../audio/effects/EffectChain';
import {inputSamples, type Script} from './script';
import {sourceOf} from '../support/signals';

/** Follows every connection, to tell what the engine has to render and how much it was asked. */
function watchGraph() {
  const {connect, disconnect} = AudioNode.prototype;
  const outlets = new Map<object, Set<object>>();
  let calls = 0;
  AudioNode.prototype.connect = function (to) {
    calls++;
    if (!(to instanceof AudioParam)) {
      outlets.set(this, (outlets.get(this) ?? new Set()).add(to));
    }
    return connect.call(this, to);
  };
  AudioNode.prototype.disconnect = function (to) {
    calls++;
    to ? outlets.get(this)?.delete(to) : outlets.delete(this);
    return disconnect.call(this, to);
  };
  return {
    calls: () => calls,
    countFeeding(destination) {
      const found = new Set([destination]);
      found.forEach(node => outlets.forEach((to, from) => to.has(node) && found.add(from)));
      return found.size;
    },
    stop: () => Object.assign(AudioNode.prototype, {connect, disconnect}),
  };
}

export async function playsScript(rig, {inputs, steps, seconds}: Script) {
  const graph = watchGraph();
  const chain = rig.keep(new EffectChain(rig.context, rig.agenda, rig.context.destination));
  const nodesAtStart = graph.countFeeding(rig.context.destination);
  const events = [...inputs.map(input => ({atSec: input.atSec, input})), ...steps];
  let nowSec = 0;
  for (const {atSec = 0, ...event} of events.sort((a, b) => (a.atSec ?? 0) - (b.atSec ?? 0))) {
    await rig.advance(atSec - nowSec);
    nowSec = atSec;
    if (event.context && rig.engine === 'phone') {
      await rig.context[event.context]();
    }
    if (event.input) {
      sourceOf(rig, inputSamples(event.input)).connect(chain.input);
    }
    if (event.slots) {
      chain.setSlots(event.slots);
    }
    if (event.bpm !== undefined) {
      chain.setTempo(event.bpm);
    }
    if (event.beat !== undefined) {
      chain.align(event.beat, rig.context.currentTime);
    }
    if (event.clear) {
      chain.clearTails();
    }
  }
  await rig.advance(seconds - nowSec);
  graph.stop();
  return {
    extraNodes: graph.countFeeding(rig.context.destination) - nodesAtStart - inputs.length,
    graphCalls: graph.calls(),
    tailSec: chain.tailSec(),
  };
}
