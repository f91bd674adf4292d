import type {Loaded, Refusal} from '../audio/contract';
import {cutOf, stemFile} from '../loops/loop';
import {findLoop} from '../loops/songs';
import type {Queue} from '../records/queue';
import type {Song} from '../records/song';
import {MAX_SONG_MINUTES} from '../records/songLimits';
import {abLoopStored} from '../slices/abLoops';
import {selectSong} from '../slices/selectors';
import {songChanged} from '../slices/songs';
import {errorShown} from '../slices/toast';
import {loadRequested, loadSettled, songLoaded, songLost} from '../slices/transport';
import {analyseSong} from './analysis';
import type {Flow, Services} from './flow';
import {recallKey} from './songKey';
import {play} from './transport';

export const REFUSALS: Record<Refusal['reason'], string> = {
  undecodable: 'It is empty, protected or not audio that this device can decode.',
  tooLong: `It is longer than the limit of ${MAX_SONG_MINUTES} minutes.`,
};

type Outcome = Loaded | {ok: false; reason: 'missing'};

export type LoadResult = 'loaded' | 'failed' | 'superseded';

interface LoadOptions {
  autoplay: boolean;
  /** The playlist that it is played from. It starts from the top then, with looping off. */
  queue?: Queue;
  /** At a launch the playlist, the song's place in it and the scale stay as they were left. */
  reopening?: boolean;
}

async function decode(
  song: Song,
  {deck, songFiles}: Services,
  isWanted: () => boolean,
): Promise<Outcome> {
  const loop = findLoop(song.id);
  if (loop) {
    const [url, bassUrl] = await Promise.all([
      songFiles.bundledUrl(stemFile(loop, 'band')),
      songFiles.bundledUrl(stemFile(loop, 'bass')),
    ]);
    return deck.load({url, bassUrl, cut: cutOf(loop)}, isWanted);
  }
  const file = song.libraryRef && (await songFiles.open(song.libraryRef, song.fileName ?? ''));
  if (!file) {
    return {ok: false, reason: 'missing'};
  }
  return deck.load({url: file.url, close: file.close}, isWanted);
}

const takeOver =
  (id: string, durationMs: number, {queue, reopening}: LoadOptions): Flow =>
  (dispatch, getState, {deck}) => {
    const {songs, abLoops, transport} = getState();
    const lastPosMs = !queue && songs[id].lastPosMs < durationMs ? songs[id].lastPosMs : 0;
    deck.seek(lastPosMs);
    dispatch(
      songChanged({id, durationMs: Math.round(durationMs), availability: 'available', lastPosMs}),
    );
    dispatch(songLoaded({id, queue: reopening ? transport.queue : (queue ?? null)}));
    if (queue && abLoops[id]?.enabled) {
      dispatch(abLoopStored({...abLoops[id], enabled: false}));
    }
    if (!reopening) {
      dispatch(recallKey());
    }
  };

const refuse =
  (song: Song, reason: Refusal['reason'] | 'missing'): Flow =>
  dispatch => {
    const missing = reason === 'missing';
    dispatch(songChanged({id: song.id, availability: missing ? 'unavailable' : 'unplayable'}));
    dispatch(
      missing
        ? errorShown(
            `Unavailable: ${song.title}`,
            'Its file was moved or deleted. Import it again.',
          )
        : errorShown(`Cannot be played: ${song.title}`, REFUSALS[reason]),
    );
  };

/** A long song makes room for another and comes back if that fails, unless it now fails too. */
const carryOn =
  (): Flow =>
  (dispatch, getState, {deck}) => {
    const song = selectSong(getState());
    if (song && !deck.samples()) {
      dispatch(songLost());
    } else if (song?.analysisState === 'pending') {
      void dispatch(analyseSong());
    }
  };

/** Of several loads under way the latest wins. A failure leaves the song before as it was. */
export const loadSong =
  (id: string, options: LoadOptions): Flow<Promise<LoadResult>> =>
  async (dispatch, getState, services) => {
    const song = getState().songs[id];
    if (!song) {
      return 'failed';
    }
    dispatch(loadRequested(id));
    const {latestLoad} = getState().transport;
    const isLatest = (): boolean => getState().transport.latestLoad === latestLoad;
    const isWanted = (): boolean => isLatest() && id in getState().songs;
    let isTaken = false;
    try {
      const outcome = await decode(song, services, isWanted);
      isTaken = outcome.ok;
      if (outcome.ok) {
        // Even if a later load has begun: the deck holds this song now, and that load may fail.
        dispatch(takeOver(id, outcome.durationMs, options));
      } else if (isWanted() && outcome.reason !== 'superseded') {
        dispatch(refuse(song, outcome.reason));
      }
      if (!isLatest()) {
        return 'superseded';
      }
      if (outcome.ok && options.autoplay) {
        dispatch(play({unasked: true}));
      }
      return outcome.ok ? 'loaded' : 'failed';
    } catch (error) {
      dispatch(errorShown(`Could not open ${song.title}`, error));
      return isLatest() ? 'failed' : 'superseded';
    } finally {
      if (isLatest()) {
        dispatch(loadSettled());
        if (!isTaken) {
          dispatch(carryOn());
        }
      }
    }
  };
