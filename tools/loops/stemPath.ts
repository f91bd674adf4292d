import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import type {Track} from '../../audio/contract';
import {cutOf, type Loop, stemFile} from '../../loops/loop';

export const AUDIO_FOLDER = join(__dirname, '../../loops/audio');

export function stemPath(loop: Loop, stem: 'band' | 'bass'): string {
  return join(AUDIO_FOLDER, stemFile(loop, stem));
}

/** A loop as the deck loads it. */
export function trackOf(loop: Loop, urlOf = (path: string) => pathToFileURL(path).href): Track {
  const [url, bassUrl] = [urlOf(stemPath(loop, 'band')), urlOf(stemPath(loop, 'bass'))];
  return {url, bassUrl, cut: cutOf(loop)};
}
