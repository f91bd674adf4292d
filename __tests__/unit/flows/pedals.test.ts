import {loadSong} from '../../../flows/loadSong';
import {addToPlaylist} from '../../../flows/playlists';
import {playPlaylist} from '../../../flows/queue';
import {LOOPS} from '../../../loops/catalogue';
import {keyLearnt, learningChanged, pedalsLiveChanged} from '../../../slices/pedals';
import {selectAbLoop} from '../../../slices/selectors';
import {launch, settle} from '../support/fakeEdge';

jest.useFakeTimers();

let app;
const press = key => app.pedal.onKey(key, false);

beforeEach(async () => {
  app = await launch();
  await app.run(loadSong(LOOPS[0].id, {autoplay: false}));
  await app.run(pedalsLiveChanged(true));
});

test('a key-down with 20 repeats is one action, and two presses 300 ms apart are two', async () => {
  press('ArrowDown');
  const seen = new Set();
  for (let i = 0; i < 20; i++) {
    app.pedal.onKey('ArrowDown', true);
    seen.add(app.deck.playing);
  }
  expect([...seen]).toEqual([true]);
  await settle(300);
  press('ArrowDown');
  expect(app.deck.playing).toBe(false);
});

test('one pedal sets A, sets B and loops, then clears', () => {
  app.deck.position = 1000;
  press('PageUp');
  app.deck.position = 3000;
  press('PageUp');
  expect(app.deck.range).toEqual({aMs: 1000, bMs: 3000});
  press('PageUp');
  expect(selectAbLoop(app.state()).aMs).toBeUndefined();
});

test('learning moves a key, says so, does not fire it, and is kept', async () => {
  await app.run(learningChanged('prevView'));
  expect(app.pedal.claimed).toBe('all');
  press('ArrowDown');
  expect(app.state().toast.detail).toBe('Moved from “Play or pause”.');
  expect(app.state().scale.viewMode).toBe('single');
  await settle();
  app = await app.relaunch();
  await app.run(pedalsLiveChanged(true));
  press('ArrowDown');
  expect(app.state().scale.viewMode).toBe('fretboard');
  expect(app.deck.playing).toBe(false);
});

test('unmapped keys do nothing, nor do mapped ones on other screens', async () => {
  const before = app.state();
  press('KeyQ');
  expect(app.state()).toBe(before);
  await app.run(pedalsLiveChanged(false));
  press('ArrowDown');
  expect(app.deck.playing).toBe(false);
  expect(app.pedal.claimed).toEqual([]);
});

test('a disconnect shows a toast and the music plays on', () => {
  press('ArrowDown');
  app.pedal.onDisconnect();
  expect(app.state().toast.text).toBe('Pedal disconnected');
  expect(app.deck.playing).toBe(true);
});

function pressFor(action) {
  app.store.dispatch(keyLearnt({action, keyCode: 'Space'}));
  press('Space');
  return settle();
}

test('Restart and Next song run a set by foot', async () => {
  for (const {id} of LOOPS.slice(0, 2)) {
    await app.run(addToPlaylist(1, id));
  }
  await app.run(playPlaylist(1));
  app.deck.position = 4000;
  await pressFor('restart');
  expect(app.deck).toMatchObject({position: 0, playing: true});
  await pressFor('nextSong');
  expect(app.state().transport).toMatchObject({songId: LOOPS[1].id, playing: true});
});

test.each([
  ['playPause', 'No song is loaded'],
  ['setAB', 'No song is loaded'],
  ['restart', 'No song is loaded'],
  ['nextSong', 'No playlist is playing'],
])('%s with nothing to act on says "%s"', async (action, text) => {
  app = await launch();
  await app.run(pedalsLiveChanged(true));
  await pressFor(action);
  expect(app.state().toast.text).toBe(text);
});
