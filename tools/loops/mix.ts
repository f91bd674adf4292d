import type {Loop} from '../../loops/loop';
import type {Arrangement, Part} from './arrange';
import {added, amplified, type Cycle, powerDb} from './cycle';
import {filtered, loudness, speakerDb} from './ffmpeg';
import {synthesize} from './synth';

export type Stems = Record<'band' | 'bass', Cycle>;

const BAND_LUFS = -19;
const BASS_LUFS = -20;
/** The two add up to -1.4 dB, which leaves room for the MP3 coder's overshoot. */
const BAND_CEILING = 0.52;
const BASS_CEILING = 0.33;
/** The share of the bass's power that is to lie above 300 Hz. */
const BASS_SPEAKER_DB = -9;

function atLoudness(cycle: Cycle, lufs: number): Cycle {
  return amplified(cycle, lufs - loudness(cycle));
}

/** Limiting takes some loudness away, so a second round makes it up. */
function mastered(cycle: Cycle, lufs: number, ceiling: number): Cycle {
  const limiter = `alimiter=limit=${ceiling}:attack=3:release=60:level=false:latency=true`;
  const limit = (input: Cycle): Cycle => filtered(atLoudness(input, lufs), limiter);
  return limit(limit(cycle));
}

/** Parts are balanced by measured loudness, since the soundfont's instruments differ widely. */
function bandPart(loop: Loop, part: Part): Cycle {
  // The low end is left to the bass, and to whoever plays in its place.
  const lowCut = `highpass=f=${part.role === 'drums' ? 35 : 110}`;
  const sound = filtered(synthesize(loop, part), lowCut, 'volume=12dB');
  return atLoudness(sound, BAND_LUFS + part.level);
}

/** An overdriven amp adds overtones, and a shelf lifts them until a small speaker has enough. */
function bassAmp(dry: Cycle): Cycle {
  let sound = filtered(
    atLoudness(dry, -11),
    'pan=stereo|c0=0.5*c0+0.5*c1|c1=0.5*c0+0.5*c1',
    'asoftclip=type=tanh',
    'highpass=f=28',
    'lowpass=f=5000',
  );
  for (let round = 0; round < 3; round++) {
    const lackDb = BASS_SPEAKER_DB - (speakerDb(sound) - powerDb(sound));
    sound = filtered(sound, `highshelf=f=300:g=${Math.max(0, lackDb).toFixed(1)}:t=s:w=1`);
  }
  return sound;
}

export function mix(loop: Loop, {drums, band, bass}: Arrangement): Stems {
  const backing = [drums, ...band].map(part => bandPart(loop, part)).reduce(added);
  return {
    band: mastered(backing, BAND_LUFS, BAND_CEILING),
    bass: mastered(bassAmp(synthesize(loop, bass)), BASS_LUFS, BASS_CEILING),
  };
}
