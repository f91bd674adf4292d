import fc from 'fast-check';
import {removeSong} from '../../../flows/library';
import {chooseSong} from '../../../flows/openSong';
import {setPitch} from '../../../flows/pitch';
import {addToPlaylist, removeFromPlaylist} from '../../../flows/playlists';
import {playPlaylist, skip} from '../../../flows/queue';
import {seek, togglePlay} from '../../../flows/transport';
import {abLoopStored} from '../../../slices/abLoops';
import {selectLoopedRange, selectSong} from '../../../slices/selectors';
import {settle, withImports} from '../support/fakeEdge';

jest.useFakeTimers();

const TITLES = [...'abcd'];

/** Each takes a song's id and a small number. */
const MOVES = {
  choose: id => chooseSong(id),
  list: () => playPlaylist(1),
  row: (_, n) => playPlaylist(1, n),
  next: () => skip(1),
  previous: () => skip(-1),
  toggle: () => togglePlay(),
  seek: (_, n) => seek(n * 4000),
  pitch: (_, n) => setPitch(n),
  loop: songId => (dispatch, getState) =>
    getState().songs[songId] &&
    dispatch(abLoopStored({songId, aMs: 3000, bMs: 9000, enabled: true})),
  takeOut: id => removeFromPlaylist(1, id),
  remove: id => removeSong(id),
  finish:
    () =>
    (_, __, {deck}) =>
      deck.playing && deck.finish(),
};

test('whatever is done while songs load or fail, the deck has the store’s song, with that song’s settings', async () => {
  const ms = fc.nat(30);
  const file = fc.record({
    copyMs: ms,
    decodeMs: ms,
    reason: fc.constantFrom(null, null, 'undecodable'),
  });
  const move = fc.tuple(fc.constantFrom(...Object.keys(MOVES)), fc.nat(3), ms);
  const files = fc.array(file, {minLength: 4, maxLength: 4});
  await fc.assert(
    fc.asyncProperty(
      files,
      fc.array(move, {minLength: 10, maxLength: 30}),
      async (faults, moves) => {
        jest.clearAllTimers();
        const app = await withImports(
          Object.fromEntries(TITLES.map(title => [`${title}.mp3`, {}])),
        );
        const ids = TITLES.map(title => app.song(title).id);
        TITLES.forEach((title, i) => (app.disk[`${title}.mp3`] = faults[i]));
        ids.forEach(id => app.store.dispatch(addToPlaylist(1, id)));
        const pitches = {};
        for (const [name, n, gapMs] of moves) {
          if (name === 'pitch') {
            pitches[app.state().transport.songId] = n;
          }
          app.store.dispatch(MOVES[name](ids[n], n));
          await settle(gapMs);
          const song = selectSong(app.state());
          expect(app.deck).toMatchObject({
            url: song?.fileName ?? null,
            playing: app.state().transport.playing,
            range: selectLoopedRange(app.state()),
            ...(song && {playback: {pitchSemitones: pitches[song.id] ?? 0}}),
          });
        }
        await settle();
        expect(app.state()).toMatchObject({transport: {loadingId: null}, analysis: {run: null}});
        expect(app.state().toast?.text ?? '').not.toMatch(/^Could not/);
      },
    ),
    {seed: 7, numRuns: 50},
  );
});
