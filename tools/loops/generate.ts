import {statSync} from 'node:fs';
import {LOOPS} from '../../loops/catalogue';
import {type Loop, PAD_SEC} from '../../loops/loop';
import {arrange} from './arrange';
import {writeCharts} from './chart';
import {added, padded} from './cycle';
import {loudness, writeMp3} from './ffmpeg';
import {mix} from './mix';
import {scoreOf} from './score';
import {stemPath} from './stemPath';

const KBPS = {band: 128, bass: 64};

function generate(loop: Loop): string {
  const stems = mix(loop, arrange(loop, scoreOf(loop.slug)));
  let bytes = 0;
  for (const stem of ['band', 'bass'] as const) {
    writeMp3(stemPath(loop, stem), padded(stems[stem], PAD_SEC), KBPS[stem]);
    bytes += statSync(stemPath(loop, stem)).size;
  }
  return `${loudness(added(stems.band, stems.bass))} LUFS, ${Math.round(bytes / 1000)} kB`;
}

const asked = process.argv.slice(2);
for (const slug of asked.length > 0 ? asked : LOOPS.map(loop => loop.slug)) {
  try {
    const loop = LOOPS.find(listed => listed.slug === slug);
    if (!loop) {
      throw new Error('There is no such loop in loops/catalogue.ts.');
    }
    console.log(`${slug}: ${generate(loop)}`);
  } catch (error) {
    console.error(`${slug}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
if (!process.exitCode) {
  writeCharts();
}
