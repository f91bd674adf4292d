import {join} from 'node:path';
import {type Loop, stemFile} from '../../loops/loop';

export const AUDIO_FOLDER = join(__dirname, '../../loops/audio');

export function stemPath(loop: Loop, stem: 'band' | 'bass'): string {
  return join(AUDIO_FOLDER, stemFile(loop, stem));
}
