import {randomUUID} from 'node:crypto';
import {loadSong} from '../../../flows/loadSong';
import {setMarker} from '../../../flows/markers';
import {addToPlaylist} from '../../../flows/playlists';
import {LOOPS} from '../../../loops/catalogue';
import {defaultSlot} from '../../../records/effectSlot';
import {effectChanged} from '../../../slices/effects';
import {playbackChanged} from '../../../slices/playback';
import {scaleChanged} from '../../../slices/scale';
import {songStored} from '../../../slices/songs';
import {launch, settle} from '../support/fakeEdge';
import {fakeStorage} from '../support/fakeStorage';

jest.useFakeTimers();

const stored = (value, version = 1) => JSON.stringify({version, value});
const setAside = storage =>
  Object.entries(storage.data)
    .filter(([key]) => key.startsWith('set-aside/'))
    .map(([, text]) => text);

test('the app reopens as it was left, on the last song, paused', async () => {
  const app = await launch();
  await app.run(loadSong(LOOPS[1].id, {autoplay: true}));
  await app.run(scaleChanged({type: 'bluesMinor', strings: 5}));
  await app.run(playbackChanged({speedPct: 60}));
  await app.run(effectChanged({kind: 'delay', enabled: true, params: {mixPct: 77}}));
  app.deck.position = 9000;
  await app.run(setMarker('B'));
  app.deck.position = 4321;
  app.system.leave();
  await settle(0);

  const again = await app.relaunch();
  expect(again.state()).toEqual({
    ...app.state(),
    playlists: expect.any(Array),
    songs: {...app.state().songs, [LOOPS[1].id]: expect.objectContaining({lastPosMs: 4321})},
    transport: {...app.state().transport, playing: false},
  });
  expect(again.deck).toMatchObject({
    playing: false,
    position: 4321,
    range: {aMs: 0, bMs: 9000},
    playback: {speedPct: 60},
  });
});

test('an edit is written at once, and a drag in a few writes', async () => {
  const app = await launch();
  app.store.dispatch(scaleChanged({pattern: 2}));
  await settle(0);
  expect(app.storage.writes).toEqual([['scale']]);
  for (let mixPct = 1; mixPct <= 60; mixPct++) {
    app.store.dispatch(effectChanged({kind: 'delay', params: {mixPct}}));
    await settle(16);
  }
  await settle();
  expect(app.storage.writes.length).toBeLessThan(7);
  expect(app.storage.data['effect/delay']).toContain('"mixPct":60');
});

test('saving the playhead writes one song', async () => {
  const app = await launch();
  await app.run(loadSong(LOOPS[0].id, {autoplay: true}));
  app.storage.writes = [];
  app.deck.position = 5000;
  await settle(6000);
  expect(app.storage.writes).toEqual([[`song/${LOOPS[0].id}`]]);
});

const delay = params =>
  stored({...defaultSlot('delay'), params: {...defaultSlot('delay').params, ...params}});

test.each([
  ['cut-off text', 'scale', '{"version":1,"val'],
  ['the wrong shape', 'scale', stored([1, 2])],
  ['a newer version', 'playback', stored({pitchSemitones: 1, speedPct: 100, bassMuted: false}, 99)],
  ['a value out of range', 'effect/delay', delay({feedbackPct: 500})],
  ['a value that is no number', 'effect/delay', delay({timeMs: 'long'})],
  ['an unknown key', 'future', stored(1)],
])('%s is set aside, and costs no other record', async (_, key, text) => {
  const fresh = await launch();
  const app = await launch({
    storage: fakeStorage({[key]: text, preferences: stored({followPitch: true, theme: 'light'})}),
  });
  expect(app.state().toast.text).toBe('Some saved data could not be read');
  expect(app.state()).toMatchObject({
    scale: fresh.state().scale,
    effects: fresh.state().effects,
    preferences: {theme: 'light'},
  });
  await app.run(scaleChanged({pattern: 2}));
  expect(setAside(app.storage)).toEqual([text]);
  expect((await app.relaunch()).state().toast).toBeNull();
});

test('while storage cannot be read nothing is written, and then old and new are joined', async () => {
  const before = await launch();
  await before.run(addToPlaylist(1, LOOPS[0].id));
  await before.run(scaleChanged({strings: 5}));
  const storage = fakeStorage(before.storage.data);
  storage.broken = ['getAllKeys'];
  const app = await launch({storage});
  expect(app.state().toast.text).toBe('Saved data could not be read. Trying again.');
  await app.run(addToPlaylist(1, LOOPS[1].id));
  await app.run(scaleChanged({pattern: 2}));
  expect(storage.writes).toEqual([]);
  storage.broken = [];
  await settle(6000);
  const {playlists, scale} = (await app.relaunch()).state();
  expect(playlists[0].songIds).toEqual([LOOPS[0].id, LOOPS[1].id]);
  expect(scale).toMatchObject({strings: 5, pattern: 2});
});

test('a failed write is shown and tried again', async () => {
  const app = await launch();
  app.storage.broken = ['setMany'];
  await app.run(scaleChanged({pattern: 4}));
  expect(app.state().toast).toMatchObject({isError: true, detail: 'The disk is full.'});
  app.storage.broken = [];
  await settle(6000);
  expect((await app.relaunch()).state().scale.pattern).toBe(4);
});

test('a library with more songs than one query can name opens whole', async () => {
  const app = await launch();
  const ids = Array.from({length: 1200}, () => randomUUID());
  for (const id of ids) {
    app.store.dispatch(songStored({...app.state().songs[LOOPS[0].id], id, source: 'library'}));
  }
  await settle();
  expect(Object.keys((await app.relaunch()).state().songs)).toHaveLength(LOOPS.length + 1200);
});
