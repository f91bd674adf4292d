import type {Loaded, Refusal} from '../audio/contract';
import {cutOf, stemFile} from '../loops/loop';
import {findLoop} from '../loops/songs';
import type {Song} from '../records/song';
import {MAX_SONG_MINUTES} from '../records/songLimits';
import {selectLoopedRange} from '../slices/selectors';
import {songChanged} from '../slices/songs';
import {errorShown} from '../slices/toast';
import {loadingChanged, songLoaded} from '../slices/transport';
import type {Flow, Services} from './flow';
import {play, rememberPosition} from './transport';

export const REFUSALS: Record<Refusal['reason'], string> = {
  undecodable: 'It is empty, protected or not audio that this device can decode.',
  tooLong: `It is longer than the limit of ${MAX_SONG_MINUTES} minutes.`,
};

type Outcome = Loaded | {ok: false; reason: 'missing'};

const latestRequests = new WeakMap<Services['deck'], symbol>();

async function decode(
  song: Song,
  {deck, songFiles}: Services,
  isLatest: () => boolean,
): Promise<Outcome> {
  const loop = findLoop(song.id);
  if (loop) {
    const [url, bassUrl] = await Promise.all([
      songFiles.bundledUrl(stemFile(loop, 'band')),
      songFiles.bundledUrl(stemFile(loop, 'bass')),
    ]);
    return deck.load({url, bassUrl, cut: cutOf(loop)}, isLatest);
  }
  const file = song.libraryRef && (await songFiles.open(song.libraryRef, song.fileName ?? ''));
  if (!file) {
    return {ok: false, reason: 'missing'};
  }
  return deck.load({url: file.url, close: file.close}, isLatest);
}

export const emptyDeck =
  (): Flow =>
  (dispatch, _, {deck}) => {
    deck.unload();
    dispatch(songLoaded(null));
  };

const takeOver =
  (id: string, durationMs: number, startMs?: number): Flow =>
  (dispatch, getState, {deck}) => {
    const resumeMs = startMs ?? getState().songs[id].lastPosMs;
    const lastPosMs = resumeMs < durationMs ? resumeMs : 0;
    dispatch(
      songChanged({id, durationMs: Math.round(durationMs), availability: 'available', lastPosMs}),
    );
    dispatch(songLoaded(id));
    deck.seek(lastPosMs);
    deck.setRange(selectLoopedRange(getState()));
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

export interface LoadOptions {
  autoplay: boolean;
  /** Where the song was left, if not given. */
  startMs?: number;
}

/** Of several loads under way the latest wins. A failure leaves the song before as it was. */
export const loadSong =
  (
    id: string,
    {autoplay, startMs}: LoadOptions,
  ): Flow<Promise<'loaded' | 'failed' | 'superseded'>> =>
  async (dispatch, getState, services) => {
    const request = Symbol(id);
    latestRequests.set(services.deck, request);
    const isLatest = (): boolean => latestRequests.get(services.deck) === request;
    const song = getState().songs[id];
    dispatch(rememberPosition());
    dispatch(loadingChanged(id));
    try {
      const outcome = await decode(song, services, isLatest);
      if (!getState().songs[id]) {
        // Removed from the library meanwhile.
        if (outcome.ok) {
          dispatch(emptyDeck());
        }
        return 'superseded';
      }
      if (outcome.ok) {
        // Even if a later load has begun: the deck holds this song now, and that load may fail.
        dispatch(takeOver(id, outcome.durationMs, startMs));
      }
      if (!isLatest() || (!outcome.ok && outcome.reason === 'superseded')) {
        return 'superseded';
      }
      if (!outcome.ok) {
        dispatch(refuse(song, outcome.reason));
        return 'failed';
      }
      if (autoplay) {
        dispatch(play());
      }
      return 'loaded';
    } catch (error) {
      dispatch(errorShown(`Could not open ${song.title}`, error));
      return isLatest() ? 'failed' : 'superseded';
    } finally {
      if (isLatest()) {
        dispatch(loadingChanged(null));
      }
    }
  };
