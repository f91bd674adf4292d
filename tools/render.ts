// Plays a job through the app's player and effects on the phone's engine. See docs/player.md.
import {writeFileSync} from 'node:fs';
import {dirname, resolve} from 'node:path';
import {SAMPLE_RATE} from './engine/rig';
import {floatWav} from './render/floatWav';
import {readJob} from './render/job';
import {renderJob} from './render/renderJob';

async function main(args: string[]): Promise<void> {
  if (args.length !== 2) {
    throw new Error('Usage: npm run -s render -- job.json out.wav');
  }
  // npm runs a script in the project's folder, and says where it was called from.
  const here = process.env.INIT_CWD ?? process.cwd();
  const [jobPath, outPath] = args.map(arg => resolve(here, arg));
  const output = await renderJob(readJob(jobPath), [here, dirname(jobPath)]);
  writeFileSync(outPath, floatWav(output, SAMPLE_RATE));
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
