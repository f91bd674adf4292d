import {SAMPLE_RATE} from '../../tools/engine/rig';
import {noise, sourceOf, tone} from './support/signals';

export async function playsNoise(rig) {
  sourceOf(rig, noise(1, 0.25, 1), noise(1, 0.25, 2)).connect(rig.context.destination);
  for (let i = 0; i < 100; i++) {
    await rig.advance(0.0037);
  }
  return rig.context.currentTime;
}

export async function runsAgenda(rig) {
  let ranAtSec;
  rig.agenda.after(0.25, () => (ranAtSec = rig.context.currentTime));
  await rig.advance(0.5);
  return ranAtSec;
}

export async function streams(rig) {
  let frames = 0;
  rig.streamTo(left => (frames += left.length));
  await rig.advance(1);
  return frames / SAMPLE_RATE;
}

export async function measuresLoad(rig) {
  sourceOf(rig, tone(100, 1)).connect(rig.context.destination);
  return {...(await rig.measureLoad(1)), endSec: rig.context.currentTime};
}

export async function decodes(rig, url) {
  const file = rig.engine === 'phone' ? url : await (await fetch(url)).arrayBuffer();
  return (await rig.context.decodeAudioData(file)).duration;
}
