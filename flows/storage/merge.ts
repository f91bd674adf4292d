import type {Fields} from '../../records/migrationStep';
import type {PedalMapping} from '../../records/pedalMapping';
import type {Saved, SomeSaved} from '../../records/saved';
import {laidOver, unknownSong, withLocalIds} from './assemble';

function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** The older value, but for each field in which the newer has moved on from `initial`. */
function merged<Value>(initial: Value, older: Value, newer: Value): Value {
  if (isFields(initial) && isFields(older) && isFields(newer)) {
    const names = Object.keys({...older, ...newer});
    return Object.fromEntries(
      names.map(name => [name, merged(initial[name], older[name], newer[name])]),
    ) as Value;
  }
  return JSON.stringify(newer) === JSON.stringify(initial) ? older : newer;
}

function mergedPedals(...lists: PedalMapping[][]): PedalMapping[] {
  const [initial, older, newer] = lists.map(list =>
    Object.fromEntries(list.map(({keyCode, action}) => [keyCode, action])),
  );
  return Object.entries(merged(initial, older, newer))
    .filter(([, action]) => action !== undefined)
    .map(([keyCode, action]) => ({action, keyCode}));
}

/** Joins records that could not be read at the time to what the user has made of `initial` since. */
export function withOlder(now: Saved, records: SomeSaved, initial: Saved): Saved {
  const older = laidOver(initial, withLocalIds(records, now.songs));
  const twice = Object.keys(older.songs).filter(id => now.songs[id]);
  const songs = {...Object.fromEntries(twice.map(id => [id, unknownSong(id)])), ...initial.songs};
  return {
    ...merged({...initial, songs}, older, now),
    // It goes with the song that is loaded.
    queue: now.queue,
    playlists: now.playlists.map((playlist, i) => ({
      ...merged(initial.playlists[i], older.playlists[i], playlist),
      songIds: [...new Set([...older.playlists[i].songIds, ...playlist.songIds])],
    })),
    effects: now.effects.map((slot, i) => merged(initial.effects[i], older.effects[i], slot)),
    pedalMappings: mergedPedals(initial.pedalMappings, older.pedalMappings, now.pedalMappings),
  };
}
