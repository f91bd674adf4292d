import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import {workletFiles} from '../../web/workletFiles.mts';
import {ROOT} from './paths';

/** What the loopback server answers with, by URL path. A POST adds to it. */
export const served = new Map<string, () => string | Uint8Array>([
  ['/', () => '<!doctype html><title>Scene</title>'],
  ...Object.entries(workletFiles(ROOT)).map(([name, {read}]) => [`/${name}`, read] as const),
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
      path.endsWith('.js') ? {'content-type': 'text/javascript'} : {},
    );
    response.end(read?.());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {server, origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`};
}
