import {LOOPS} from '../../loops/catalogue';
import type {Backup} from '../../records/backup';
import {DEFAULT_EFFECTS} from '../../records/effectSlot';
import {FORMAT_VERSION} from '../../records/migration';
import {emptyPlaylist, SLOTS} from '../../records/playlist';
import {type Saved, SETTINGS, type Settings} from '../../records/saved';
import {type Song, UNANALYSED} from '../../records/song';
import {laidOver, withLocalIds} from '../storage/assemble';

export const LOOP_IDS = LOOPS.map(loop => loop.id);

export function backupOf(saved: Saved): Backup {
  const settings = Object.entries(saved).filter(([name]) => name in SETTINGS);
  return {
    version: FORMAT_VERSION,
    createdAt: new Date().toISOString(),
    playlists: saved.playlists,
    songs: Object.values(saved.songs).map(song => ({
      ...song,
      availability: undefined,
      libraryRef: undefined,
      assetPath: undefined,
      bassStemPath: undefined,
    })),
    settings: {
      ...(Object.fromEntries(settings) as Settings),
      effects: saved.effects,
      abLoops: Object.values(saved.abLoops),
    },
  };
}

function analysisOf(song: Song): Partial<Song> {
  return Object.fromEntries(Object.entries(song).filter(([name]) => name in UNANALYSED));
}

/** What the user chose is the backup's. The file, and what was found in it, are this device's. */
function merged(saved: Song, local: Song | undefined): Song {
  if (local?.fileName && !saved.fileName) {
    // Its record could not be read when the backup was made.
    return local;
  }
  const analysed = local?.analysisState === 'done' ? local : saved;
  return {
    ...saved,
    ...UNANALYSED,
    ...analysisOf(analysed),
    analysisState: analysed.analysisState === 'done' ? 'done' : 'pending',
    ...(local && {
      libraryRef: local.libraryRef,
      availability: local.availability,
      durationMs: local.durationMs || saved.durationMs,
    }),
  };
}

/** Playlists and settings are replaced. A song that the backup lacks keeps all that it has. */
export function restored(now: Saved, {playlists, songs, settings}: Backup): Saved {
  const backup = withLocalIds(
    {
      ...settings,
      playlists,
      songs: songs.map((song): Song => ({...song, availability: 'unavailable'})),
    },
    now.songs,
  );
  const listed = new Set(backup.songs.map(song => song.id));
  return laidOver(
    {
      ...now,
      playlists: SLOTS.map(emptyPlaylist),
      effects: DEFAULT_EFFECTS,
      abLoops: Object.fromEntries(Object.entries(now.abLoops).filter(([id]) => !listed.has(id))),
    },
    {...backup, songs: backup.songs.map(song => merged(song, now.songs[song.id]))},
  );
}
