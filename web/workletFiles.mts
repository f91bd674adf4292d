import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {transformSync} from 'esbuild';

interface WorkletFile {
  type: string;
  read(): string | Uint8Array;
}

/** What audio/player/stretcher.web.ts loads from beside the page. A worklet is no part of a bundle. */
export function workletFiles(root: string): Record<string, WorkletFile> {
  const read = (name: string): Buffer => readFileSync(join(root, 'stretcher/browser', name));
  return {
    'stretcher/stretcher.wasm': {type: 'application/wasm', read: () => read('stretcher.wasm')},
    'stretcher/worklet.js': {
      type: 'text/javascript',
      read: () => transformSync(read('worklet.ts'), {loader: 'ts', target: 'es2020'}).code,
    },
  };
}
