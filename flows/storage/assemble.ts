import {withLoops} from '../../loops/songs';
import type {Saved, SomeSaved} from '../../records/saved';
import {type Song, UNPLAYED_SONG} from '../../records/song';
import {fileIdentity} from '../../records/songFile';

/** `base` with each record that `some` has in place of its own. */
export function laidOver(base: Saved, some: SomeSaved): Saved {
  const {songs = [], playlists = [], effects = [], abLoops = []} = some;
  return {
    ...base,
    ...some,
    songs: withLoops({...base.songs, ...Object.fromEntries(songs.map(song => [song.id, song]))}),
    playlists: base.playlists.map(own => playlists.find(({slot}) => slot === own.slot) ?? own),
    effects: base.effects.map(own => effects.find(({kind}) => kind === own.kind) ?? own),
    abLoops: {...base.abLoops, ...Object.fromEntries(abLoops.map(loop => [loop.songId, loop]))},
  };
}

/** A file that has also been imported `here` has an id of its own, which `some` takes. */
export function withLocalIds<Some extends SomeSaved>(some: Some, here: Saved['songs']): Some {
  const {songs = [], playlists = [], abLoops = []} = some;
  const listed = new Set(songs.map(song => song.id));
  const unclaimed = new Map(
    Object.values(here)
      .filter(song => !listed.has(song.id))
      .map(song => [fileIdentity(song), song.id]),
  );
  const localIds = new Map<string, string | undefined>();
  for (const song of songs.filter(({id}) => !here[id])) {
    localIds.set(song.id, unclaimed.get(fileIdentity(song)));
    unclaimed.delete(fileIdentity(song));
  }
  const localId = (id: string): string => localIds.get(id) ?? id;
  return {
    ...some,
    songs: songs.map(song => ({...song, id: localId(song.id)})),
    playlists: playlists.map(playlist => ({...playlist, songIds: playlist.songIds.map(localId)})),
    abLoops: abLoops.map(loop => ({...loop, songId: localId(loop.songId)})),
  };
}

/** Keeps the places and markers of a song whose own record cannot be read. */
export function unknownSong(id: string): Song {
  return {
    ...UNPLAYED_SONG,
    id,
    source: 'library',
    title: 'Unknown song',
    durationMs: 0,
    availability: 'unavailable',
    addedAt: new Date(0).toISOString(),
  };
}

export function withEverySong(saved: Saved): Saved {
  const named = [...saved.playlists.flatMap(list => list.songIds), ...Object.keys(saved.abLoops)];
  const unknown = named.filter(id => !saved.songs[id]).map(id => [id, unknownSong(id)]);
  return unknown.length > 0
    ? {...saved, songs: {...saved.songs, ...Object.fromEntries(unknown)}}
    : saved;
}
