import {chooseSong} from '../../../flows/openSong';
import {pause, play, restart, seek} from '../../../flows/transport';
import {LOOPS} from '../../../loops/catalogue';
import {abLoopStored} from '../../../slices/abLoops';
import {preferencesChanged} from '../../../slices/preferences';
import {settle, withImports} from '../support/fakeEdge';

jest.useFakeTimers();

let app;
let songId;
const RANGE = {aMs: 60_000, bMs: 120_000};
const looped = change => abLoopStored({songId, enabled: true, ...RANGE, ...change});

beforeEach(async () => {
  app = await withImports({'a.mp3': {durationMs: 240_000}, 'b.mp3': {}});
  songId = app.song('a').id;
  await app.run(chooseSong(songId));
});

test.each([
  ['a pause', () => [pause()], 60_000],
  ['a place chosen while paused', () => [pause(), seek(100_000)], 100_000],
  ['a place chosen before the pause', () => [seek(100_000), pause()], 60_000],
  ['a place that has been played from', () => [pause(), seek(100_000), play(), pause()], 60_000],
  ['a marker moved since', () => [pause(), seek(100_000), looped({aMs: 90_000})], 90_000],
])('with A–B on, Play after %s starts at the right place', async (_, actions, startMs) => {
  await app.run(looped());
  app.deck.position = 70_000;
  [...actions(), play()].forEach(app.store.dispatch);
  expect(app.deck).toMatchObject({position: startMs, range: {bMs: RANGE.bMs}, playing: true});
});

test('the range reaches the deck again when the same song is loaded again', async () => {
  await app.run(looped());
  await app.run(chooseSong(songId));
  expect(app.deck.range).toEqual(RANGE);
});

test.each([
  ['a pause', () => app.run(pause())],
  ['a new marker', () => app.run(looped())],
  ['another song', () => app.run(chooseSong(app.song('b').id))],
  ['leaving the app', () => app.system.leave()],
  ['five seconds of play', () => settle(5000)],
])('the position is saved after %s', async (_, occasion) => {
  app.deck.position = 77_000;
  await occasion();
  await settle();
  expect((await app.relaunch()).song('a').lastPosMs).toBe(77_000);
});

test('the count-in comes before Play and Restart, only when it is on', async () => {
  await app.run(chooseSong(LOOPS[0].id));
  const countIns = (...actions) => {
    app.deck.countIns = 0;
    actions.forEach(app.store.dispatch);
    return app.deck.countIns;
  };
  expect(countIns(pause(), play(), restart())).toBe(0);
  expect(countIns(preferencesChanged({countIn: true}), seek(3000), pause(), restart())).toBe(0);
  expect(app.deck.playing).toBe(false);
  expect(countIns(play())).toBe(1);
  expect(countIns(restart())).toBe(1);
});

test('with no beat, Play says that there is no count-in, and plays', async () => {
  [preferencesChanged({countIn: true}), pause(), play()].forEach(app.store.dispatch);
  expect(app.deck).toMatchObject({countIns: 0, playing: true});
  expect(app.state().toast).toMatchObject({
    text: 'No count-in',
    detail: 'This song has no steady beat.',
  });
});

test('a speaker that fails pauses the song and says so, but not while nothing is playing', async () => {
  await app.run(pause());
  const {toast} = app.state();
  app.deck.listener.onSilenced();
  expect(app.state().toast).toBe(toast);
  await app.run(play());
  app.deck.listener.onSilenced();
  expect(app.state()).toMatchObject({
    transport: {playing: false},
    toast: {text: 'The sound could not be started', isError: true},
  });
});
