import {AudioBuffer} from 'react-native-audio-api';
import type {Sound} from './decoderContract';

export function channelsOf(buffer: AudioBuffer): Float32Array[] {
  return Array.from({length: buffer.numberOfChannels}, (_, n) => buffer.getChannelData(n));
}

/** One buffer, so that band and bass are stretched around the same attacks. */
export function joinStems(stems: Sound[]): Sound {
  const frames = Math.min(...stems.map(stem => stem.frames));
  const {sampleRate} = stems[0].buffer;
  const joined = new AudioBuffer({numberOfChannels: 4, length: frames, sampleRate});
  stems
    .flatMap(({buffer}) => [0, buffer.numberOfChannels - 1].map(n => buffer.getChannelData(n)))
    .forEach((samples, n) => joined.getChannelData(n).set(samples.subarray(0, frames)));
  return {buffer: joined, frames};
}

/** Where each channel is heard: on the left, on the right, on both sides, or a subwoofer's nowhere. */
const LAYOUTS: Record<number, string | undefined> = {
  3: 'LRB',
  4: 'LRLR',
  5: 'LRBLR',
  6: 'LRB-LR',
  7: 'LRB-BLR',
  8: 'LRB-LRLR',
};

/**
 * For each channel that is played, the gain of each of a file's channels. Quad and 5.1 are as
 * Web Audio mixes them, and of an unknown layout the front pair is played.
 */
export function mixOf(channelCount: number): number[][] {
  const places = [...(LAYOUTS[channelCount] ?? 'LR')].slice(0, channelCount);
  const [front, other] = channelCount === 4 ? [0.5, 0.5] : [1, Math.SQRT1_2];
  return places
    .slice(0, 2)
    .map(side =>
      places.map((place, n) => (place === side || place === 'B' ? (n < 2 ? front : other) : 0)),
    );
}
