import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {INSTALLED_LIBRARY, ROOT} from '../engine/paths';

export const STRETCHER = join(ROOT, 'stretcher');
export const WASM = join(STRETCHER, 'browser/stretcher.wasm');
/** Where `<audioapi/…>` is found. */
export const LIBRARY_INCLUDE = join(INSTALLED_LIBRARY, 'common/cpp');
export const PFFFT = join(LIBRARY_INCLUDE, 'audioapi/libs/pffft/pffft.c');

const PHONE_ONLY = ['phone.cpp', 'SharedMixer.h'];

/** A number that changes with any file that the WebAssembly is built from. */
export function sourcesHash(): number {
  const files = readdirSync(STRETCHER, {recursive: true, encoding: 'utf8'})
    .filter(name => /\.(h|cpp)$/.test(name) && !PHONE_ONLY.includes(name))
    .sort()
    .map(name => join(STRETCHER, name));
  const hash = createHash('sha256');
  [...files, PFFFT].forEach(file => hash.update(readFileSync(file, 'utf8').replace(/\r/g, '')));
  return hash.digest().readInt32LE();
}
