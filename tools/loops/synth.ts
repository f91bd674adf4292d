import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {cutOf, type Loop} from '../../loops/loop';
import {ensureInstalled} from '../setup/programs';
import type {Part} from './arrange';
import {type Cycle, SAMPLE_RATE, samplesOf, wrapped} from './cycle';
import {midiFile} from './midi';
import {perform} from './perform';

/** Long enough for a crash cymbal and its reverb. */
const TAIL_SEC = 8;
/** The samples speak this late. Taking it off puts the seam under the first beat's attack. */
const LATENCY_SEC = 0.003;

const SETTINGS = [
  'synth.dynamic-sample-loading=1',
  'synth.chorus.active=0',
  'synth.reverb.room-size=0.45',
  'synth.reverb.damp=0.4',
  'synth.reverb.width=1',
  'synth.reverb.level=0.7',
];

/** Plays one part on FluidSynth. */
export function synthesize(loop: Loop, part: Part): Cycle {
  const fluidsynth = ensureInstalled('fluidsynth', 'fluidsynth');
  const soundfont = ensureInstalled('fluid-soundfont-gm', '/usr/share/sounds/sf2/FluidR3_GM.sf2');
  const {lengthSec} = cutOf(loop);
  const folder = mkdtempSync(join(tmpdir(), 'loop-'));
  const [midi, raw] = [join(folder, 'part.mid'), join(folder, 'part.raw')];
  try {
    writeFileSync(midi, midiFile(part, perform(loop, part), lengthSec + TAIL_SEC));
    execFileSync(fluidsynth, [
      ...`-niq -r ${SAMPLE_RATE} -T raw -O float -E little`.split(' '),
      ...SETTINGS.flatMap(setting => ['-o', setting]),
      ...['-F', raw, soundfont, midi],
    ]);
    return wrapped(samplesOf(readFileSync(raw)), lengthSec, LATENCY_SEC);
  } finally {
    rmSync(folder, {recursive: true});
  }
}
