// Prints each file's key, tempo, tuning and beats as a line of JSON. See docs/analysis.md.
import {resolve} from 'node:path';
import {analyse} from '../analysis/analyse';
import {beatsOf} from '../analysis/beats';
import {rhythmOf} from '../analysis/rhythm';
import {decodeFile} from './analyze/decode';
import {finish} from './analyze/finish';

async function answerFor(file: string): Promise<object> {
  try {
    // npm runs a script in the project's folder, and says where it was called from.
    const song = await decodeFile(resolve(process.env.INIT_CWD ?? '', file));
    const {key, bpm, cents} = finish(analyse(song.samples));
    const beats = bpm === null ? null : finish(beatsOf(finish(rhythmOf(song.samples)), bpm));
    const {keyRoot = null, mode = null, confidence = null} = key ?? {};
    const beatsMs = beats?.map(ms => Number(ms.toFixed(1))) ?? null;
    return {file, keyRoot, mode, confidence, bpm, cents, beatsMs};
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
