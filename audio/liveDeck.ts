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
/** A speaker that pulls nothing for this long has failed. AirPlay can take two seconds to start. */
const STALL_MS = 4000;
/**
 * Left alone, the context would keep the rate of whatever was attached at launch, such as a headset
 * in call mode. Each system converts to the speaker's rate.
 */
const SAMPLE_RATE = 48000;

/** The app's deck. Its context runs only while there is something to hear. */
export function openLiveDeck(
  listener: DeckListener,
  context = new AudioContext({sampleRate: SAMPLE_RATE}),
): Deck {
  const agenda = new Agenda(context);
  const output = new Output(context, agenda, wake);
  const startTicker = createTicker(context, tick);
  const player = new Player({context, agenda, output, isLive: true}, {onEnded});
  let busyAtSec = 0;
  let nextSongBySec = 0;
  // The phone resumes and suspends on a pool of threads, where calls could overtake each other.
  let switching = Promise.resolve();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function wake(): void {
    busyAtSec = context.currentTime;
    startTicker();
    watchClock();
    switching = switching
      .then(() => (context.state === 'running' ? undefined : context.resume()))
      .catch(giveUp);
  }

  function sleep(): void {
    clearTimeout(stallTimer);
    output.sleep();
    // It fails only on a closed context.
    switching = switching.then(() => context.suspend()).catch(() => {});
  }

  /** No driver tells of an output that dies, or that starts and never pulls. */
  function watchClock(): void {
    const seenSec = context.currentTime;
    clearTimeout(stallTimer);
    stallTimer = setTimeout(
      () => (context.currentTime > seenSec ? watchClock() : giveUp()),
      STALL_MS,
    );
  }

  /** Lets go of the speaker, so that the next play opens it afresh. */
  function giveUp(): void {
    player.pause();
    sleep();
    listener.onSilenced?.();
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
      sleep();
    }
  }

  return player;
}
