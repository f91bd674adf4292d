import {execFileSync} from 'node:child_process';
import {join} from 'node:path';
import {ensureInstalled} from '../../../tools/setup/programs';
import {folder} from './playDeck';

/** Runs ffmpeg with `args`, and returns the path of the file `name` that it wrote. */
export function encode(name: string, ...args: string[]) {
  const path = join(folder, name);
  execFileSync(ensureInstalled('ffmpeg', 'ffmpeg'), ['-v', 'error', '-y', ...args, path]);
  return path;
}
