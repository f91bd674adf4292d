import {WaveFile} from 'wavefile';

/** A WAV file of 32-bit floats, one array for each channel. */
export function floatWav(channels: Float32Array[], sampleRate: number): Uint8Array {
  const wav = new WaveFile();
  wav.fromScratch(channels.length, sampleRate, '32f', channels);
  return wav.toBuffer();
}
