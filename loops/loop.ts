export const BEATS_PER_BAR = 4;

export interface Loop {
  /** A fixed UUID, so that a backup works on another phone. */
  id: string;
  /** The audio is `<slug>-band.mp3` and `<slug>-bass.mp3` in loops/audio. */
  slug: string;
  title: string;
  style: string;
  difficulty: 'easy' | 'medium' | 'hard';
  keyRoot: number;
  mode: 'major' | 'minor';
  bpm: number;
  bars: number;
}

/**
 * Each file holds this much of the loop's ending before it and of its beginning after it. MP3
 * decoders differ in their lead-in, and with this any offset still cuts a seamless loop.
 */
export const PAD_SEC = 0.25;

export function cutOf(loop: Loop): {startSec: number; lengthSec: number} {
  return {startSec: PAD_SEC, lengthSec: (loop.bars * BEATS_PER_BAR * 60) / loop.bpm};
}

export function stemFile(loop: Loop, stem: 'band' | 'bass'): string {
  return `${loop.slug}-${stem}.mp3`;
}
