import '../engine/phoneLibrary';
import {statSync} from 'node:fs';
import {pathToFileURL} from 'node:url';
import {AudioContext} from 'react-native-audio-api';
import type {Track} from '../../audio/contract';
import {decodeSong, type DecodedSong} from '../../audio/player/song';
import type {Loop} from '../../loops/loop';
import {MAX_SONG_MINUTES} from '../../records/songLimits';
import {SAMPLE_RATE} from '../engine/rig';
import {trackOf} from '../loops/stemPath';

async function decode(track: Track, sampleRate: number): Promise<DecodedSong> {
  const context = new AudioContext({sampleRate});
  const decoded = await decodeSong(context, track).finally(() => context.close());
  if (!decoded.ok) {
    throw new Error(
      decoded.reason === 'tooLong'
        ? `It is longer than the limit of ${MAX_SONG_MINUTES} minutes.`
        : 'It is not WAV, AIFF, FLAC or MP3 audio, which is what this build decodes.',
    );
  }
  return decoded.song;
}

/** Decodes as the app does, on the phone's engine. */
export async function decodeFile(path: string): Promise<DecodedSong> {
  if (!statSync(path, {throwIfNoEntry: false})?.isFile()) {
    throw new Error('There is no such file.');
  }
  return decode({url: pathToFileURL(path).href}, SAMPLE_RATE);
}

export function decodeLoop(loop: Loop, sampleRate = SAMPLE_RATE): Promise<DecodedSong> {
  return decode(trackOf(loop), sampleRate);
}
