// Runs every check, or the checks, test files and folders named: npm test -- lint __tests__/unit/flows
import {spawnSync} from 'node:child_process';
import {existsSync, readdirSync} from 'node:fs';
import {join, relative, sep} from 'node:path';

const BUILD = 'vite build --config web/vite.config.mts --logLevel error';
// For tests that play in real time.
const ALONE = '--test-concurrency=1';
const SPEC = '--test-reporter=spec';

const nodeTests = (files: string, flags: string): string =>
  `node --expose-gc --import tsx --test ${flags} ${files}`;

const CHECKS: Record<string, string> = {lint: 'npm run -s lint', types: 'tsc'};

/** How to run test files, by their folder in __tests__. */
const SUITES: Record<string, (files: string) => string> = {
  unit: files => `jest --runTestsByPath ${files}`,
  native: files => nodeTests(files, SPEC),
  audio: files => nodeTests(files, SPEC),
  browser: files => `${BUILD} && ${nodeTests(files, `${ALONE} ${SPEC}`)}`,
  acceptance: files =>
    `${BUILD} && ${nodeTests(files, `${ALONE} --test-reporter=./tools/tally.mjs`)}`,
};

const NAMES = [...Object.keys(CHECKS), ...Object.keys(SUITES)];
const TEST_FILES = readdirSync('__tests__', {recursive: true, encoding: 'utf8'})
  .filter(file => /\.test\.tsx?$/.test(file))
  .map(file => join('__tests__', file))
  .sort();

function filesIn(place: string): string[] {
  const path = relative('.', place in SUITES ? join('__tests__', place) : place);
  return TEST_FILES.filter(file => file === path || file.startsWith(path + sep));
}

const asked = process.argv.length > 2 ? process.argv.slice(2) : NAMES;
const unknown = asked.find(name => !(name in CHECKS) && filesIn(name).length === 0);
if (unknown) {
  console.error(
    existsSync(unknown)
      ? `"${unknown}" holds no tests.`
      : `"${unknown}" is not a test file or folder, nor one of: ${NAMES.join(', ')}.`,
  );
  process.exit(2);
}

function commandFor(name: string): string | undefined {
  if (name in CHECKS) {
    return asked.includes(name) ? CHECKS[name] : undefined;
  }
  const files = filesIn(name).filter(file => asked.some(place => filesIn(place).includes(file)));
  return files.length > 0 ? SUITES[name](files.join(' ')) : undefined;
}

const failed = NAMES.filter(name => {
  const command = commandFor(name);
  if (!command) {
    return false;
  }
  console.log(`\n== ${name}`);
  return spawnSync(command, {shell: true, stdio: 'inherit'}).status !== 0;
});
if (failed.length > 0) {
  console.error(`\nFailed: ${failed.join(', ')}`);
  process.exit(1);
}
