import {OfflineAudioContext} from 'react-native-audio-api';
import {differenceDb, peak} from '../support/measure';

const REACH = 4096;
/** About 5 ms, within which the music's own edges hide a smaller one. */
const NEAR = 256;

/** The decoded audio around the two ends of the cut. */
async function decodeEnds(rig, {url, rate, startSec, lengthSec}) {
  const file = rig.engine === 'phone' ? url : await (await fetch(url)).arrayBuffer();
  const buffer = await new OfflineAudioContext(2, 128, rate).decodeAudioData(file);
  const around = (samples, sec) => {
    const frame = Math.round(sec * rate);
    return samples.slice(frame - REACH, frame + REACH);
  };
  return {
    rate: buffer.sampleRate,
    frames: buffer.length,
    channels: [0, 1].map(channel => {
      const samples = buffer.getChannelData(channel);
      return {start: around(samples, startSec), end: around(samples, startSec + lengthSec)};
    }),
  };
}

const sharpestEdge = (samples: Float32Array) =>
  peak(samples.subarray(2).map((sample, i) => sample - 2 * samples[i + 1] + samples[i]));

function measureSeam({start, end}) {
  const joined = Float32Array.of(...end.slice(REACH - 2, REACH), ...start.slice(REACH, REACH + 2));
  return {
    mismatchDb: differenceDb(end, start),
    edge: sharpestEdge(joined),
    ownEdge: Math.max(
      ...[start, end].map(samples => sharpestEdge(samples.subarray(REACH - NEAR, REACH + NEAR))),
    ),
  };
}

/** Only figures are returned, since samples are slow to carry out of a browser. */
export async function measureSeams(rig, files) {
  const decoded = await Promise.all(files.map(file => decodeEnds(rig, file)));
  return decoded.map(({channels, ...stem}) => ({...stem, seams: channels.map(measureSeam)}));
}

export async function decodeStart(rig, file) {
  return Array.from((await decodeEnds(rig, file)).channels[0].start);
}
