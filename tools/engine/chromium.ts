import {randomUUID} from 'node:crypto';
import type {Server} from 'node:http';
import {join} from 'node:path';
import {build} from 'esbuild';
import type {Browser} from 'playwright-core';
import {launchChromium} from '../setup/chromium';
import {INSTALLED_LIBRARY} from './paths';
import type {Played} from './runScene';
import {served, startSceneServer} from './sceneServer';

let session: Promise<{browser: Browser; server: Server; origin: string}> | undefined;
const bundles = new Map<string, Promise<string>>();

async function bundle(sceneFile: string): Promise<string> {
  const {outputFiles} = await build({
    stdin: {
      contents: `import * as scenes from ${JSON.stringify(sceneFile)};
        import {playInPage} from './chromiumPage';
        globalThis.play = (...args) => playInPage(scenes, ...args);`,
      resolveDir: __dirname,
    },
    bundle: true,
    write: false,
    logLevel: 'error',
    resolveExtensions: ['.web.ts', '.web.tsx', '.web.js', '.ts', '.tsx', '.js', '.json'],
    alias: {
      'react-native-audio-api': join(INSTALLED_LIBRARY, 'lib/module/api.web.js'),
      'react-native': 'react-native-web',
    },
    loader: {'.png': 'empty'},
    define: {__DEV__: 'false', global: 'globalThis'},
  });
  return outputFiles[0].text;
}

function takeOutput(url: string): Pick<Played, 'left' | 'right'> {
  const samples = new Float32Array(new Uint8Array(served.get(url)?.() as Uint8Array).buffer);
  served.delete(url);
  return {
    left: samples.subarray(0, samples.length / 2),
    right: samples.subarray(samples.length / 2),
  };
}

export async function playInChromium(
  sceneFile: string,
  name: string,
  args: unknown,
  seconds: number,
): Promise<Played> {
  session ??= launchChromium().then(async browser => ({browser, ...(await startSceneServer())}));
  bundles.set(sceneFile, bundles.get(sceneFile) ?? bundle(sceneFile));
  const [{browser, origin}, script] = await Promise.all([session, bundles.get(sceneFile)]);
  const page = await browser.newPage();
  try {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    page.on('console', message => message.type() === 'log' && console.error(message.text()));
    await page.goto(origin);
    await page.addScriptTag({content: script});
    const outputUrl = `/output/${randomUUID()}`;
    const result = await page.evaluate(
      call => (globalThis as unknown as {play(...all: unknown[]): unknown}).play(...call),
      [name, args, seconds, outputUrl],
    );
    if (errors.length > 0) {
      throw errors[0];
    }
    return {...takeOutput(outputUrl), result};
  } finally {
    await page.close();
  }
}

/** Lets the process end. The next scene starts a new browser. */
export async function closeChromium(): Promise<void> {
  const closing = session;
  session = undefined;
  if (closing) {
    const {browser, server} = await closing;
    await browser.close();
    server.close();
  }
}
