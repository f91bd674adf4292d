import {configureStore, createListenerMiddleware, type Store} from '@reduxjs/toolkit';
import type {Deck, DeckListener} from './audio/contract';
import type {Pedal} from './device/contract';
import {remindOfCloudCopy} from './flows/backup/create';
import {trackBeats} from './flows/beats';
import {syncDeck} from './flows/deckSync';
import type {Dispatch, Services} from './flows/flow';
import {releaseLooseFiles} from './flows/grants';
import {syncLockScreen} from './flows/lockScreen';
import {reopenLastSong} from './flows/openSong';
import {routePedals} from './flows/pedals';
import {keepPosition} from './flows/position';
import {followPlaylist, songEnded} from './flows/queue';
import {keepSongSettings} from './flows/songSettings';
import {Archive, type KeyValueStore} from './flows/storage/Archive';
import {readSaved} from './flows/storage/opening';
import {keepSaving} from './flows/storage/saving';
import {soundFailed} from './flows/transport';
import {rootReducer, type State} from './slices/root';

/** Everything outside the app, so that tests can stand in for the device. */
export interface Edge extends Omit<Services, 'deck' | 'archive'> {
  openDeck(listener: DeckListener): Deck;
  storage: KeyValueStore;
  pedal: Pedal;
  onLeaving(listener: () => void): void;
}

export interface RunningApp {
  store: Store<State> & {dispatch: Dispatch};
  deck: Deck;
}

/** Resolves once saved data is in the store. The last song goes on loading after that. */
export async function startApp({
  openDeck,
  storage,
  pedal,
  onLeaving,
  ...device
}: Edge): Promise<RunningApp> {
  const deck = openDeck({
    onEnded: () => store.dispatch(songEnded()),
    onSilenced: () => store.dispatch(soundFailed()),
  });
  const services: Services = {...device, deck, archive: new Archive(storage)};
  const store: RunningApp['store'] = configureStore({
    reducer: rootReducer,
    middleware: defaults =>
      // The checks walk every song on every action, which a development build cannot afford.
      defaults({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware().middleware),
  });

  await store.dispatch(readSaved());
  const saveNow = keepSaving(store, services.archive);
  const rememberPosition = keepPosition(store);
  onLeaving(() => {
    rememberPosition();
    saveNow();
  });
  releaseLooseFiles(store, services);
  syncDeck(store, deck);
  syncLockScreen(store, services.audioSession);
  keepSongSettings(store);
  followPlaylist(store);
  trackBeats(store, services);
  routePedals(store, pedal);
  remindOfCloudCopy(store, services.connectivity);
  void store.dispatch(reopenLastSong());
  return {store, deck};
}
