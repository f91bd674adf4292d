import fs from 'node:fs';
import {dirname} from 'node:path';

const RETRY_MS = 200;

/** The lock is a link to its holder's process id: one step both takes it and names the holder. */
function tryLock(path: string): boolean {
  try {
    fs.symlinkSync(String(process.pid), path);
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') {
      throw error;
    }
    return false;
  }
}

function isAbandoned(path: string): boolean {
  try {
    process.kill(Number(fs.readlinkSync(path)), 0);
    return false;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}

/** Runs `work` in one process at a time, blocking until its turn comes. */
export function withLock(path: string, work: () => void): void {
  fs.mkdirSync(dirname(path), {recursive: true});
  while (!tryLock(path)) {
    if (isAbandoned(path)) {
      fs.rmSync(path, {force: true});
    }
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, RETRY_MS);
  }
  try {
    work();
  } finally {
    fs.rmSync(path, {force: true});
  }
}
