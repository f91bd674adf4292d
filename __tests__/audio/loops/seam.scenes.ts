import {OfflineAudioContext} from 'react-native-audio-api';

/** The decoded audio around the two ends of the cut, `reach` frames to either side. */
async function decodeEnds(rig, {url, rate, startSec, lengthSec, reach}) {
  const file = rig.engine === 'phone' ? url : await (await fetch(url)).arrayBuffer();
  const buffer = await new OfflineAudioContext(2, 128, rate).decodeAudioData(file);
  const around = (samples, sec) => {
    const frame = Math.round(sec * rate);
    return Array.from(samples.subarray(frame - reach, frame + reach));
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

export function decodeEach(rig, files) {
  return Promise.all(files.map(file => decodeEnds(rig, file)));
}
