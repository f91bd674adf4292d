import type {AudioBuffer, AudioContext} from 'react-native-audio-api';
import {MAX_SONG_MS} from '../../records/songLimits';
import type {Refusal, Samples, Track} from '../contract';
import {channelsOf, joinStems} from '../decoding/channels';
import {decoder} from '../decoding/decoder';
import type {Sound, SoundFile} from '../decoding/decoderContract';

/** A decoded track. Nothing writes to its buffer, which the stretcher and `samples` share. */
export interface DecodedSong {
  /** Mono or stereo. With a stem: band left and right, then bass left and right. */
  buffer: AudioBuffer;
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

export type Decoded = {ok: true; song: DecodedSong; durationMs: number} | Refusal;
/** A track whose length is known, and which takes no memory yet. */
export type Opened = {ok: true; durationMs: number; decode(): Promise<Decoded>} | Refusal;

const UNDECODABLE: Refusal = {ok: false, reason: 'undecodable'};
/** Encoders pad a file, which must not put a song of exactly the limit over it. */
const LIMIT_SEC = MAX_SONG_MS / 1000 + 0.5;

const msOf = (seconds: number): number => Math.min(MAX_SONG_MS, Math.round(seconds * 1000));

async function songOf({buffer, frames}: Sound, {cut}: Track): Promise<Decoded> {
  const {sampleRate} = buffer;
  const start = cut ? Math.round(cut.startSec * sampleRate) : 0;
  const end = cut ? start + Math.round(cut.lengthSec * sampleRate) : frames;
  if (end <= start || end > frames) {
    await decoder.free(buffer, 0);
    return UNDECODABLE;
  }
  const song = {
    buffer,
    repeats: cut !== undefined,
    span: {start, end},
    samples: {sampleRate, channels: channelsOf(buffer).map(each => each.subarray(start, end))},
  };
  return {ok: true, song, durationMs: msOf((end - start) / sampleRate)};
}

async function decodeTogether(files: SoundFile[]): Promise<Sound> {
  const stems = await Promise.all(files.map(file => file.decode()));
  if (stems.length === 1) {
    return stems[0];
  }
  const joined = joinStems(stems);
  await Promise.all(stems.map(stem => decoder.free(stem.buffer, 0)));
  return joined;
}

export async function openSong({sampleRate}: AudioContext, track: Track): Promise<Opened> {
  const urls = track.bassUrl === undefined ? [track.url] : [track.url, track.bassUrl];
  const files = await Promise.all(urls.map(url => decoder.open(url, sampleRate, LIMIT_SEC))).catch(
    () => null,
  );
  if (!files?.every(file => file.seconds > 0)) {
    return UNDECODABLE;
  }
  const seconds = Math.max(...files.map(file => file.seconds));
  if (seconds > LIMIT_SEC) {
    return {ok: false, reason: 'tooLong'};
  }
  const decode = (): Promise<Decoded> =>
    decodeTogether(files).then(
      sound => songOf(sound, track),
      () => UNDECODABLE,
    );
  return {ok: true, durationMs: msOf(seconds), decode};
}

export async function decodeSong(context: AudioContext, track: Track): Promise<Decoded> {
  const opened = await openSong(context, track);
  return opened.ok ? opened.decode() : opened;
}

/** Gives the memory back without waiting for the garbage collector. */
export function freeSong(song: DecodedSong, afterMs = 0): Promise<void> {
  song.samples.isFreed = true;
  return decoder.free(song.buffer, afterMs);
}
