import type {Slices} from './slices';

export interface Samples {
  sampleRate: number;
  channels: Float32Array[];
}

/** What a few probes tell about a song, so that the rest reads only what is worth reading. */
export interface Survey extends Samples {
  /** For each channel, 1 or -1: the sign with which it adds to the others without cancelling. */
  signs: number[];
  blockFrames: number;
  /** The first frame of each block that has sound, in order. */
  sounding: number[];
  /** Nothing but short clicks, if anything. They could fall between samples that are skipped. */
  sparse: boolean;
}

const MAX_BLOCKS = 300;
const MIN_BLOCK_SEC = 0.5;
const PROBES = 48;
const BLOCKS_PER_SLICE = 16;
const SILENT = 1e-10;
// A block 30 dB under the loud ones is a gap or the end of a fade.
const QUIET_SHARE = 0.001;
// Wide stereo correlates around zero. Only a channel that is plainly inverted is turned over.
const INVERTED = -0.5;

/** Probes each block: its energy, and how each channel agrees with the first of its pair. */
export function* surveyOf({sampleRate, channels}: Samples): Slices<Survey> {
  const frames = channels[0].length;
  const blocks = Math.max(1, Math.min(MAX_BLOCKS, Math.floor(frames / sampleRate / MIN_BLOCK_SEC)));
  const blockFrames = Math.floor(frames / blocks);
  // Uneven steps, so that the probes cannot fall in time with a note or a beat.
  const offsets = Array.from({length: PROBES}, (_, n) =>
    Math.floor(((n * n * 0.618034) % 1) * blockFrames),
  );
  const cross = channels.map(() => 0);
  const power = channels.map(() => 0);
  const levels: number[] = [];
  let sparse = true;
  for (let block = 0; block < blocks; block++) {
    let energy = 0;
    channels.forEach((samples, channel) => {
      const partner = channels[channel & ~1];
      let heard = 0;
      for (const offset of offsets) {
        const sample = samples[block * blockFrames + offset];
        const square = sample * sample;
        if (square > SILENT && square < Infinity) {
          heard++;
          energy += square;
          power[channel] += square;
          cross[channel] += sample * partner[block * blockFrames + offset] || 0;
        }
      }
      sparse &&= heard < PROBES / 2;
    });
    levels.push(energy);
    if (block % BLOCKS_PER_SLICE === 0) {
      yield block / blocks;
    }
  }
  const sorted = levels.filter(level => level > 0).sort((a, b) => b - a);
  // If no probe met a sound, any block may hold a click.
  const floor = QUIET_SHARE * (sorted[Math.floor(sorted.length / 20)] ?? 0);
  return {
    sampleRate,
    channels,
    signs: cross.map((sum, n) => (sum < INVERTED * Math.sqrt(power[n] * power[n & ~1]) ? -1 : 1)),
    blockFrames,
    sounding: levels.flatMap((level, block) => (level >= floor ? [block * blockFrames] : [])),
    sparse,
  };
}

/** The first frames of at most `most` excerpts, spread evenly over the sounding part of a song. */
export function excerptStarts(survey: Survey, excerptFrames: number, most: number): number[] {
  const {sounding, blockFrames} = survey;
  const latest = Math.max(0, survey.channels[0].length - excerptFrames);
  const total = sounding.length * blockFrames;
  const count = Math.min(most, Math.ceil(total / excerptFrames));
  const slack = total - count * excerptFrames;
  // Spare time goes round and between the excerpts; if there is too little, they overlap.
  const gap = slack >= 0 ? slack / count : slack / Math.max(1, count - 1);
  return Array.from({length: count}, (_, n) => {
    const at = Math.floor(Math.max(0, gap / 2) + n * (excerptFrames + gap));
    return Math.min(latest, sounding[Math.floor(at / blockFrames)] + (at % blockFrames));
  });
}
