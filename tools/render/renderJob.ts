import {openPhoneRig} from '../engine/phone';
import {existsSync} from 'node:fs';
import {resolve} from 'node:path';
import {pathToFileURL} from 'node:url';
import type {Track} from '../../audio/contract';
import {createDeck} from '../../audio/createDeck';
import {lookAheadSec} from '../../audio/effects/limiter';
import {LOOPS} from '../../loops/catalogue';
import type {Beats} from '../../records/beats';
import {MAX_SONG_MINUTES} from '../../records/songLimits';
import {SAMPLE_RATE, type Stereo} from '../engine/rig';
import {trackOf} from '../loops/stemPath';
import type {Job} from './job';

function findSong(song: string, folders: string[]): {track: Track; bpm: number | null} {
  const loop = LOOPS.find(each => each.id === song);
  if (loop) {
    return {track: trackOf(loop), bpm: loop.bpm};
  }
  const path = folders.map(folder => resolve(folder, song)).find(existsSync);
  if (!path) {
    throw new Error(`"${song}" is neither a loop's id nor a file in ${folders[0]}.`);
  }
  return {track: {url: pathToFileURL(path).href}, bpm: null};
}

function meanBpm(beats: Beats): number {
  return (60_000 * (beats.length - 1)) / (beats[beats.length - 1] - beats[0]);
}

/** Plays `job` through the app's deck. A relative song path is looked for in each of `folders`. */
export async function renderJob(job: Job, folders: string[]): Promise<Stereo> {
  const {track, bpm} = findSong(job.song, folders);
  const rig = await openPhoneRig();
  try {
    const deck = createDeck(rig.context, rig.agenda, {onEnded: () => {}});
    const loaded = await deck.load(track);
    if (!loaded.ok) {
      const cause =
        loaded.reason === 'tooLong'
          ? `it is longer than the limit of ${MAX_SONG_MINUTES} minutes`
          : 'it is not WAV, AIFF, FLAC or MP3 audio, which is what this build decodes';
      throw new Error(`"${job.song}" cannot be played: ${cause}.`);
    }
    const {aMs, bMs, enabled} = job.abLoop;
    const range = enabled && bMs !== undefined ? {aMs, bMs} : null;
    if (Math.max(job.startMs, range?.aMs ?? 0) > loaded.durationMs) {
      throw new Error(`startMs and aMs must lie within the song's ${loaded.durationMs} ms.`);
    }
    deck.setPlayback(job.playback);
    const {beatsMs} = job;
    const known = beatsMs ? meanBpm(beatsMs) : bpm;
    deck.setTempo(job.bpm === undefined ? known : job.bpm, beatsMs);
    deck.setEffects(job.effects);
    deck.setRange(range);
    deck.seek(job.startMs);
    deck.play();
    // The limiter's look-ahead is cut off, so that a render with effects lines up with one without.
    const lateSec = job.effects.some(slot => slot.enabled) ? lookAheadSec(SAMPLE_RATE) : 0;
    await rig.advance(lateSec + job.seconds);
    const [left, right] = rig.output();
    const [start, frames] = [lateSec, job.seconds].map(sec => Math.round(sec * SAMPLE_RATE));
    return [left.subarray(start, start + frames), right.subarray(start, start + frames)];
  } finally {
    await rig.close();
  }
}
