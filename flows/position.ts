import {isAnyOf} from '@reduxjs/toolkit';
import {savedReplaced} from '../slices/root';
import {selectSong} from '../slices/selectors';
import {songChanged} from '../slices/songs';
import {loadRequested, playheadMoved, playingChanged} from '../slices/transport';
import {after, type FlowStore, watch} from './flow';
import {readPosition} from './transport';

const EVERY_MS = 5000;

const isOccasion = isAnyOf(playingChanged, playheadMoved, loadRequested, savedReplaced);

/** Keeps the loaded song's `lastPosMs` where the deck has it. Returns a function that does so now. */
export function keepPosition(store: FlowStore): () => void {
  function remember(): void {
    const song = selectSong(store.getState());
    if (song) {
      store.dispatch(songChanged({id: song.id, lastPosMs: store.dispatch(readPosition())}));
    }
  }

  // A new B may send the playhead back to A.
  after(
    store,
    (action, now, before) => isOccasion(action) || now.abLoops !== before.abLoops,
    remember,
  );

  let timer: ReturnType<typeof setInterval> | undefined;
  watch(
    store,
    state => state.transport.playing,
    playing => {
      clearInterval(timer);
      timer = playing ? setInterval(remember, EVERY_MS) : undefined;
    },
  );
  return remember;
}
