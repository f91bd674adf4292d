// The device's edge, for tests of flows. Sound itself is tested on the engines, in __tests__/audio.
import {importSongs} from '../../../flows/importSongs';
import {startApp} from '../../../Store';
import {fakeBackupFiles, fakeSongFiles} from './fakeFiles';
import {fakeStorage} from './fakeStorage';
import {wait} from './wait';

/** `disk` maps a file's name to `{durationMs}` or `{reason}`, and optionally `decodeMs`. */
function fakeDeck(disk) {
  const measure = url => {
    const {durationMs = 32000, reason} = disk[url] ?? {};
    return reason ? {ok: false, reason} : {ok: true, durationMs};
  };
  const deck = {
    url: null,
    playing: false,
    position: 0,
    range: null,
    countIns: 0,
    cleared: [],
    measure: async url => measure(url),
    async load({url, close}, isWanted = () => true) {
      await wait(disk[url]?.decodeMs ?? 10);
      close?.();
      const result = isWanted() ? measure(url) : {ok: false, reason: 'superseded'};
      if (result.ok) {
        Object.assign(deck, {url, playing: false, position: 0, range: null});
      }
      return result;
    },
    unload() {
      Object.assign(deck, {url: null, playing: false});
    },
    play(countIn) {
      deck.playing = true;
      deck.countIns += countIn ? 1 : 0;
    },
    pause: () => (deck.playing = false),
    seek: ms => (deck.position = ms),
    positionMs: () => deck.position,
    samples: () => ({
      sampleRate: 44100,
      channels: [new Float32Array(100)],
      ...disk[deck.url]?.samples,
    }),
    setRange: range => (deck.range = range),
    setPlayback: playback => (deck.playback = playback),
    setEffects: effects => (deck.effects = effects),
    setTempo: (bpm, beats) => Object.assign(deck, {bpm, beats}),
    clearTails: kind => deck.cleared.push(kind ?? 'all'),
    /** The song plays to its end. */
    finish() {
      Object.assign(deck, {playing: false, position: 0});
      deck.listener.onEnded();
    },
  };
  return deck;
}

/** Lets timers and promises run. Needs Jest's fake timers. */
export const settle = (ms = 1000) => jest.advanceTimersByTimeAsync(ms);

/** Starts the real app on a fake device. */
export async function launch({storage = fakeStorage(), disk = {}} = {}) {
  const deck = fakeDeck(disk);
  const songFiles = fakeSongFiles(disk);
  const backupFiles = fakeBackupFiles();
  const system = {online: true, sheets: 0, screen: 'Practice'};
  const pedal = {
    start: listener => Object.assign(pedal, listener),
    claim: keys => (pedal.claimed = keys),
  };
  const {store} = await startApp({
    openDeck: listener => Object.assign(deck, {listener}),
    storage,
    songFiles,
    audioSession: {
      start: listener => Object.assign(system, listener),
      show: now => (system.now = now),
    },
    backupFiles,
    pedal,
    connectivity: {
      isOnline: async () => system.online,
      onOnline: listener => (system.reconnect = listener),
    },
    openAnalysisSheet: () => system.screen === 'Practice' && ++system.sheets > 0,
    showPractice: () => (system.screen = 'Practice'),
    yieldToScreen: () => wait(1),
    onLeaving: listener => (system.leave = listener),
  });
  await settle();
  return {
    store,
    deck,
    songFiles,
    backupFiles,
    pedal,
    system,
    storage,
    disk,
    state: store.getState,
    /** Dispatches, and waits until all that follows from it is over. */
    async run(action) {
      const result = store.dispatch(action);
      await settle();
      return result;
    },
    song: title => Object.values(store.getState().songs).find(song => song.title === title),
    relaunch: () => launch({storage: fakeStorage(storage.data), disk}),
  };
}

/** A fresh install that has imported every file of `disk`. */
export async function withImports(disk) {
  const app = await launch({disk});
  app.songFiles.nextPick = Object.keys(disk);
  await app.run(importSongs());
  return app;
}
