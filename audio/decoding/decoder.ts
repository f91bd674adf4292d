// The phone's decoder: calls that the patches add to the audio library.
import {AudioBuffer, type AudioBufferOptions} from 'react-native-audio-api';
import {mixOf} from './channels';
import type {Decoder} from './decoderContract';
import {rateFilter} from './rateFilter';

/** The library's AudioBuffer wraps one of these, given in place of its options. */
type NativeBuffer = AudioBufferOptions;

interface NativeDecoder {
  measureFile(
    path: string,
    limitSec: number,
  ): Promise<{seconds: number; channels: number; sampleRate: number}>;
  decodeFile(
    path: string,
    sampleRate: number,
    maxFrames: number,
    mix: ArrayBufferLike[],
    kernels: ArrayBufferLike,
    taps: number,
  ): Promise<{buffer: NativeBuffer; frames: number} | null>;
  freeSamples(buffer: NativeBuffer, afterMs: number): Promise<void>;
}

/** Counting packets can miss a decoder's last few frames. */
const SPARE_SEC = 0.5;

let created: NativeDecoder | undefined;

function native(): NativeDecoder {
  created ??= (globalThis as unknown as {createAudioDecoder(): NativeDecoder}).createAudioDecoder();
  return created;
}

export const decoder: Decoder = {
  async open(url, sampleRate, limitSec) {
    const path = decodeURIComponent(url.replace(/^file:\/\//, ''));
    const file = await native().measureFile(path, limitSec);
    return {
      seconds: file.seconds,
      async decode() {
        const maxFrames = Math.ceil((file.seconds + SPARE_SEC) * sampleRate);
        const mix = mixOf(file.channels).map(gains => Float32Array.from(gains).buffer);
        const {kernels, taps} = rateFilter(file.sampleRate, sampleRate);
        const sound = await native().decodeFile(
          path,
          sampleRate,
          maxFrames,
          mix,
          kernels.buffer,
          taps,
        );
        if (!sound) {
          throw new Error('The file holds no sound that can be decoded.');
        }
        return {buffer: new AudioBuffer(sound.buffer), frames: sound.frames};
      },
    };
  },

  free: (buffer, afterMs) =>
    native().freeSamples((buffer as unknown as {buffer: NativeBuffer}).buffer, afterMs),
};
