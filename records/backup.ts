import * as v from 'valibot';
import {abLoopSchema} from './abLoop';
import {effectSlotSchema} from './effectSlot';
import {dateTimeSchema, noRepeats} from './fields';
import {pedalMappingsSchema} from './pedalMapping';
import {playbackSchema} from './playback';
import {playlistSchema} from './playlist';
import {preferencesSchema} from './preferences';
import {scaleSelectionSchema} from './scaleSelection';
import {isUsableTempo, songSchema} from './song';

export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MB = 10;

// A reference means nothing on another phone, and is never to be opened from a file's say-so.
const backedUpSongSchema = v.pipe(
  v.omit(songSchema, ['availability', 'libraryRef', 'assetPath', 'bassStemPath']),
  v.check(
    ({bpm, tempoFactor}) => bpm === undefined || isUsableTempo(bpm * tempoFactor),
    'The corrected tempo is out of range',
  ),
);

const backupSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: dateTimeSchema,
  playlists: v.pipe(
    v.array(playlistSchema),
    noRepeats('slot', playlist => playlist.slot),
  ),
  songs: v.pipe(
    v.array(backedUpSongSchema),
    noRepeats('song', song => song.id),
  ),
  settings: v.object({
    scale: scaleSelectionSchema,
    playback: playbackSchema,
    preferences: preferencesSchema,
    effects: v.pipe(
      v.array(effectSlotSchema),
      noRepeats('effect', slot => slot.kind),
    ),
    pedalMappings: pedalMappingsSchema,
    abLoops: v.pipe(
      v.array(abLoopSchema),
      noRepeats('song', loop => loop.songId),
    ),
  }),
});

export type Backup = v.InferOutput<typeof backupSchema>;

/** Throws an error that names the cause. `loopIds` are songs that every install has. */
export function parseBackup(text: string, loopIds: readonly string[]): Backup {
  let json: unknown;
  try {
    // trim() also drops a byte-order mark.
    json = JSON.parse(text.trim());
  } catch (error) {
    throw new Error(`It is not valid JSON in UTF-8: ${(error as Error).message}`);
  }
  if (v.is(v.object({version: v.pipe(v.number(), v.gtValue(BACKUP_VERSION))}), json)) {
    throw new Error(
      `It was made by a newer version of the app (format ${json.version}). Update the app to restore it.`,
    );
  }
  const {success, output, issues} = v.safeParse(backupSchema, json, {abortEarly: true});
  if (!success) {
    throw new Error(`${v.getDotPath(issues[0]) ?? 'It is not a backup'}: ${issues[0].message}`);
  }
  const known = new Set([...loopIds, ...output.songs.map(song => song.id)]);
  const uses = [
    ...output.playlists.map(({slot, songIds}) => ({user: `Playlist ${slot}`, songIds})),
    {user: 'An A–B range', songIds: output.settings.abLoops.map(loop => loop.songId)},
  ];
  for (const {user, songIds} of uses) {
    const unknown = songIds.find(id => !known.has(id));
    if (unknown) {
      throw new Error(`${user} names an unknown song, ${unknown}`);
    }
  }
  return output;
}
