import {fileUrl, playScene} from '../../../tools/engine/scene';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Engine} from '../../../tools/engine/rig';
import {floatWav} from '../../../tools/render/floatWav';
import {SAMPLE_RATE} from '../support/signals';
import type {Log, Step} from './deck.scenes';

export const folder = mkdtempSync(join(tmpdir(), 'player-'));
process.on('exit', () => rmSync(folder, {recursive: true}));
let fileCount = 0;

export function writeFile(name: string, content: Uint8Array | string) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

export const writeWav = (channels: Float32Array[], sampleRate = SAMPLE_RATE) =>
  writeFile(`${fileCount++}.wav`, floatWav(channels, sampleRate));

export const wavUrl = (engine: Engine, ...channels: Float32Array[]) =>
  fileUrl(engine, writeWav(channels));

export const load = (engine: Engine, ...channels: Float32Array[]): Step => [
  'load',
  {url: wavUrl(engine, ...channels)},
];

export const pace = (speedPct: number, pitchSemitones = 0, bassMuted = false): Step => [
  'setPlayback',
  {speedPct, pitchSemitones, bassMuted},
];

/** Plays `steps` on a deck, for as long as they take. */
export function playDeck(engine: Engine, steps: Step[]) {
  const seconds = steps.reduce<number>(
    (sum, step) => sum + (typeof step === 'number' ? step : 0),
    0,
  );
  return playScene<Log>(engine, join(__dirname, 'deck.scenes.ts'), 'playSteps', steps, seconds);
}
