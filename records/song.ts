import * as v from 'valibot';
import {type Key, MODES} from '../theory/scales';
import {dateTimeSchema, idSchema, numberBetween, pitchClassSchema, wholeNumber} from './fields';
import {DEFAULT_PLAYBACK, playbackSchema} from './playback';
import {MAX_SONG_MS} from './songLimits';

export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export const CONFIDENT = 0.5;
const TEMPO_BPM = {min: 40, max: 240};

/** Further than this from A440, a song is heard as out of tune with the bass. */
const IN_TUNE_CENTS = 10;

const optionalText = v.optional(v.string());
const keySchema = v.object({keyRoot: pitchClassSchema, mode: v.picklist(MODES)});
const bpmSchema = numberBetween(TEMPO_BPM.min, TEMPO_BPM.max);
const centsSchema = numberBetween(-50, 50);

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
  bpm: v.optional(bpmSchema),
  /** Likeliest first. An analysed song that lacks them gets them, and its tuning, at its next load. */
  keyGuesses: v.optional(v.array(keySchema)),
  bpmGuesses: v.optional(v.array(bpmSchema)),
  /** How far the recording is above A440. */
  detectedCents: v.optional(centsSchema),
  /** The user's corrections, which stand in for what was detected. */
  correctedKey: v.optional(keySchema),
  correctedBpm: v.optional(bpmSchema),
  /** The answer to the Analysis sheet; absent until it has been given. */
  keepScale: v.optional(v.boolean()),
  /** The key that was kept or chosen for it on screen, in place of its own. */
  scaleKey: v.optional(keySchema),
  speedPct: v.optional(playbackSchema.entries.speedPct, DEFAULT_PLAYBACK.speedPct),
  pitchSemitones: v.optional(
    playbackSchema.entries.pitchSemitones,
    DEFAULT_PLAYBACK.pitchSemitones,
  ),
  /** Added to the pitch while "Tune to A440" is on. */
  tuneCents: v.optional(centsSchema),
  lastPosMs: wholeNumber(0, MAX_SONG_MS),
  addedAt: dateTimeSchema,
});

export type Song = v.InferOutput<typeof songSchema>;

export const UNPLAYED_SONG = {
  availability: 'available',
  analysisState: 'pending',
  speedPct: DEFAULT_PLAYBACK.speedPct,
  pitchSemitones: DEFAULT_PLAYBACK.pitchSemitones,
  lastPosMs: 0,
} satisfies Partial<Song>;

/** Forgets all that analysis found, and nothing that the user chose. */
export const UNANALYSED = {
  analysisState: 'pending',
  detectedKeyRoot: undefined,
  detectedMode: undefined,
  keyConfidence: undefined,
  bpm: undefined,
  keyGuesses: undefined,
  bpmGuesses: undefined,
  detectedCents: undefined,
} satisfies Partial<Song>;

export function tempoOf(song: Song): number | null {
  return song.correctedBpm ?? song.bpm ?? null;
}

export function isUsableTempo(bpm: number): boolean {
  return bpm >= TEMPO_BPM.min && bpm <= TEMPO_BPM.max;
}

/** How far the song is above A440, if that is worth mending or has been mended. */
export function centsOutOfTune({detectedCents = 0, tuneCents}: Song): number | null {
  if (tuneCents !== undefined) {
    return -tuneCents;
  }
  return Math.abs(detectedCents) > IN_TUNE_CENTS ? detectedCents : null;
}

/** Null when the key is unknown or uncertain. */
export function detectedKeyOf({
  detectedKeyRoot,
  detectedMode,
  keyConfidence = 0,
}: Song): Key | null {
  return detectedKeyRoot === undefined || !detectedMode || keyConfidence < CONFIDENT
    ? null
    : {keyRoot: detectedKeyRoot, mode: detectedMode};
}

export function keyOf(song: Song): Key | null {
  return song.correctedKey ?? detectedKeyOf(song);
}

/** The key that the song puts on screen when it loads; null leaves the scale alone. */
export function scaleKeyOf(song: Song): Key | null {
  return song.scaleKey ?? (song.keepScale ? null : keyOf(song));
}

export function isSameKey(a: Key | null, b: Key | null): boolean {
  return a?.keyRoot === b?.keyRoot && a?.mode === b?.mode;
}
