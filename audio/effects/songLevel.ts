import {toDb} from './curves';

const WINDOWS = 160;
/** Holds a crest of the bass. */
const WINDOW_FRAMES = 1024;
/** Prime, so that it falls in step with no note. */
const STRIDE = 13;
/** The peaks of a song at about −14 LUFS. */
const TYPICAL_DB = -8;
/** Near-silence is not chased. */
const LOWEST_DB = -24;

/**
 * How far a song's peaks are above a typical song's, from a few of its samples, with loud passages
 * counting most. Channels go left, right, left, right, and those of one side are heard together.
 */
export function songLevelDb(channels: readonly Float32Array[]): number {
  const frames = channels[0]?.length ?? 0;
  const sides = [0, 1].map(side => channels.filter((_, n) => n % 2 === side));
  let [power, weighted] = [0, 0];
  for (let window = 0; window < WINDOWS; window++) {
    const start = Math.floor((window * frames) / WINDOWS);
    const end = Math.min(frames, start + WINDOW_FRAMES);
    let peak = 0;
    for (const parts of sides) {
      for (let i = start; i < end; i += STRIDE) {
        let sample = 0;
        for (let part = 0; part < parts.length; part++) {
          sample += parts[part][i];
        }
        peak = sample * sample > peak ? sample * sample : peak;
      }
    }
    power += peak;
    weighted += peak * peak;
  }
  const levelDb = toDb(Math.sqrt(weighted / power)) - TYPICAL_DB;
  return Number.isFinite(levelDb) ? Math.max(LOWEST_DB, levelDb) : 0;
}
