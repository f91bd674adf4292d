import * as v from 'valibot';
import {type Key, MODES} from '../theory/scales';
import {dateTimeSchema, idSchema, numberBetween, pitchClassSchema, wholeNumber} from './fields';
import {MAX_SONG_MS} from './songLimits';

export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export const CONFIDENT = 0.5;
const TEMPO_BPM = {min: 40, max: 240};

const optionalText = v.optional(v.string());

export const songSchema = v.object({
  id: idSchema,
  source: v.picklist(['loop', 'library']),
  title: v.string(),
  artist: optionalText,
  durationMs: wholeNumber(0, MAX_SONG_MS),
  libraryRef: optionalText,
  fileName: optionalText,
  fileSize: v.optional(wholeNumber(0, Number.MAX_SAFE_INTEGER)),
  /** A loop's band, without its bass. */
  assetPath: optionalText,
  bassStemPath: optionalText,
  style: optionalText,
  difficulty: v.optional(v.picklist(DIFFICULTIES)),
  availability: v.picklist(['available', 'unavailable', 'unplayable']),
  analysisState: v.picklist(['pending', 'running', 'done', 'failed']),
  detectedKeyRoot: v.optional(pitchClassSchema),
  detectedMode: v.optional(v.picklist(MODES)),
  keyConfidence: v.optional(numberBetween(0, 1)),
  bpm: v.optional(numberBetween(TEMPO_BPM.min, TEMPO_BPM.max)),
  /** The user's ÷2 and ×2, kept apart from what was detected. */
  tempoFactor: v.picklist([0.25, 0.5, 1, 2, 4]),
  /** The answer to the Analysis sheet; absent until it has been given. */
  keepScale: v.optional(v.boolean()),
  lastPosMs: wholeNumber(0, MAX_SONG_MS),
  addedAt: dateTimeSchema,
});

export type Song = v.InferOutput<typeof songSchema>;

export const UNPLAYED_SONG = {
  availability: 'available',
  analysisState: 'pending',
  tempoFactor: 1,
  lastPosMs: 0,
} satisfies Partial<Song>;

export function tempoOf(song: Song): number | null {
  return song.bpm === undefined ? null : song.bpm * song.tempoFactor;
}

export function isUsableTempo(bpm: number): boolean {
  return bpm >= TEMPO_BPM.min && bpm <= TEMPO_BPM.max;
}

export function canScaleTempo(song: Song, factor: 0.5 | 2): boolean {
  return isUsableTempo((tempoOf(song) ?? 0) * factor);
}

/** Null when the key is unknown or uncertain. */
export function keyOf({detectedKeyRoot, detectedMode, keyConfidence = 0}: Song): Key | null {
  return detectedKeyRoot === undefined || !detectedMode || keyConfidence < CONFIDENT
    ? null
    : {keyRoot: detectedKeyRoot, mode: detectedMode};
}
