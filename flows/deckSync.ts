import {createSelector} from '@reduxjs/toolkit';
import type {Deck} from '../audio/contract';
import type {State} from '../slices/root';
import {selectBeats, selectLoopedRange, selectSong, selectTempo} from '../slices/selectors';
import {songLoaded} from '../slices/transport';
import {after, type FlowStore, watch} from './flow';

const selectPlayback = createSelector(
  [(state: State) => state.playback, (state: State) => selectSong(state)?.tuneCents],
  (playback, tuneCents) => ({...playback, tuneCents}),
);

const selectHeardEffects = createSelector(
  [(state: State) => state.effects, (state: State) => state.preferences.bypassEffects],
  (slots, bypassed) => (bypassed ? slots.map(slot => ({...slot, enabled: false})) : slots),
);

const selectTempoAndBeats = createSelector([selectTempo, selectBeats], (bpm, beats) => ({
  bpm,
  beats,
}));

/** Keeps the deck in step with the store. Nothing else gives it a setting or a range. */
export function syncDeck(store: FlowStore, deck: Deck): void {
  /** A load clears these in the deck, also when it brings the same song again. */
  function sendForEachSong<Value>(
    select: (state: State) => Value,
    send: (value: Value) => void,
  ): void {
    watch(store, select, send);
    after(store, songLoaded.match, () => send(select(store.getState())));
  }

  watch(store, selectPlayback, playback => deck.setPlayback(playback));
  watch(store, selectHeardEffects, slots => deck.setEffects(slots));
  sendForEachSong(selectTempoAndBeats, ({bpm, beats}) => deck.setTempo(bpm, beats));
  sendForEachSong(selectLoopedRange, range => deck.setRange(range));
  after(
    store,
    (_, now, before) => now.transport.songId === null && before.transport.songId !== null,
    () => deck.unload(),
  );
}
