import * as v from 'valibot';
import {abLoopSchema} from './abLoop';
import {effectSlotSchema} from './effectSlot';
import {dateTimeSchema, noRepeats} from './fields';
import {FORMAT_VERSION, migrated, versionSchema} from './migration';
import {playlistSchema} from './playlist';
import {SETTINGS} from './saved';
import {songSchema} from './song';

export const MAX_BACKUP_MB = 10;

// A reference means nothing on another phone, and is never to be opened from a file's say-so.
const backedUpSongSchema = v.omit(songSchema, [
  'availability',
  'libraryRef',
  'assetPath',
  'bassStemPath',
]);

const backupSchema = v.object({
  version: v.literal(FORMAT_VERSION),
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
    ...SETTINGS,
    effects: v.pipe(
      v.array(effectSlotSchema),
      noRepeats('effect', slot => slot.kind),
    ),
    abLoops: v.pipe(
      v.array(abLoopSchema),
      noRepeats('song', loop => loop.songId),
    ),
  }),
});

export type Backup = v.InferOutput<typeof backupSchema>;

const anyVersionSchema = v.looseObject({version: versionSchema, settings: v.looseObject({})});

function upToDate(json: unknown): unknown {
  if (!v.is(anyVersionSchema, json)) {
    return json;
  }
  const {songs, playlists, ...settings} = migrated(
    {...json.settings, songs: json.songs, playlists: json.playlists},
    json.version,
  );
  return {...json, version: FORMAT_VERSION, songs, playlists, settings};
}

/** Throws an error that names the cause. `loopIds` are songs that every install has. */
export function parseBackup(text: string, loopIds: readonly string[]): Backup {
  let json: unknown;
  try {
    // trim() also drops a byte-order mark.
    json = JSON.parse(text.trim());
  } catch (error) {
    throw new Error(`It is not valid JSON in UTF-8: ${(error as Error).message}`);
  }
  if (v.is(v.object({version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION))}), json)) {
    throw new Error(
      `It was made by a newer version of the app (format ${json.version}). Update the app to restore it.`,
    );
  }
  const {success, output, issues} = v.safeParse(backupSchema, upToDate(json), {abortEarly: true});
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
