import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import type {Plugin} from 'vite';

/** Where audio/player/stretcher.web.ts looks for it, beside the page. */
const FILE_NAME = 'react-native-audio-api/signalsmithStretch.mjs';
const SOURCE =
  'react-native-audio-api/lib/module/web-core/custom/wasm-audio-bufffer-source-node-stretcher/signalsmithStretch/SignalsmithStretch.mjs';

/** Serves and emits the stretcher untouched: it builds its worklet from its own text. */
export function audioPlugin(): Plugin {
  const source = readFileSync(createRequire(import.meta.url).resolve(SOURCE), 'utf8').replace(
    /^\/\/# sourceMappingURL=.*$/m,
    '',
  );
  return {
    name: 'audio-stretcher',
    configureServer(server) {
      server.middlewares.use((request, response, next) => {
        if (request.url?.split('?')[0].endsWith(`/${FILE_NAME}`)) {
          response.setHeader('Content-Type', 'text/javascript');
          response.end(source);
        } else {
          next();
        }
      });
    },
    generateBundle() {
      this.emitFile({type: 'asset', fileName: FILE_NAME, source});
    },
  };
}
