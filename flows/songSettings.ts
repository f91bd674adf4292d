import {isAnyOf} from '@reduxjs/toolkit';
import {isSameKey, keyOf} from '../records/song';
import {playbackChanged} from '../slices/playback';
import {savedReplaced} from '../slices/root';
import {keyApplied} from '../slices/scale';
import {selectScaleKey, selectSong} from '../slices/selectors';
import {songChanged} from '../slices/songs';
import {playingChanged, songLoaded} from '../slices/transport';
import {after, type FlowStore} from './flow';
import {setSpeedAndPitch} from './pitch';
import {recallKey, rememberKey} from './songKey';

const isLoadOrRestore = isAnyOf(songLoaded, savedReplaced);

/** The user's changes go to the loaded song. After a load or a restore, the song's own are heard. */
function keepSpeedAndPitch(store: FlowStore): void {
  after(store, playbackChanged.match, () => {
    const {transport, playback} = store.getState();
    const {speedPct, pitchSemitones} = playback;
    if (transport.songId !== null) {
      store.dispatch(songChanged({id: transport.songId, speedPct, pitchSemitones}));
    }
  });
  after(store, isLoadOrRestore, () => {
    const song = selectSong(store.getState());
    if (song) {
      store.dispatch(setSpeedAndPitch(song.speedPct, song.pitchSemitones));
    }
  });
}

/** A song remembers the key under which it played, unless the song before merely left that. */
function keepKey(store: FlowStore): void {
  let isOwn = false;
  after(store, isLoadOrRestore, action => {
    const song = selectSong(store.getState());
    isOwn = !!song && (!!song.scaleKey || (song.keepScale === false && !!keyOf(song)));
    if (savedReplaced.match(action)) {
      store.dispatch(recallKey());
    }
  });
  after(
    store,
    (action, now, before) =>
      playingChanged.match(action) ||
      keyApplied.match(action) ||
      (!savedReplaced.match(action) &&
        now.scale !== before.scale &&
        !isSameKey(selectScaleKey(before), selectScaleKey(now))),
    action => {
      isOwn ||= !playingChanged.match(action);
      if (isOwn && store.getState().transport.playing) {
        store.dispatch(rememberKey());
      }
    },
  );
}

/** Makes each song come back with the speed, pitch and key that it was left with. */
export function keepSongSettings(store: FlowStore): void {
  keepSpeedAndPitch(store);
  keepKey(store);
}
