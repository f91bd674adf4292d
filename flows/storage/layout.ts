import * as v from 'valibot';
import {abLoopSchema} from '../../records/abLoop';
import {effectSlotSchema} from '../../records/effectSlot';
import {FORMAT_VERSION, migrated, versionSchema} from '../../records/migration';
import type {Fields} from '../../records/migrationStep';
import {playlistSchema} from '../../records/playlist';
import {LAUNCH_RECORDS, type Saved, SETTINGS, type SomeSaved} from '../../records/saved';
import {songSchema} from '../../records/song';

/** By key. An empty text is a record that has been removed. */
export type Texts = Record<string, string>;

/** A key for each song, playlist and effect, so that a write is small and one bad record costs no other. */
const FOLDERS = new Map([
  ['song', 'songs'],
  ['playlist', 'playlists'],
  ['effect', 'effects'],
]);

/** Followed by the time and the key that the record had. */
export const SET_ASIDE = 'set-aside/';

const envelopeSchema = v.object({version: versionSchema, value: v.unknown()});

const someSavedSchema = v.partial(
  v.strictObject({
    ...SETTINGS,
    ...LAUNCH_RECORDS,
    songs: v.array(songSchema),
    playlists: v.array(playlistSchema),
    effects: v.array(effectSlotSchema),
    abLoops: v.array(abLoopSchema),
  }),
);

export function textOf(value: unknown): string {
  return JSON.stringify({version: FORMAT_VERSION, value});
}

function recordsOf(saved: Saved, name: keyof Saved): Map<string, unknown> {
  switch (name) {
    case 'songs':
      return new Map(Object.values(saved.songs).map(song => [`song/${song.id}`, song]));
    case 'playlists':
      return new Map(saved.playlists.map(playlist => [`playlist/${playlist.slot}`, playlist]));
    case 'effects':
      return new Map(saved.effects.map(slot => [`effect/${slot.kind}`, slot]));
    default:
      return new Map([[name, saved[name]]]);
  }
}

/** Values are immutable, so identity shows what has changed. */
export function changedNames(before: Saved, after: Saved): (keyof Saved)[] {
  return (Object.keys(after) as (keyof Saved)[]).filter(name => before[name] !== after[name]);
}

/** What to write to get from `before` to `after`, and also each record whose key is in `stale`. */
export function textsBetween(before: Saved, after: Saved, stale: readonly string[]): Texts {
  const texts: Texts = {};
  const names =
    stale.length > 0 ? (Object.keys(after) as (keyof Saved)[]) : changedNames(before, after);
  const rewritten = new Set(stale);
  for (const name of names) {
    const [was, now] = [recordsOf(before, name), recordsOf(after, name)];
    for (const key of new Set([...now.keys(), ...was.keys()])) {
      if (was.get(key) !== now.get(key) || rewritten.has(key)) {
        texts[key] = now.has(key) ? textOf(now.get(key)) : '';
      }
    }
  }
  return texts;
}

export interface Unchecked {
  version: number;
  /** The record under its name in `Saved`, in a list if it is one of many. */
  fields: Fields;
}

/** Throws if `text` is not a record of a version that this app knows. */
export function unwrap(key: string, text: string): Unchecked {
  const {version, value} = v.parse(envelopeSchema, JSON.parse(text));
  const list = FOLDERS.get(key.split('/')[0]);
  const whole = key === 'abLoops' ? Object.values(v.parse(v.looseObject({}), value)) : value;
  return {version, fields: list ? {[list]: [value]} : {[key]: whole}};
}

/** Throws if the record is not valid. `settings` are the others that were saved at its version. */
export function check({version, fields}: Unchecked, settings: Fields): SomeSaved {
  const [name] = Object.keys(fields);
  // Unlike a backup, storage lacks `lastSongId` only if there was no last song.
  const records = migrated({lastSongId: null, ...settings, ...fields}, version);
  return v.parse(someSavedSchema, {[name]: records[name]});
}
