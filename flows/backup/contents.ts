import {withLoops} from '../../loops/songs';
import {type Backup, BACKUP_VERSION} from '../../records/backup';
import {DEFAULT_EFFECTS} from '../../records/effectSlot';
import {emptyPlaylist, SLOTS} from '../../records/playlist';
import {fileIdentity, type Song} from '../../records/song';
import type {State} from '../../slices/root';

export function backupOf(state: State): Backup {
  const {scale, playback, preferences, effects} = state;
  return {
    version: BACKUP_VERSION,
    createdAt: new Date().toISOString(),
    playlists: state.playlists,
    songs: Object.values(state.songs).map(song => ({
      ...song,
      availability: undefined,
      libraryRef: undefined,
      assetPath: undefined,
      bassStemPath: undefined,
    })),
    settings: {
      scale,
      playback,
      preferences,
      effects,
      pedalMappings: state.pedals.mappings,
      abLoops: Object.values(state.abLoops),
    },
  };
}

function merged(saved: Backup['songs'][number], local: Song | undefined): Song {
  const analysed = saved.analysisState === 'done' || local?.analysisState === 'done';
  return {
    availability: 'unavailable',
    ...local,
    ...saved,
    id: local?.id ?? saved.id,
    analysisState: analysed ? 'done' : 'pending',
  };
}

/** The slices that a restore replaces. Songs are merged: none that is here is lost. */
export function restoredSlices(state: State, backup: Backup): Partial<State> {
  const songs = {...state.songs};
  const byFile = new Map(Object.values(songs).map(song => [fileIdentity(song), song]));
  // A file that was imported here before the restore has an id of its own.
  const localIds = new Map<string, string>();
  for (const saved of backup.songs) {
    const song = merged(saved, state.songs[saved.id] ?? byFile.get(fileIdentity(saved)));
    songs[song.id] = song;
    localIds.set(saved.id, song.id);
  }
  const localId = (id: string): string => localIds.get(id) ?? id;
  const {scale, playback, preferences, effects, pedalMappings, abLoops} = backup.settings;
  return {
    scale,
    playback,
    preferences,
    songs: withLoops(songs),
    playlists: SLOTS.map(slot => {
      const saved =
        backup.playlists.find(playlist => playlist.slot === slot) ?? emptyPlaylist(slot);
      return {...saved, songIds: [...new Set(saved.songIds.map(localId))]};
    }),
    effects: DEFAULT_EFFECTS.map(
      initial => effects.find(slot => slot.kind === initial.kind) ?? initial,
    ),
    pedals: {...state.pedals, mappings: pedalMappings},
    abLoops: Object.fromEntries(
      abLoops.map(loop => [localId(loop.songId), {...loop, songId: localId(loop.songId)}]),
    ),
  };
}
