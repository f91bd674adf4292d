import {openPhoneRig} from './phone';
import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {extname, resolve} from 'node:path';
import {pathToFileURL} from 'node:url';
import {playInChromium} from './chromium';
import type {Engine} from './rig';
import {type Played, runScene} from './runScene';
import {served} from './sceneServer';

export {closeChromium} from './chromium';

async function playOnPhone(
  sceneFile: string,
  name: string,
  args: unknown,
  seconds: number,
): Promise<Played> {
  const rig = await openPhoneRig();
  try {
    return await runScene(rig, require(sceneFile), name, args, seconds);
  } finally {
    await rig.close();
  }
}

/**
 * Plays `async (rig, args) => json`, exported as `name` from a file that imports no Node module,
 * and resolves to its result and `seconds` of audio. After Chromium, call `closeChromium`.
 */
export function playScene<Result = unknown>(
  engine: Engine,
  sceneFile: string,
  name: string,
  args: unknown,
  seconds: number,
): Promise<Played<Result>> {
  const play = engine === 'phone' ? playOnPhone : playInChromium;
  return play(resolve(sceneFile), name, args, seconds) as Promise<Played<Result>>;
}

/** A URL from which a scene on `engine` can decode the file at `path`. */
export function fileUrl(engine: Engine, path: string): string {
  if (engine === 'phone') {
    return pathToFileURL(path).href;
  }
  const url = `/files/${randomUUID()}${extname(path)}`;
  served.set(url, () => readFileSync(path));
  return url;
}
