import {
  type AudioBuffer,
  type AudioContext,
  decodeAudioData,
  getAudioDuration,
} from 'react-native-audio-api';
import {MAX_SONG_MS} from '../../records/songLimits';
import type {Measured, Refusal, Samples, Track} from '../contract';
import {joinStems, playableInStereo} from './channels';

/** A decoded track. Nothing writes to its buffer, which sources and `samples` share. */
export interface Song {
  /** With a stem: band left and right, then bass left and right. */
  buffer: AudioBuffer;
  hasStem: boolean;
  repeats: boolean;
  /** The part of the buffer that is the song. */
  span: Span;
  samples: Samples;
}

/** Frames of a song's buffer. */
export interface Span {
  start: number;
  end: number;
}

export type Decoded = {ok: true; song: Song; durationMs: number} | Refusal;

const UNDECODABLE: Refusal = {ok: false, reason: 'undecodable'};
/** Encoders pad a file, which must not put a song of exactly the limit over it. */
const PADDING_MS = 100;

function checkLength(seconds: number): Measured {
  return seconds * 1000 > MAX_SONG_MS + PADDING_MS
    ? {ok: false, reason: 'tooLong'}
    : {ok: true, durationMs: Math.min(MAX_SONG_MS, Math.round(seconds * 1000))};
}

/** The length that the file states, or 0. A good file may state none, so decoding has the last word. */
function probe(url: string): Promise<Measured> {
  return getAudioDuration(url).then(checkLength, () => checkLength(0));
}

function songOf(buffer: AudioBuffer, {bassUrl, cut}: Track): Song {
  const {sampleRate} = buffer;
  const start = cut ? Math.round(cut.startSec * sampleRate) : 0;
  const end = cut ? start + Math.round(cut.lengthSec * sampleRate) : buffer.length;
  const channels = Array.from({length: buffer.numberOfChannels}, (_, n) =>
    buffer.getChannelData(n).subarray(start, end),
  );
  return {
    buffer,
    hasStem: bassUrl !== undefined,
    repeats: cut !== undefined,
    span: {start, end},
    samples: {sampleRate, channels},
  };
}

export async function decodeSong(context: AudioContext, track: Track): Promise<Decoded> {
  const stated = await probe(track.url);
  if (!stated.ok) {
    return stated;
  }
  const urls = track.bassUrl === undefined ? [track.url] : [track.url, track.bassUrl];
  const stems = await Promise.all(urls.map(url => decodeAudioData(url, context.sampleRate))).catch(
    () => null,
  );
  if (!stems) {
    return UNDECODABLE;
  }
  const buffer = stems.length > 1 ? joinStems(context, stems) : playableInStereo(context, stems[0]);
  const song = songOf(buffer, track);
  const {start, end} = song.span;
  if (end <= start || end > song.buffer.length) {
    return UNDECODABLE;
  }
  const real = checkLength((end - start) / context.sampleRate);
  return real.ok ? {...real, song} : real;
}

export async function measureFile(context: AudioContext, url: string): Promise<Measured> {
  const stated = await probe(url);
  if (!stated.ok || stated.durationMs > 0) {
    return stated;
  }
  const decoded = await decodeSong(context, {url});
  return decoded.ok ? {ok: true, durationMs: decoded.durationMs} : decoded;
}
