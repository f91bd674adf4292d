// Plays the test music through a stretcher, ours or Rubber Band, and measures what comes out.
import {fileUrl} from '../../../tools/engine/scene';
import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {WaveFile} from 'wavefile';
import type {Engine} from '../../../tools/engine/rig';
import {ensureInstalled} from '../../../tools/setup/programs';
import {pace, playDeck, writeWav} from '../player/playDeck';
import type {Setting} from '../player/tuning';
import {SAMPLE_RATE} from '../support/signals';
import * as measure from './measures';
import {chords, detached, groove, type Music, synthesise} from './music';

export interface SongFile {
  path: string;
  seconds: number;
}

/** Resolves to the left channel. */
export type Stretch = (song: SongFile, setting: Setting) => Promise<Float32Array>;

export const songFile = (channels: Float32Array[]): SongFile => ({
  path: writeWav(channels),
  seconds: channels[0].length / SAMPLE_RATE,
});

export const ours =
  (engine: Engine): Stretch =>
  async ({path, seconds}, [speedPct, semitones]) => {
    const {left} = await playDeck(engine, [
      ['load', {url: fileUrl(engine, path)}],
      pace(speedPct, semitones),
      ['play'],
      (100 * seconds) / speedPct,
    ]);
    return left;
  };

/** The command line for Rubber Band's best engine, R3. */
export function rubberBandCommand(path: string, [speedPct, semitones]: Setting) {
  const program = ensureInstalled('rubberband-cli', 'rubberband');
  const settings = ['-T', String(speedPct / 100), '-p', String(semitones)];
  return [program, '-q', '--fine', ...settings, path, `${path}.r3.wav`];
}

export const rubberBand: Stretch = async ({path}, setting) => {
  const [program, ...args] = rubberBandCommand(path, setting);
  execFileSync(program, args, {stdio: 'ignore'});
  const wav = new WaveFile(readFileSync(args[args.length - 1]));
  return (wav.getSamples(false, Float32Array) as unknown as Float32Array[])[0];
};

/** One seed's music, written to files once, and the measures of a stretcher on it. */
export function openLab(seed: number) {
  const [held, band, line] = [chords(seed), groove(seed), detached(seed)];
  const files = new Map<Music, SongFile>();
  const play = (stretch: Stretch, music: Music, setting: Setting) => {
    files.set(music, files.get(music) ?? songFile(synthesise(music)));
    return stretch(files.get(music)!, setting);
  };

  async function warbleDb(stretch: Stretch, setting: Setting) {
    const out = await play(stretch, held, setting);
    return measure.warbleDb(held.groups, out, setting[0] / 100, setting[1]);
  }

  async function score(stretch: Stretch, setting: Setting) {
    const [rate, semitones] = [setting[0] / 100, setting[1]];
    const out = await play(stretch, band, setting);
    return {
      ...measure.drums(band.hits, out, synthesise(band, rate, semitones)[0], rate),
      warbleDb: await warbleDb(stretch, setting),
      bassCents: measure.bassCents(band.bass, out, rate, semitones),
      bassSmearDb: measure.bassSmearDb(line.notes, await play(stretch, line, setting), rate),
    };
  }

  return {warbleDb, score};
}

export type Score = Awaited<ReturnType<ReturnType<typeof openLab>['score']>>;

/** The most that each figure may be. Punch may be that far off either way. */
export function limitsFor([, semitones]: Setting, rubberBandWarbleDb: number): Score {
  return {
    delayMs: 1,
    timingMs: 3,
    preEchoDb: -35,
    // A higher pitch loses the top of the drums' noise.
    punchDb: semitones > 0 ? 2 : 1,
    warbleDb: rubberBandWarbleDb - 3,
    bassCents: 5,
    bassSmearDb: -23,
  };
}

/** A figure as it is held against its limit. */
export const sizeOf = (score: Score, name: keyof Score) =>
  name === 'punchDb' || name === 'delayMs' ? Math.abs(score[name]) : score[name];
