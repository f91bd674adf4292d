import type {Saved} from '../records/saved';
import type {State} from './root';

export function savedOf(state: State): Saved {
  const {songs, playlists, effects, abLoops, scale, playback, preferences} = state;
  return {
    songs,
    playlists,
    effects,
    abLoops,
    scale,
    playback,
    preferences,
    pedalMappings: state.pedals.mappings,
    lastSongId: state.transport.lastSongId,
    queue: state.transport.queue,
    cloudCopyQueued: state.notices.cloudCopyQueued,
    looseRefs: state.grants.looseRefs,
  };
}

export function withSaved(state: State, saved: Saved): State {
  const {pedalMappings, lastSongId, queue, cloudCopyQueued, looseRefs, ...slices} = saved;
  return {
    ...state,
    ...slices,
    pedals: {...state.pedals, mappings: pedalMappings},
    transport: {...state.transport, lastSongId, queue},
    notices: {...state.notices, cloudCopyQueued},
    grants: {...state.grants, looseRefs},
  };
}
