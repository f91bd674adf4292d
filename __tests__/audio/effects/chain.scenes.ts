import {AudioNode, AudioParam} from 'react-native-audio-api';
import {UNKNOWN_MUSIC} from '../../../audio/effects/effect';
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

export async function playsScript(rig, {inputs, steps, seconds, pullFrames}: Script) {
  const graph = watchGraph();
  const chain = rig.keep(new EffectChain(rig.context, rig.agenda, rig.context.destination));
  const nodesAtStart = graph.countFeeding(rig.context.destination);
  const events = [...inputs.map(input => ({atSec: input.atSec, input})), ...steps];
  let music = UNKNOWN_MUSIC;
  let nowSec = 0;

  function act({input, slots, bpm, beat, paused, clear}) {
    const clockFromSec = rig.context.currentTime;
    if (input) {
      sourceOf(rig, inputSamples(input)).connect(chain.input);
    }
    if (slots) {
      chain.setSlots(slots);
    }
    if ([bpm, beat, paused].some(each => each !== undefined)) {
      const tempo = bpm === undefined ? music.clock?.bpm : bpm;
      const from = beat ?? music.clock?.beatAt(clockFromSec) ?? 0;
      const beatAt = sec => from + ((sec - clockFromSec) * tempo) / 60;
      const clock = tempo ? {bpm: tempo, beatAt} : null;
      music = {...music, clock, clockFromSec, isPaused: paused ?? music.isPaused};
      chain.setMusic(music);
    }
    if (clear) {
      chain.clearTails();
    }
  }

  if (pullFrames) {
    rig.setSpeaker({pullFrames});
  }
  for (const {atSec = 0, ...event} of events.sort((a, b) => (a.atSec ?? 0) - (b.atSec ?? 0))) {
    await rig.advance(atSec - nowSec);
    nowSec = atSec;
    if (event.context && rig.engine === 'phone') {
      await rig.context[event.context]();
    }
    if (event.overtaken) {
      await rig.overtake(() => act(event));
      nowSec += pullFrames / rig.context.sampleRate;
    } else {
      act(event);
    }
  }
  await rig.advance(seconds - nowSec);
  graph.stop();
  return {
    extraNodes: graph.countFeeding(rig.context.destination) - nodesAtStart - inputs.length,
    graphCalls: graph.calls(),
    delaySec: chain.delaySec,
    tailSec: chain.tailSec(),
  };
}
