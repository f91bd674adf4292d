import {createSelector} from '@reduxjs/toolkit';
import type {AudioSession} from '../device/contract';
import type {State} from '../slices/root';
import {selectSong} from '../slices/selectors';
import {type FlowStore, watch} from './flow';
import {pause, play} from './transport';

const selectNowPlaying = createSelector(
  [
    (state: State) => selectSong(state)?.title,
    (state: State) => selectSong(state)?.artist,
    (state: State) => state.transport.playing,
  ],
  (title, artist, playing) => (title === undefined ? null : {title, artist, playing}),
);

/** Tells the system what is playing, and obeys its controls, calls and headphones. */
export function syncLockScreen(store: FlowStore, audioSession: AudioSession): void {
  audioSession.start({
    onPause: () => store.dispatch(pause()),
    onPlay: () => store.dispatch(play()),
  });
  watch(store, selectNowPlaying, now => audioSession.show(now));
}
