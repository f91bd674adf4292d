// Installs the npm packages when they are missing or out of date. Plain JavaScript, because it runs
// before anything is installed. It prints to stderr only: some commands' stdout is their result.
import {spawnSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';

const STAMP = 'node_modules/.installed-from';

function fingerprint() {
  const {dependencies, devDependencies} = JSON.parse(readFileSync('package.json', 'utf8'));
  const hash = createHash('sha256').update(JSON.stringify([dependencies, devDependencies]));
  for (const patch of readdirSync('patches')) {
    hash.update(readFileSync(`patches/${patch}`));
  }
  return hash.digest('hex');
}

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== fingerprint()) {
  // `npm pack` leaves the lock file out.
  const verb = existsSync('package-lock.json') ? 'ci' : 'install';
  console.error(`Installing packages (npm ${verb})`);
  const {status} = spawnSync(`npm ${verb} --include=dev --no-audit --no-fund --loglevel=error`, {
    shell: true,
    stdio: ['ignore', 2, 2],
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
  writeFileSync(STAMP, fingerprint());
}
