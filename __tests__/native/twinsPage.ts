import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, before} from 'node:test';
import {launchChromium} from '../../tools/setup/chromium';
import {ROOT, scratchFolder} from './project';

/** Serves an empty page with the named browser adapters as globals. Returns what opens it. */
export function twinsPage(twins: string[]) {
  const root = join(scratchFolder(), 'page');
  let server, browser;

  before(async () => {
    const {build, preview} = await import('vite');
    mkdirSync(root);
    writeFileSync(join(root, 'index.html'), '<script type="module" src="./main.js"></script>');
    writeFileSync(
      join(root, 'main.js'),
      twins.map(name => `import {${name}} from 'device/${name}.web.ts';`).join('') +
        `Object.assign(window, {${twins}});`,
    );
    const config = {root, logLevel: 'error', resolve: {alias: {device: join(ROOT, 'device')}}};
    await build(config);
    server = await preview({...config, preview: {host: '127.0.0.1', port: 0}});
    browser = await launchChromium();
  });

  after(() => Promise.all([browser?.close(), server?.close()]));

  return async () => {
    const page = await browser.newPage();
    await page.goto(server.resolvedUrls.local[0]);
    return page;
  };
}

/** Runs `call` in the page, answers the file chooser that it opens, and gives its result. */
export async function choosing(page, call: string, answer) {
  const chooser = page.waitForEvent('filechooser');
  // A round trip, so that the chooser is intercepted before it opens.
  await page.title();
  const picked = page.evaluate(call);
  await answer(await chooser);
  return picked;
}
