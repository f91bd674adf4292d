import type {Plugin} from 'vite';
import {workletFiles} from './workletFiles.mts';

/** Serves and emits the stretcher's worklet. */
export function audioPlugin(root: string): Plugin {
  const files = workletFiles(root);
  return {
    name: 'audio-stretcher',
    configureServer(server) {
      for (const [name, {type, read}] of Object.entries(files)) {
        server.middlewares.use(`/${name}`, (_, response) => {
          response.setHeader('Content-Type', type);
          response.end(read());
        });
      }
    },
    generateBundle() {
      for (const [fileName, {read}] of Object.entries(files)) {
        this.emitFile({type: 'asset', fileName, source: read()});
      }
    },
  };
}
