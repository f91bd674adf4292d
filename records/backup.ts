import * as v from 'valibot';
import {abLoopSchema} from './abLoop';
import {effectSlotSchema} from './effectSlot';
import {dateTimeSchema, noRepeats} from './fields';
import {FORMAT_VERSION, migrated, versionSchema} from './migration';
import {playlistSchema} from './playlist';
import {SETTINGS} from './saved';
import {songSchema} from './song';

export const MAX_BACKUP_MB = 10;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1024 * 1024;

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

function upToDate(json: unknown, lastSongHere: string | null): unknown {
  if (!v.is(anyVersionSchema, json)) {
    return json;
  }
  const {songs, playlists, ...settings} = migrated(
    {...json.settings, songs: json.songs, playlists: json.playlists, lastSongHere},
    json.version,
  );
  return {...json, version: FORMAT_VERSION, songs, playlists, settings};
}

const NOT_A_BACKUP = 'It is not a backup made by this app.';

function jsonOf(text: string): unknown {
  // trim() also drops a byte-order mark.
  const trimmed = text.trim();
  try {
    return JSON.parse(trimmed);
  } catch {
    const beginsAsOne = /^{\s*"/.test(trimmed);
    throw new Error(
      trimmed === ''
        ? 'It is empty.'
        : beginsAsOne
          ? 'It has been cut short or damaged.'
          : NOT_A_BACKUP,
    );
  }
}

/** In place of the schema library's words, which quote whatever the file holds. */
function plainWords({input}: v.BaseIssue<unknown>): string {
  if (input === undefined) {
    return 'The value is missing';
  }
  return typeof input === 'number'
    ? `The value cannot be ${input}`
    : 'The value does not belong there';
}

/** Throws an error that names the cause. `loopIds` are songs that every install has. */
export function parseBackup(
  text: string,
  loopIds: readonly string[],
  lastSongHere: string | null = null,
): Backup {
  const json = jsonOf(text);
  if (!v.is(v.object({version: v.number()}), json)) {
    throw new Error(NOT_A_BACKUP);
  }
  if (json.version > FORMAT_VERSION) {
    throw new Error(
      `It was made by a newer version of the app (format ${json.version}). Update the app to restore it.`,
    );
  }
  const {success, output, issues} = v.safeParse(backupSchema, upToDate(json, lastSongHere), {
    abortEarly: true,
    message: plainWords,
  });
  if (!success) {
    throw new Error(`It is damaged at ${v.getDotPath(issues[0])}. ${issues[0].message}.`);
  }
  const known = new Set([...loopIds, ...output.songs.map(song => song.id)]);
  const uses = [
    ...output.playlists.map(({slot, songIds}) => ({user: `Playlist ${slot}`, songIds})),
    {user: 'An A–B range', songIds: output.settings.abLoops.map(loop => loop.songId)},
  ];
  for (const {user, songIds} of uses) {
    if (songIds.some(id => !known.has(id))) {
      throw new Error(`${user} names a song that the file does not list.`);
    }
  }
  return output;
}
