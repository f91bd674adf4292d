import {spawnSync} from 'node:child_process';
import {ensureInstalled} from '../setup/programs';
import {type Cycle, padded, powerDb, SAMPLE_RATE, samplesIn, samplesOf} from './cycle';

const RAW = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '2'];
/** Filters start this far before the loop, so that they end it in the state they began it in. */
const SETTLE_SEC = 2;
const MP3_LEAD_IN_FRAMES = 1105;
/** What a phone's speaker can play: above 300 Hz, at 24 dB an octave. */
export const SPEAKER = 'highpass=f=300:w=0.541,highpass=f=300:w=1.307';

export function runFfmpeg(args: string[], samples?: Float32Array): {stdout: Buffer; log: string} {
  const {status, stdout, stderr} = spawnSync(
    ensureInstalled('ffmpeg', 'ffmpeg'),
    ['-hide_banner', '-nostats', '-y', ...(samples ? [...RAW, '-i', '-'] : []), ...args],
    {input: samples, maxBuffer: Infinity},
  );
  if (status !== 0) {
    throw new Error(`ffmpeg failed: ${stderr}`);
  }
  return {stdout, log: String(stderr)};
}

export function filtered(cycle: Cycle, ...filters: string[]): Cycle {
  const {stdout} = runFfmpeg(['-af', filters.join(), ...RAW, '-'], padded(cycle, SETTLE_SEC));
  return samplesOf(stdout).subarray(samplesIn(SETTLE_SEC), samplesIn(SETTLE_SEC) + cycle.length);
}

/** Integrated loudness by EBU R 128, in LUFS. */
export function loudness(cycle: Cycle): number {
  const {log} = runFfmpeg(['-af', 'ebur128=framelog=verbose', '-f', 'null', '-'], cycle);
  return Number(log.match(/Integrated loudness:\s+I:\s+(\S+)/)?.[1]);
}

export function speakerDb(cycle: Cycle): number {
  return powerDb(filtered(cycle, SPEAKER));
}

/**
 * Some decoders skip the lead-in that a Xing header declares, and others play it and the header
 * too. With no header all play the same lead-in, which stands in for the first samples.
 */
export function writeMp3(path: string, samples: Float32Array, kbps: number): void {
  const bare = ['-bitexact', '-id3v2_version', '0', '-write_xing', '0'];
  runFfmpeg(
    ['-c:a', 'libmp3lame', '-b:a', `${kbps}k`, '-compression_level', '2', ...bare, path],
    samples.subarray(2 * MP3_LEAD_IN_FRAMES),
  );
}

export function readMp3(path: string): Float32Array {
  return samplesOf(runFfmpeg(['-i', path, ...RAW, '-']).stdout);
}
