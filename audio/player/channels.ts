import type {AudioBuffer, AudioContext} from 'react-native-audio-api';

/** One buffer, because two stretched sources would drift apart. */
export function joinStems(context: AudioContext, stems: AudioBuffer[]): AudioBuffer {
  const frames = Math.min(...stems.map(stem => stem.length));
  const joined = context.createBuffer(4, frames, context.sampleRate);
  stems
    .flatMap(stem => [0, Math.min(1, stem.numberOfChannels - 1)].map(n => stem.getChannelData(n)))
    .forEach((samples, n) => joined.getChannelData(n).set(samples.subarray(0, frames)));
  return joined;
}

const [LEFT, RIGHT, MIDDLE, SUBWOOFER] = [[0], [1], [0, 1], []];
/** The sides on which each channel after the front pair is heard, by the number of channels. */
const SIDES: Record<number, number[][] | undefined> = {
  3: [MIDDLE],
  5: [MIDDLE, LEFT, RIGHT],
  7: [MIDDLE, SUBWOOFER, MIDDLE, LEFT, RIGHT],
  8: [MIDDLE, SUBWOOFER, LEFT, RIGHT, LEFT, RIGHT],
};

/** Web Audio mixes down quad and 5.1 by itself. Of other layouts it would play the front pair alone. */
export function playableInStereo(context: AudioContext, buffer: AudioBuffer): AudioBuffer {
  const {length, numberOfChannels} = buffer;
  const layout = SIDES[numberOfChannels];
  if (!layout || length === 0) {
    return buffer;
  }
  const stereo = context.createBuffer(2, length, context.sampleRate);
  const share = Math.SQRT1_2;
  for (const side of [0, 1]) {
    const sum = stereo.getChannelData(side);
    sum.set(buffer.getChannelData(side));
    layout.forEach((sides, n) => {
      if (sides.includes(side)) {
        const samples = buffer.getChannelData(n + 2);
        for (let i = 0; i < length; i++) {
          sum[i] += share * samples[i];
        }
      }
    });
  }
  return stereo;
}
