// Runs every check, or those named: npm test -- unit browser
import {spawnSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {join} from 'node:path';

function nodeTests(folder: string, flags = '--test-reporter=spec'): string {
  const files = readdirSync(folder, {recursive: true, encoding: 'utf8'})
    .filter(file => file.endsWith('.test.ts'))
    .map(file => join(folder, file));
  return `node --expose-gc --import tsx --test ${flags} ${files.join(' ')}`;
}

const BUILD = 'vite build --config web/vite.config.mts --logLevel error';
// For tests that play in real time.
const ALONE = '--test-concurrency=1';

const CHECKS: Record<string, string> = {
  lint: 'npm run -s lint',
  types: 'tsc',
  unit: 'jest',
  native: nodeTests('__tests__/native'),
  audio: nodeTests('__tests__/audio'),
  browser: `${BUILD} && ${nodeTests('__tests__/browser', `${ALONE} --test-reporter=spec`)}`,
  acceptance: `${BUILD} && ${nodeTests('__tests__/acceptance', `${ALONE} --test-reporter=./tools/tally.mjs`)}`,
};

const asked = process.argv.slice(2);
const unknown = asked.find(name => !(name in CHECKS));
if (unknown) {
  console.error(`There is no check "${unknown}". Choose from: ${Object.keys(CHECKS).join(', ')}.`);
  process.exit(2);
}

const failed = (asked.length ? asked : Object.keys(CHECKS)).filter(name => {
  console.log(`\n== ${name}`);
  return spawnSync(CHECKS[name], {shell: true, stdio: 'inherit'}).status !== 0;
});
if (failed.length > 0) {
  console.error(`\nFailed: ${failed.join(', ')}`);
  process.exit(1);
}
