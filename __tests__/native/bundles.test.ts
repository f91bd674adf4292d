import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {test} from 'node:test';
import {ensureInstalled} from '../../tools/setup/programs';
import {lackingOnHermes} from './hermesBuiltIns';
import {read, ROOT, runNode, scratchFolder} from './project';

const HERMES_MAGIC = 'c61fbc03c103191f';
const out = scratchFolder();
const shipped = new Set<string>();

function hermesc(...args: string[]) {
  const build = {darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe'}[process.platform];
  const program = join(
    ROOT,
    'node_modules/hermes-compiler/hermesc',
    build ?? 'linux64-bin/hermesc',
  );
  // The only Linux build is a static one for x86-64.
  if (!build && process.arch !== 'x64') {
    execFileSync(ensureInstalled('qemu-user', 'qemu-x86_64'), [program, ...args]);
  } else {
    execFileSync(program, args);
  }
}

for (const platform of ['android', 'ios']) {
  test(`the ${platform} release bundle`, async t => {
    const bundle = join(out, `${platform}.js`);
    runNode(
      'react-native/cli.js',
      ...`bundle --platform ${platform} --entry-file index.js --dev false --minify false`.split(
        ' ',
      ),
      ...['--max-workers', '2', '--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
    );
    const ours = JSON.parse(read(`${bundle}.map`))
      .sources.filter(path => /\.tsx?$/.test(path) && !path.includes('node_modules'))
      .map(path => resolve(ROOT, path));

    await t.test('compiles to Hermes bytecode', () => {
      hermesc('-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle);
      assert.equal(readFileSync(`${bundle}.hbc`).toString('hex', 0, 8), HERMES_MAGIC);
    });

    await t.test('holds the app, and no browser twin', () => {
      assert.ok(ours.includes(join(ROOT, 'App.tsx')));
      assert.deepEqual(
        ours.filter(path => /\.web\.tsx?$/.test(path)),
        [],
      );
    });
    ours.forEach(path => shipped.add(path));
  });
}

test('the code in those bundles uses no built-in that Hermes lacks', () => {
  assert.ok(shipped.size > 0);
  assert.deepEqual(lackingOnHermes([...shipped]), []);
});

test('the check for built-ins finds them, and leaves look-alikes alone', () => {
  const sample = join(out, 'sample.ts');
  writeFileSync(
    sample,
    `export const bad = [structuredClone(1), new TextDecoder(), [1].toSorted(), WebAssembly,
       globalThis.Worker, Buffer, document.title, new Intl.PluralRules()];
     export const good = (window: number[], _type: Worker) => [window.at(-1), setTimeout, Map];`,
  );
  assert.equal(
    lackingOnHermes([sample])
      .map(use => use.split(': ')[1])
      .join(' '),
    'structuredClone TextDecoder toSorted WebAssembly Worker Buffer document PluralRules',
  );
});
