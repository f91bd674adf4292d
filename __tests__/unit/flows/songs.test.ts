import fc from 'fast-check';
import {loadSong} from '../../../flows/loadSong';
import {selectSong} from '../../../slices/selectors';
import {settle, withImports} from '../support/fakeEdge';

jest.useFakeTimers();

const choose = (app, title) => app.run(loadSong(app.song(title).id, {autoplay: true}));

test.each([
  ['unplayable', {reason: 'undecodable'}],
  ['unavailable', undefined],
])('a song that turns out %s leaves the one before playing', async (availability, file) => {
  const app = await withImports({'a.mp3': {}, 'b.mp3': {}});
  await choose(app, 'a');
  app.disk['b.mp3'] = file;
  await choose(app, 'b');
  expect(app.song('b').availability).toBe(availability);
  expect(app.deck).toMatchObject({url: 'a.mp3', playing: true});
  expect(app.state().transport).toMatchObject({
    songId: app.song('a').id,
    playing: true,
    loadingId: null,
  });
});

test('of songs tapped in quick succession, the last plays, however long each takes', async () => {
  const delay = fc.integer({min: 0, max: 60});
  const taps = fc.array(fc.record({copyMs: delay, decodeMs: delay, gapMs: delay}), {
    minLength: 2,
    maxLength: 5,
  });
  await fc.assert(
    fc.asyncProperty(taps, async files => {
      const app = await withImports(Object.fromEntries(files.map((file, i) => [`${i}.mp3`, file])));
      for (const [i, {gapMs}] of files.entries()) {
        app.store.dispatch(loadSong(app.song(`${i}`).id, {autoplay: true}));
        await settle(gapMs);
      }
      await settle();
      expect(app.deck).toMatchObject({url: `${files.length - 1}.mp3`, playing: true});
      expect(selectSong(app.state()).fileName).toBe(app.deck.url);
      expect(app.songFiles.openCopies).toBe(0);
      jest.clearAllTimers();
    }),
    {seed: 11, numRuns: 60},
  );
});

test('a call pauses, the lock screen resumes, and the end of a song stops', async () => {
  const app = await withImports({'Band - a.mp3': {}});
  await choose(app, 'a');
  app.system.onPause();
  expect(app.deck.playing).toBe(false);
  expect(app.system.now).toEqual({title: 'a', artist: 'Band', playing: false});
  app.system.onPlay();
  expect(app.deck.playing).toBe(true);
  app.deck.finish();
  expect(app.state().transport.playing).toBe(false);
});
