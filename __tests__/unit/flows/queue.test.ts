import fc from 'fast-check';
import {removeSong} from '../../../flows/library';
import {chooseSong} from '../../../flows/openSong';
import {
  addToPlaylist,
  deletePlaylist,
  moveInPlaylist,
  removeFromPlaylist,
} from '../../../flows/playlists';
import {playPlaylist, skip} from '../../../flows/queue';
import {pause} from '../../../flows/transport';
import {abLoopStored} from '../../../slices/abLoops';
import {selectSong} from '../../../slices/selectors';
import {withImports} from '../support/fakeEdge';

jest.useFakeTimers();

const TITLES = [...'abcdefg'];

let app;
const id = title => app.song(title).id;
const loaded = () => selectSong(app.state())?.title;

async function setUp() {
  app = await withImports(Object.fromEntries(TITLES.map(title => [`${title}.mp3`, {}])));
  TITLES.forEach(title => app.store.dispatch(addToPlaylist(1, id(title))));
}
beforeEach(setUp);

test('whatever is taken out, in whatever order, Next and Previous pass over nothing that is left', async () => {
  const cases = fc.tuple(fc.nat(6), fc.shuffledSubarray(TITLES), fc.constantFrom(1, -1));
  await fc.assert(
    fc.asyncProperty(cases, async ([index, takenOut, direction]) => {
      jest.clearAllTimers();
      await setUp();
      await app.run(playPlaylist(1, index));
      takenOut.forEach(title => app.store.dispatch(removeFromPlaylist(1, id(title))));
      await app.run(skip(direction));
      const ahead = direction === 1 ? TITLES.slice(index + 1) : TITLES.slice(0, index).reverse();
      expect(loaded()).toBe(ahead.find(title => !takenOut.includes(title)) ?? TITLES[index]);
    }),
    {seed: 5, numRuns: 40, examples: [[[4, ['a', 'e'], 1]]]},
  );
});

test('a song that is moved and then taken out leaves the list at its last place', async () => {
  await app.run(playPlaylist(1));
  await app.run(moveInPlaylist(1, id('a'), 3));
  await app.run(removeFromPlaylist(1, id('a')));
  await app.run(skip(1));
  expect(loaded()).toBe('e');
});

test('removing the loaded import moves on, playing or paused as it was, until the list ends', async () => {
  await app.run(playPlaylist(1, 4));
  await app.run(removeSong(id('e')));
  expect(app.deck).toMatchObject({url: 'f.mp3', playing: true});
  await app.run(pause());
  await app.run(removeSong(id('f')));
  expect(app.deck).toMatchObject({url: 'g.mp3', playing: false});
  await app.run(removeSong(id('g')));
  expect([app.deck.url, app.state().transport.queue]).toEqual([null, null]);
});

test('the list and the place in the song survive a restart, and end with the playlist', async () => {
  await app.run(playPlaylist(1, 1));
  app.deck.position = 9000;
  await app.run(pause());
  app = await app.relaunch();
  expect(app.deck).toMatchObject({url: 'b.mp3', position: 9000, playing: false});
  await app.run(skip(1));
  expect(loaded()).toBe('c');
  await app.run(deletePlaylist(1));
  expect(app.state().transport).toMatchObject({queue: null, playing: true});
});

test('a saved A–B does not trap the list, and its markers are kept', async () => {
  await app.run(abLoopStored({songId: id('a'), aMs: 2000, bMs: 5000, enabled: true}));
  await app.run(playPlaylist(1));
  expect(app.deck).toMatchObject({position: 0, range: null, playing: true});
  expect(app.state().abLoops[id('a')]).toMatchObject({aMs: 2000, bMs: 5000});
});

describe.each([
  ['Cannot be played', {reason: 'undecodable'}],
  ['Unavailable', undefined],
])('a song that is "%s"', (problem, file) => {
  beforeEach(() => {
    app.disk['b.mp3'] = file;
  });

  test('says so when its row is tapped, and nothing else plays in its place', async () => {
    await app.run(chooseSong(id('g')));
    for (let tap = 0; tap < 2; tap++) {
      expect(await app.run(playPlaylist(1, 1))).toBe(false);
      expect([app.state().toast.text, loaded()]).toEqual([`${problem}: b`, 'g']);
    }
  });

  test('is passed over, and tried again the next time', async () => {
    await app.run(playPlaylist(1));
    await app.run(skip(1));
    expect(loaded()).toBe('c');
    app.disk['b.mp3'] = {};
    app = await app.relaunch();
    await app.run(skip(-1));
    expect([loaded(), app.song('b').availability]).toEqual(['b', 'available']);
  });
});
