import {importSongs} from '../../../flows/importSongs';
import {removeSong} from '../../../flows/library';
import {chooseSong} from '../../../flows/openSong';
import {addToPlaylist, deletePlaylist, removeFromPlaylist} from '../../../flows/playlists';
import {LOOPS} from '../../../loops/catalogue';
import {beginsLikeAudio, namesFromFile} from '../../../records/songFile';
import {abLoopStored} from '../../../slices/abLoops';
import {savedOf} from '../../../slices/saved';
import {songChanged} from '../../../slices/songs';
import {toastDismissed} from '../../../slices/toast';
import {launch, settle, withImports} from '../support/fakeEdge';
import {undo} from '../support/undo';

jest.useFakeTimers();

const imports = app => Object.values(app.state().songs).filter(song => song.source === 'library');
const said = app =>
  [app.state().toast.text, ...app.state().toast.detail.split('\n')].filter(Boolean);
const granted = app => [...app.songFiles.granted];

function pick(app, ...fileNames) {
  app.songFiles.nextPick = fileNames;
  app.store.dispatch(importSongs());
  return settle();
}

test.each([
  ['The Band - First Song.mp3', {artist: 'The Band', title: 'First Song'}],
  ['A - B - C.FLAC', {artist: 'A', title: 'B - C'}],
  ['03 - Intro.m4a', {title: 'Intro'}],
  ['101 - Walk.flac', {title: 'Walk'}],
  ['07 Walk.m4a', {title: 'Walk'}],
  ['03 - Band - Intro.m4a', {artist: 'Band', title: 'Intro'}],
  ['001. Low End - Walk.mp3', {artist: 'Low End', title: 'Walk'}],
  ['1.01 Low End - Walk.mp3', {artist: 'Low End', title: 'Walk'}],
  ['2-11 Low End – Walk.m4a', {artist: 'Low End', title: 'Walk'}],
  ['04 - 311 - Down.mp3', {artist: '311', title: 'Down'}],
  ['50 Cent - In da Club.mp3', {artist: '50 Cent', title: 'In da Club'}],
  ['3 Doors Down - Kryptonite.mp3', {artist: '3 Doors Down', title: 'Kryptonite'}],
  ['25 or 6 to 4.mp3', {title: '25 or 6 to 4'}],
  ['1999.mp3', {title: '1999'}],
  ['01.wav', {title: '01'}],
  ['100% #1 <b>練習</b>.wav', {title: '100% #1 <b>練習</b>'}],
  ['Mr. Big-Time', {title: 'Mr. Big-Time'}],
  ['.mp3', {title: '.mp3'}],
])('the file %s is named %j', (fileName, names) => {
  expect(namesFromFile(fileName)).toEqual(names);
});

test('audio is told from text, documents and pictures by its first bytes', () => {
  const audio = ['ID3\x04', '\xff\xfb\x90', '\xff\xf1P', '\0\0\0 ftyp', 'RIFF$', 'fLaC', 'OggS'];
  const other = ['', 'Set list', '\xff\xfeS\0e\0', '%PDF-1.7', '\xff\xd8\xff\xe0', '<html>'];
  expect([...audio, ...other].filter(beginsLikeAudio)).toEqual(audio);
});

test('a mixed import says what became of every file, and keeps access only to those it lists', async () => {
  const app = await withImports({'old.mp3': {}});
  Object.assign(app.disk, {
    'new.mp3': {},
    'drm.m4p': {reason: 'undecodable', head: '\0\0\0 ftyp'},
    'empty.mp3': {reason: 'undecodable', head: ''},
    'notes.mp3': {reason: 'undecodable', head: 'Set list'},
    'set.mp3': {reason: 'tooLong'},
  });
  await pick(app, ...Object.keys(app.disk), 'gone.mp3');
  expect(said(app)).toEqual([
    'Imported 1 song',
    '1 song already in My Songs',
    '1 song listed as "Cannot be played"',
    expect.stringMatching(/^drm.m4p: It is protected/),
    '4 files could not be used',
    'empty.mp3: It is empty.',
    'notes.mp3: It is not audio.',
    expect.stringMatching(/^set.mp3: .*15 minutes/),
    'gone.mp3: The file could not be opened.',
    expect.stringMatching(/afresh/),
  ]);
  expect(imports(app).map(song => `${song.title} ${song.availability}`)).toEqual([
    'old available',
    'new available',
    'drm unplayable',
  ]);
  expect(granted(app)).toEqual(['ref:old.mp3', 'ref:new.mp3', 'ref:drm.m4p']);
  expect(app.songFiles.openCopies).toBe(0);
});

test('a header with no sound after it is named and not added', async () => {
  const app = await withImports({'a.mp3': {}});
  app.disk['take 1.wav'] = {reason: 'undecodable', head: 'RIFF', fileSize: 44};
  await pick(app, 'take 1.wav');
  expect(said(app)).toEqual(['1 file could not be used', 'take 1.wav: It holds no sound.']);
  expect(imports(app)).toHaveLength(1);
});

test('a file of a known name and size revives its entry, says so, and is analysed afresh', async () => {
  const app = await withImports({'a.mp3': {}});
  const {id} = app.song('a');
  const found = {analysisState: 'done', detectedKeyRoot: 4, detectedMode: 'major', bpm: 99};
  await app.run(songChanged({id, ...found, speedPct: 70, availability: 'unavailable'}));
  await pick(app, 'a.mp3');
  expect(said(app)[0]).toBe('1 song available again');
  expect(imports(app)).toMatchObject([
    {id, availability: 'available', speedPct: 70, analysisState: 'pending', bpm: undefined},
  ]);
  await pick(app, 'a.mp3', 'a.mp3');
  expect([said(app)[0], imports(app).length]).toEqual(['2 songs already in My Songs', 1]);
});

test('a long import shows its songs as it goes, in few changes to the library', async () => {
  const names = Array.from({length: 300}, (_, i) => `${i}.mp3`);
  const app = await launch({disk: Object.fromEntries(names.map(name => [name, {copyMs: 10}]))});
  await pick(app, ...names);
  expect(imports(app).length).toBeGreaterThan(90);
  await settle(3000);
  expect([said(app), imports(app).length]).toEqual([['Imported 300 songs'], 300]);
  expect(app.storage.writes.length).toBeLessThan(6);
});

describe('Undo', () => {
  let app;
  let id;

  beforeEach(async () => {
    app = await withImports({'a.mp3': {}, 'b.mp3': {}});
    id = app.song('a').id;
    for (const each of [LOOPS[0].id, id, app.song('b').id]) {
      await app.run(addToPlaylist(2, each));
    }
    await app.run(addToPlaylist(5, id));
    await app.run(abLoopStored({songId: id, aMs: 1000, bMs: 4000, enabled: true}));
  });

  test.each([
    ['removing an import', () => removeSong(id)],
    ['taking a song out of a playlist', () => removeFromPlaylist(2, id)],
    ['deleting a playlist', () => deletePlaylist(2)],
  ])('takes back %s, for good', async (_, loss) => {
    const kept = each => {
      const {songs, abLoops, playlists} = savedOf(each.state());
      return {songs, abLoops, playlists: playlists.map(({name, songIds}) => ({name, songIds}))};
    };
    const before = kept(app);
    await app.run(loss());
    expect(kept(app)).not.toEqual(before);
    undo(app);
    await settle();
    const again = await app.relaunch();
    expect(kept(again)).toEqual(before);
    await again.run(chooseSong(id));
    expect([again.deck.url, granted(again)]).toEqual(['a.mp3', ['ref:a.mp3', 'ref:b.mp3']]);
  });

  test.each([
    ['the message has gone', () => app.run(toastDismissed())],
    ['the app was closed on it', () => app.relaunch()],
  ])('holds the file until %s', async (_, end) => {
    await app.run(removeSong(id));
    expect(granted(app)).toContain('ref:a.mp3');
    await end();
    expect(granted(app)).toEqual(['ref:b.mp3']);
  });

  test('does not let go of a file that is being imported again', async () => {
    await app.run(removeSong(id));
    app.disk['a.mp3'].copyMs = 3000;
    await pick(app, 'a.mp3');
    await app.run(toastDismissed());
    await settle(3000);
    expect([imports(app).length, granted(app).length]).toEqual([2, 2]);
  });
});
