import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {loadSong} from '../../../flows/loadSong';
import {setMarker} from '../../../flows/markers';
import {addToPlaylist, deletePlaylist} from '../../../flows/playlists';
import {LOOPS} from '../../../loops/catalogue';
import {defaultSlot} from '../../../records/effectSlot';
import {effectChanged} from '../../../slices/effects';
import {playbackChanged} from '../../../slices/playback';
import {scaleChanged} from '../../../slices/scale';
import {songsStored} from '../../../slices/songs';
import {launch, settle, withImports} from '../support/fakeEdge';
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

test('one failed read at launch goes unnoticed', async () => {
  const before = await launch();
  await before.run(addToPlaylist(1, LOOPS[0].id));
  const storage = fakeStorage(before.storage.data);
  storage.fails = jest.fn().mockReturnValueOnce(true);
  const {toast, playlists} = (await launch({storage})).state();
  expect([toast, playlists[0].songIds]).toEqual([null, [LOOPS[0].id]]);
});

test('what version 1 set aside after a failed read comes back once, joined to what followed', async () => {
  const old = JSON.parse(readFileSync('__tests__/fixtures/storage-v1.json', 'utf8'));
  const oldList = JSON.parse(old['playlist/3']).value;
  const range = {songId: LOOPS[5].id, aMs: 0, bMs: 900, enabled: true};
  const list = {...oldList, id: randomUUID(), name: 'Playlist 3', songIds: [LOOPS[5].id]};
  let app = await launch({
    disk: {'A Band - Übung.mp3': {}},
    storage: fakeStorage({
      ...old,
      cloudCopyQueued: stored(false),
      'set-aside/1700000000000/playlist/3': old['playlist/3'],
      'set-aside/1700000000500/abLoops': old.abLoops,
      'set-aside/1700000000500/scale': 'damaged',
      'playlist/3': stored(list),
      abLoops: stored({[range.songId]: range}),
    }),
  });
  expect(app.state().toast.text).toBe('Your saved data is back');
  expect(app.state().playlists[2]).toMatchObject({
    name: 'Set 🎸',
    songIds: [...oldList.songIds, LOOPS[5].id],
  });
  expect(app.state().abLoops).toEqual({...JSON.parse(old.abLoops).value, [range.songId]: range});
  expect(setAside(app.storage)).toEqual(['damaged']);

  await app.run(deletePlaylist(3));
  app = await app.relaunch();
  expect([app.state().toast, app.state().playlists[2].songIds]).toEqual([null, []]);
});

test('an unreadable song keeps its places, and is itself again once it can be read', async () => {
  let app = await withImports({'a.mp3': {}});
  const song = app.song('a');
  await app.run(addToPlaylist(1, song.id));
  const text = app.storage.data[`song/${song.id}`];
  app.storage.data[`song/${song.id}`] = text.slice(0, 40);
  app = await app.relaunch();
  expect(app.state().playlists[0].songIds).toEqual([app.song('Unknown song').id]);

  const key = Object.keys(app.storage.data).find(each => each.startsWith('set-aside/'));
  app.storage.data[key] = text;
  expect((await app.relaunch()).state().songs[song.id]).toEqual(song);
});

test('a success is not the last word while saving fails', async () => {
  const app = await launch();
  app.storage.broken = ['setMany'];
  await app.run(scaleChanged({pattern: 4}));
  await app.run(addToPlaylist(1, LOOPS[0].id));
  await settle(5000);
  expect(app.state().toast.text).toBe('Could not save your changes. Trying again.');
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

test('a large library of version 1 is migrated whole, though its rewriting is cut short', async () => {
  const old = JSON.parse(readFileSync('__tests__/fixtures/storage-v1.json', 'utf8'));
  const [key, text] = Object.entries(old)[0];
  const others = Array.from({length: 1200}, () => randomUUID()).map(id => [
    `song/${id}`,
    stored({...JSON.parse(text).value, id, title: 'Other'}),
  ]);
  delete old[key];
  const storage = fakeStorage({...old, ...Object.fromEntries(others), [key]: text});
  storage.fails = name => name === 'setMany' && storage.writes.length === 1;
  const app = await (await launch({storage})).relaunch();
  const speeds = Object.values(app.state().songs).map(song => song.speedPct);
  expect([speeds.length, speeds.filter(pct => pct !== 100)]).toEqual([LOOPS.length + 1201, [60]]);
  expect(Object.values(app.storage.data).filter(each => JSON.parse(each).version === 1)).toEqual(
    [],
  );
});

test('a library with more songs than one query can name opens whole', async () => {
  const app = await launch();
  const ids = Array.from({length: 1200}, () => randomUUID());
  const loop = app.state().songs[LOOPS[0].id];
  app.store.dispatch(songsStored(ids.map(id => ({...loop, id, source: 'library'}))));
  await settle();
  expect(Object.keys((await app.relaunch()).state().songs)).toHaveLength(LOOPS.length + 1200);
});
