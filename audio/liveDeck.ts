import {AudioContext} from 'react-native-audio-api';
import {Agenda} from './Agenda';
import type {Deck, DeckListener} from './contract';
import {Output} from './player/Output';
import {Player} from './player/Player';
import {createTicker} from './player/ticker';

/** The context runs on for this long after the last sound, in case more is coming. */
const LINGER_SEC = 2;
/** A locked iPhone suspends an app once its output stops, and a playlist's next song takes time. */
const NEXT_SONG_SEC = 30;

/** The app's deck. Its context runs only while there is something to hear. */
export function openLiveDeck(listener: DeckListener, context = new AudioContext()): Deck {
  const agenda = new Agenda(context);
  const output = new Output(context, agenda, wake);
  const startTicker = createTicker(context, tick);
  const player = new Player(context, agenda, output, {onEnded});
  let busyAtSec = 0;
  let nextSongBySec = 0;
  // The phone resumes and suspends on a pool of threads, where calls could overtake each other.
  let switching = Promise.resolve();

  function switchTo(change: () => Promise<void>): void {
    switching = switching.then(change).catch(error => console.warn('Audio output:', error));
  }

  function wake(): void {
    busyAtSec = context.currentTime;
    startTicker();
    switchTo(async () => {
      if (context.state !== 'running') {
        await context.resume();
      }
    });
  }

  function onEnded(): void {
    nextSongBySec = context.currentTime + NEXT_SONG_SEC;
    listener.onEnded();
  }

  function tick(): void {
    agenda.runDue();
    const now = context.currentTime;
    // A song that plays always has its end, or its next pass, on the agenda.
    if (!agenda.isEmpty || player.isLoading || now < nextSongBySec) {
      busyAtSec = now;
    } else if (now > busyAtSec + LINGER_SEC + (output.running?.tailSec() ?? 0)) {
      busyAtSec = now;
      output.sleep();
      switchTo(() => context.suspend());
    }
  }

  return player;
}
