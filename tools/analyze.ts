// Prints each file's key and tempo as a line of JSON. See docs/analysis.md.
import {resolve} from 'node:path';
import {analyse} from '../analysis/analyse';
import {decodeFile} from './analyze/decode';
import {finish} from './analyze/finish';

async function answerFor(file: string): Promise<object> {
  try {
    // npm runs a script in the project's folder, and says where it was called from.
    const song = await decodeFile(resolve(process.env.INIT_CWD ?? '', file));
    const {key, bpm} = finish(analyse(song.samples));
    const {keyRoot = null, mode = null, confidence = null} = key ?? {};
    return {file, keyRoot, mode, confidence, bpm};
  } catch (error) {
    process.exitCode = 1;
    return {file, error: (error as Error).message};
  }
}

async function main(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error('Usage: npm run -s analyze -- FILE...');
    process.exitCode = 2;
  }
  for (const file of files) {
    console.log(JSON.stringify(await answerFor(file)));
  }
}

void main(process.argv.slice(2));
