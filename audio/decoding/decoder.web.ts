// The browser's decoder. It decodes a whole file or nothing, so packets are counted first.
import {ALL_FORMATS, BlobSource, EncodedPacketSink, Input} from 'mediabunny';
import {AudioBuffer, decodeAudioData} from 'react-native-audio-api';
import {channelsOf, mixOf} from './channels';
import type {Decoder, Sound} from './decoderContract';
import {mendMp4} from './mendMp4.web';
import {mendWav} from './mendWav.web';
import {resample} from './resample.web';

/** 60 dB over full scale. Anything beyond it is damage, as NaN is. */
const MAX_SAMPLE = 1000;

interface Survey {
  seconds: number;
  /** Unknown for AAC at a low rate, which may decode to twice what it states. */
  fileRate?: number;
}

/** Null for a format that only the browser may know. */
async function survey(file: Blob, limitSec: number): Promise<Survey | null> {
  const input = new Input({formats: ALL_FORMATS, source: new BlobSource(file)});
  try {
    const track = await input.getPrimaryAudioTrack();
    const codec = await track?.getCodec();
    if (!track || !codec) {
      return null;
    }
    const last = await new EncodedPacketSink(track).getPacket(limitSec + 1, {metadataOnly: true});
    const rate = await track.getSampleRate();
    const seconds = last ? last.timestamp + last.duration - (await track.getFirstTimestamp()) : 0;
    return {seconds, fileRate: codec === 'aac' && rate <= 24_000 ? undefined : rate};
  } catch {
    return null;
  } finally {
    input.dispose();
  }
}

/** Whether Chromium's own conversion keeps 15 kHz within 0.2 dB, and distortion under -70 dB. */
function browserConvertsWell(fromRate: number, toRate: number): boolean {
  return fromRate >= 44_100 && fromRate <= (toRate >= 48_000 ? 96_000 : 48_000);
}

function zeroDamage(samples: Float32Array): void {
  for (let i = 0; i < samples.length; i++) {
    if (!(Math.abs(samples[i]) <= MAX_SAMPLE)) {
      samples[i] = 0;
    }
  }
}

function mixDown(buffer: AudioBuffer): AudioBuffer {
  const {length, sampleRate} = buffer;
  const stereo = new AudioBuffer({numberOfChannels: 2, length, sampleRate});
  mixOf(buffer.numberOfChannels).forEach((gains, side) => {
    const sum = stereo.getChannelData(side);
    gains.forEach((gain, n) => {
      const samples = buffer.getChannelData(n);
      for (let i = 0; gain > 0 && i < length; i++) {
        sum[i] += gain * samples[i];
      }
    });
  });
  return stereo;
}

async function convert(buffer: AudioBuffer, sampleRate: number): Promise<AudioBuffer> {
  const length = Math.round(buffer.duration * sampleRate);
  const converted = new AudioBuffer({
    numberOfChannels: buffer.numberOfChannels,
    length,
    sampleRate,
  });
  for (const [n, samples] of channelsOf(buffer).entries()) {
    await resample(samples, buffer.sampleRate, converted.getChannelData(n), sampleRate);
  }
  return converted;
}

async function decode(file: Blob, sampleRate: number, fileRate = sampleRate): Promise<Sound> {
  const rate = browserConvertsWell(fileRate, sampleRate) ? sampleRate : fileRate;
  const decoded = await decodeAudioData(await file.arrayBuffer(), rate);
  channelsOf(decoded).forEach(zeroDamage);
  const mixed = decoded.numberOfChannels > 2 ? mixDown(decoded) : decoded;
  const buffer = rate === sampleRate ? mixed : await convert(mixed, sampleRate);
  return {buffer, frames: buffer.length};
}

export const decoder: Decoder = {
  async open(url, sampleRate, limitSec) {
    const file = await (await fetch(url)).blob().then(mendWav).then(mendMp4);
    const found = await survey(file, limitSec);
    if (found?.seconds) {
      return {seconds: found.seconds, decode: () => decode(file, sampleRate, found.fileRate)};
    }
    const sound = await decode(file, sampleRate);
    return {seconds: sound.buffer.duration, decode: async () => sound};
  },

  // A page cannot free a buffer. Its collector knows the size, and does so soon.
  free: async () => {},
};
