import * as v from 'valibot';
import type {ABLoop} from './abLoop';
import type {EffectSlot} from './effectSlot';
import {idSchema} from './fields';
import {pedalMappingsSchema} from './pedalMapping';
import {playbackSchema} from './playback';
import type {Playlist} from './playlist';
import {preferencesSchema} from './preferences';
import {queueSchema} from './queue';
import {scaleSelectionSchema} from './scaleSelection';
import type {Song} from './song';

/** Stored, and in backups. */
export const SETTINGS = {
  scale: scaleSelectionSchema,
  playback: playbackSchema,
  preferences: preferencesSchema,
  pedalMappings: pedalMappingsSchema,
};

/** Stored for the next launch, and meaningless on another phone. */
export const LAUNCH_RECORDS = {
  lastSongId: v.nullable(idSchema),
  queue: v.nullable(queueSchema),
  cloudCopyQueued: v.boolean(),
  looseRefs: v.array(v.string()),
};

type Outputs<Schemas extends v.ObjectEntries> = {
  [Name in keyof Schemas]: v.InferOutput<Schemas[Name]>;
};

export type Settings = Outputs<typeof SETTINGS>;

/** All that outlives a launch. */
export interface Saved extends Settings, Outputs<typeof LAUNCH_RECORDS> {
  /** By id. Every song that a playlist or a range names is here. */
  songs: Record<string, Song>;
  /** All 16, in the order of their slots. */
  playlists: Playlist[];
  effects: EffectSlot[];
  /** By song id. */
  abLoops: Record<string, ABLoop>;
}

/** Some of `Saved`, as it is read from storage or a backup. */
export type SomeSaved = Partial<
  Omit<Saved, 'songs' | 'abLoops'> & {songs: Song[]; abLoops: ABLoop[]}
>;
