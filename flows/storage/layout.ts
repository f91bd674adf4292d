import * as v from 'valibot';
import {abLoopSchema} from '../../records/abLoop';
import {effectSlotSchema} from '../../records/effectSlot';
import {idSchema} from '../../records/fields';
import {pedalMappingsSchema} from '../../records/pedalMapping';
import {playbackSchema} from '../../records/playback';
import {playlistSchema} from '../../records/playlist';
import {preferencesSchema} from '../../records/preferences';
import {scaleSelectionSchema} from '../../records/scaleSelection';
import {songSchema} from '../../records/song';
import type {State} from '../../slices/root';
import type {Entries} from './Archive';

/** A key for each song, playlist and effect, so that a write is small and one bad record costs no other. */
export function entriesOf(state: State): Entries {
  return new Map<string, unknown>([
    ['scale', state.scale],
    ['playback', state.playback],
    ['preferences', state.preferences],
    ['abLoops', state.abLoops],
    ['lastSongId', state.transport.lastSongId],
    ['pedalMappings', state.pedals.mappings],
    ['cloudCopyQueued', state.notices.cloudCopyQueued],
    ...state.playlists.map(playlist => [`playlist/${playlist.slot}`, playlist] as const),
    ...state.effects.map(slot => [`effect/${slot.kind}`, slot] as const),
    ...Object.values(state.songs).map(song => [`song/${song.id}`, song] as const),
  ]);
}

/** Puts a stored record into `draft`, whose songs and playlists are its own. Throws if it is not valid. */
export function placeEntry(draft: State, key: string, value: unknown): void {
  switch (key.split('/')[0]) {
    case 'scale':
      draft.scale = v.parse(scaleSelectionSchema, value);
      break;
    case 'playback':
      draft.playback = v.parse(playbackSchema, value);
      break;
    case 'preferences':
      draft.preferences = v.parse(preferencesSchema, value);
      break;
    case 'abLoops':
      draft.abLoops = v.parse(v.record(idSchema, abLoopSchema), value);
      break;
    case 'lastSongId':
      draft.transport = {...draft.transport, lastSongId: v.parse(v.nullable(idSchema), value)};
      break;
    case 'pedalMappings':
      draft.pedals = {...draft.pedals, mappings: v.parse(pedalMappingsSchema, value)};
      break;
    case 'cloudCopyQueued':
      draft.notices = {...draft.notices, cloudCopyQueued: v.parse(v.boolean(), value)};
      break;
    case 'playlist': {
      const playlist = v.parse(playlistSchema, value);
      draft.playlists[playlist.slot - 1] = playlist;
      break;
    }
    case 'effect': {
      const stored = v.parse(effectSlotSchema, value);
      draft.effects = draft.effects.map(slot => (slot.kind === stored.kind ? stored : slot));
      break;
    }
    case 'song': {
      const song = v.parse(songSchema, value);
      // A run that was cut off by closing the app starts again.
      draft.songs[song.id] =
        song.analysisState === 'running' ? {...song, analysisState: 'pending'} : song;
      break;
    }
    default:
      throw new Error(`Unknown key ${key}`);
  }
}
