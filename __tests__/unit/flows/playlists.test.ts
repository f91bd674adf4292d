import {removeSong} from '../../../flows/library';
import {chooseSong} from '../../../flows/openSong';
import {
  addToPlaylist,
  deletePlaylist,
  moveInPlaylist,
  removeFromPlaylist,
} from '../../../flows/playlists';
import {playPlaylist, skip} from '../../../flows/queue';
import {seek} from '../../../flows/transport';
import {toastDismissed} from '../../../slices/toast';
import {settle, withImports} from '../support/fakeEdge';

jest.useFakeTimers();

let app;
const id = title => app.song(title).id;
const titles = slot =>
  app
    .state()
    .playlists[slot - 1].songIds.map(each => app.state().songs[each].title)
    .join('');
async function finish() {
  app.deck.finish();
  await settle();
}

beforeEach(async () => {
  app = await withImports({'a.mp3': {}, 'b.mp3': {}, 'c.mp3': {}, 'd.mp3': {}});
  for (const title of 'abcd') {
    await app.run(addToPlaylist(3, id(title)));
  }
});

test('a duplicate is refused, but another playlist takes the song', async () => {
  await app.run(addToPlaylist(3, id('a')));
  expect(app.state().toast.text).toBe('Already in Playlist 3');
  await app.run(addToPlaylist(4, id('a')));
  expect([titles(3), titles(4)]).toEqual(['abcd', 'a']);
});

test('moves stay within the list and survive a restart; deleting empties the slot', async () => {
  await app.run(moveInPlaylist(3, id('c'), -9));
  await app.run(moveInPlaylist(3, id('a'), 9));
  app = await app.relaunch();
  expect(titles(3)).toBe('cbda');
  await app.run(deletePlaylist(3));
  expect(app.state().playlists).toHaveLength(16);
  expect((await app.relaunch()).state().playlists[2]).toMatchObject({
    name: 'Playlist 3',
    songIds: [],
  });
});

test('songs play from their start, missing ones are skipped, and the list stops at its end', async () => {
  await app.run(chooseSong(id('a')));
  await app.run(seek(9000));
  delete app.disk['b.mp3'];
  app.disk['c.mp3'] = {reason: 'undecodable'};
  await app.run(playPlaylist(3));
  expect(app.deck).toMatchObject({url: 'a.mp3', position: 0, playing: true});
  await finish();
  expect(app.deck).toMatchObject({url: 'd.mp3', playing: true});
  await finish();
  expect(app.state().transport).toMatchObject({playing: false, queue: null});
});

test('two quick taps on Next move two songs, and Previous goes back one', async () => {
  await app.run(playPlaylist(3));
  app.store.dispatch(skip(1));
  await app.run(skip(1));
  expect(app.deck.url).toBe('c.mp3');
  await app.run(skip(-1));
  expect(app.deck.url).toBe('b.mp3');
});

test('the list goes on from the same place when the playing song is taken out', async () => {
  await app.run(playPlaylist(3, 1));
  await app.run(removeFromPlaylist(3, id('b')));
  await finish();
  expect(app.deck.url).toBe('c.mp3');
});

test('choosing a song directly leaves the playlist', async () => {
  await app.run(playPlaylist(3));
  await app.run(chooseSong(id('b')));
  await finish();
  expect(app.deck).toMatchObject({url: 'b.mp3', playing: false});
});

test.each([0, 5, 500])('removing a song %i ms after choosing it leaves no trace', async ms => {
  const removed = id('b');
  app.store.dispatch(chooseSong(removed));
  await settle(ms);
  await app.run(removeSong(removed));
  await app.run(toastDismissed());
  expect(titles(3)).toBe('acd');
  expect(app.deck).toMatchObject({url: null, playing: false});
  expect(app.songFiles.granted).not.toContain('ref:b.mp3');
  expect(JSON.stringify([app.state(), app.storage.data])).not.toContain(removed);
});
