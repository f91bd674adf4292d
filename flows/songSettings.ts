import {isSameKey, keyOf} from '../records/song';
import {playbackChanged} from '../slices/playback';
import {type State, savedReplaced} from '../slices/root';
import {keyApplied} from '../slices/scale';
import {selectScaleKey, selectSong} from '../slices/selectors';
import {songChanged} from '../slices/songs';
import {playingChanged, songLoaded} from '../slices/transport';
import {after, type FlowStore} from './flow';
import {setSpeedAndPitch} from './pitch';
import {recallKey, rememberKey} from './songKey';

/** The user's changes go to the loaded song. After a load or a restore, the song's own are heard. */
function keepSpeedAndPitch(store: FlowStore): void {
  function differs(state: State): boolean {
    const [song, {speedPct, pitchSemitones}] = [selectSong(state), state.playback];
    return !!song && (song.speedPct !== speedPct || song.pitchSemitones !== pitchSemitones);
  }

  after(
    store,
    () => differs(store.getState()),
    action => {
      const song = selectSong(store.getState());
      if (song && playbackChanged.match(action)) {
        const {speedPct, pitchSemitones} = store.getState().playback;
        store.dispatch(songChanged({id: song.id, speedPct, pitchSemitones}));
      } else if (song) {
        store.dispatch(setSpeedAndPitch(song.speedPct, song.pitchSemitones));
      }
    },
  );
}

/** A song remembers the key under which it played, unless the song before merely left that. */
function keepKey(store: FlowStore): void {
  let isOwn = false;
  after(
    store,
    action => songLoaded.match(action) || savedReplaced.match(action),
    action => {
      const song = selectSong(store.getState());
      isOwn = !!song && (!!song.scaleKey || (song.keepScale === false && !!keyOf(song)));
      if (savedReplaced.match(action)) {
        store.dispatch(recallKey());
      }
    },
  );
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
