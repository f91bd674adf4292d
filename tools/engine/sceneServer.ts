import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {createServer, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {join} from 'node:path';
import {buffer} from 'node:stream/consumers';
import {INSTALLED_LIBRARY} from './paths';

const STRETCHER = join(
  INSTALLED_LIBRARY,
  'lib/module/web-core/custom/wasm-audio-bufffer-source-node-stretcher/signalsmithStretch/SignalsmithStretch.mjs',
);

/** What the loopback server answers with, by URL path. A POST adds to it. */
export const served = new Map<string, () => string | Uint8Array>([
  ['/', () => '<!doctype html><title>Scene</title>'],
  ['/react-native-audio-api/signalsmithStretch.mjs', () => readFileSync(STRETCHER)],
]);

export async function startSceneServer(): Promise<{server: Server; origin: string}> {
  const server = createServer(async (request, response) => {
    const path = request.url ?? '/';
    if (request.method === 'POST') {
      const body = await buffer(request);
      served.set(path, () => body);
      response.end();
      return;
    }
    const read = served.get(path);
    response.writeHead(
      read ? 200 : 404,
      path.endsWith('.mjs') ? {'content-type': 'text/javascript'} : {},
    );
    response.end(read?.());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {server, origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`};
}
