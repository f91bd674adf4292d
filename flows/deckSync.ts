import {createSelector} from '@reduxjs/toolkit';
import type {State} from '../slices/root';
import {selectBeats, selectLoopedRange, selectSong, selectTempo} from '../slices/selectors';
import {type FlowStore, type Services, watch} from './flow';
import {pause, play, rememberPosition} from './transport';

const REMEMBER_EVERY_MS = 5000;

const selectNowPlaying = createSelector(
  [
    (state: State) => selectSong(state)?.title,
    (state: State) => selectSong(state)?.artist,
    (state: State) => state.transport.playing,
  ],
  (title, artist, playing) => (title === undefined ? null : {title, artist, playing}),
);

const selectTempoAndBeats = createSelector([selectTempo, selectBeats], (bpm, beats) => ({
  bpm,
  beats,
}));

/** Keeps the deck and the lock screen in step with the store. */
export function syncDeck(store: FlowStore, {deck, audioSession}: Services): void {
  audioSession.start({
    onPause: () => store.dispatch(pause()),
    onPlay: () => store.dispatch(play()),
  });
  watch(store, selectNowPlaying, now => audioSession.show(now));
  watch(
    store,
    state => state.playback,
    playback => deck.setPlayback(playback),
  );
  watch(
    store,
    state => state.effects,
    slots => deck.setEffects(slots),
  );
  watch(store, selectTempoAndBeats, ({bpm, beats}) => deck.setTempo(bpm, beats));
  watch(store, selectLoopedRange, range => deck.setRange(range));

  let timer: ReturnType<typeof setInterval> | undefined;
  watch(
    store,
    state => state.transport.playing,
    playing => {
      clearInterval(timer);
      timer = playing
        ? setInterval(() => store.dispatch(rememberPosition()), REMEMBER_EVERY_MS)
        : undefined;
    },
  );
}
