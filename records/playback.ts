import * as v from 'valibot';
import {wholeNumber} from './fields';

export const PITCH_SEMITONES = {min: -6, max: 6, step: 1} as const;
export const SPEED_PCT = {min: 50, max: 150, step: 5} as const;

export const playbackSchema = v.object({
  pitchSemitones: wholeNumber(PITCH_SEMITONES.min, PITCH_SEMITONES.max),
  speedPct: v.pipe(wholeNumber(SPEED_PCT.min, SPEED_PCT.max), v.multipleOf(SPEED_PCT.step)),
  bassMuted: v.boolean(),
});

export type PlaybackSettings = v.InferOutput<typeof playbackSchema>;

export const DEFAULT_PLAYBACK: PlaybackSettings = {
  pitchSemitones: 0,
  speedPct: 100,
  bassMuted: false,
};
