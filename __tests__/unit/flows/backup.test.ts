import {copyToCloud, createBackup} from '../../../flows/backup/create';
import {pickBackup, restoreBackup} from '../../../flows/backup/restore';
import {importSongs} from '../../../flows/importSongs';
import {chooseSong} from '../../../flows/openSong';
import {moveMarker} from '../../../flows/markers';
import {addToPlaylist, renamePlaylist} from '../../../flows/playlists';
import {playPlaylist} from '../../../flows/queue';
import {pause, seek} from '../../../flows/transport';
import {LOOPS} from '../../../loops/catalogue';
import {parseBackup} from '../../../records/backup';
import {abLoopStored} from '../../../slices/abLoops';
import {effectChanged} from '../../../slices/effects';
import {scaleChanged} from '../../../slices/scale';
import {songChanged} from '../../../slices/songs';
import {toastDismissed} from '../../../slices/toast';
import {launch, settle, withImports} from '../support/fakeEdge';
import {fakeStorage} from '../support/fakeStorage';

jest.useFakeTimers();

const NAME = ' <b>練習</b> 🎸 "Übung" \\n';
const DISK = {'Übung.mp3': {}, 'b.mp3': {}};
const OTHER_ID = '00000000-0000-4000-8000-000000000000';

let source;
let text;

async function restore(app, file) {
  app.backupFiles.nextPick = file;
  const backup = await app.run(pickBackup());
  return backup && app.run(restoreBackup(backup));
}
const songsOf = (app, slot) =>
  app.state().playlists[slot - 1].songIds.map(id => app.state().songs[id]);
const settingsOf = app => {
  const {scale, playback, effects, abLoops, pedals, preferences, playlists} = app.state();
  return {scale, playback, effects, abLoops, pedals, preferences, playlists};
};

beforeEach(async () => {
  source = await withImports({...DISK});
  for (const id of [source.song('b').id, LOOPS[1].id, source.song('Übung').id]) {
    await source.run(addToPlaylist(3, id));
  }
  await source.run(renamePlaylist(3, NAME));
  await source.run(chooseSong(source.song('b').id));
  await source.run(moveMarker('B', 5000));
  await source.run(scaleChanged({strings: 5}));
  await source.run(effectChanged({kind: 'delay', params: {beats: 1 / 3}}));
  await source.run(createBackup());
  text = source.backupFiles.saved[0].text;
});

test('on an empty install the loops play, and importing the files revives the rest in place', async () => {
  let app = await launch({disk: {...DISK}});
  await restore(app, text);
  app = await app.relaunch();
  expect(settingsOf(app)).toEqual(settingsOf(source));
  expect(songsOf(app, 3).map(song => song.availability)).toEqual([
    'unavailable',
    'available',
    'unavailable',
  ]);
  await app.run(playPlaylist(3));
  expect(app.deck.url).toContain(LOOPS[1].slug);

  app.songFiles.nextPick = Object.keys(DISK);
  await app.run(importSongs());
  expect(songsOf(app, 3)).toEqual(
    songsOf(source, 3).map(({id}) => expect.objectContaining({id, availability: 'available'})),
  );
});

test('files imported before the restore take their places, whichever way accents are written', async () => {
  const app = await withImports({['Übung.mp3'.normalize('NFD')]: {}, 'b.mp3': {}, 'extra.mp3': {}});
  await restore(app, text);
  expect(songsOf(app, 3).map(song => song.availability)).toEqual(Array(3).fill('available'));
  expect(Object.values(app.state().songs).filter(song => song.source === 'library')).toHaveLength(
    3,
  );
  expect(app.state().abLoops[app.song('b').id].bMs).toBe(5000);
});

const reversed = value =>
  Array.isArray(value)
    ? value.map(reversed)
    : value && typeof value === 'object'
      ? Object.fromEntries(
          Object.entries(value)
            .map(([key, each]) => [key, reversed(each)])
            .reverse(),
        )
      : value;

test.each([
  ['a byte-order mark', json => `\uFEFF${json}`],
  ['CRLF', json => `${json.replaceAll('\n', '\r\n')}\r\n`],
  ['no spacing', json => JSON.stringify(JSON.parse(json))],
  ['reordered keys', json => JSON.stringify(reversed(JSON.parse(json)), null, '\t')],
])('a backup with %s restores the same', async (_, rewrite) => {
  const app = await launch();
  await restore(app, rewrite(text));
  expect(settingsOf(app)).toEqual(settingsOf(source));
  expect(app.state().playlists[2].name).toBe(NAME);
});

const edited = edit => () => {
  const backup = JSON.parse(text);
  edit(backup);
  return JSON.stringify(backup);
};

test.each([
  ['cut-off JSON', () => text.slice(0, 500), /^It has been cut short or damaged.$/],
  ['an empty file', () => '', /^It is empty.$/],
  ['a song', () => 'ID3\x04\0\uFFFD\uFFFD', /^It is not a backup made by this app.$/],
  ['garbled bytes for a value', edited(b => (b.createdAt = '\uFFFD\0')), /^[ -~]*createdAt[ -~]*$/],
  ['other JSON', () => '"hello"', /not a backup/],
  ['too large a file', () => ({ok: false, reason: 'tooLarge'}), /10 MB/],
  ['a newer version', edited(b => (b.version = 99)), /newer version/],
  ['no playlists', edited(b => delete b.playlists), /at playlists. The value is missing/],
  ['a repeated slot', edited(b => (b.playlists[0].slot = 3)), /slot 3 is repeated/],
  ['slot 17', edited(b => (b.playlists[0].slot = 17)), /playlists.0.slot.*17/],
  ['a long name', edited(b => (b.playlists[0].name = 'x'.repeat(41))), /40 characters/],
  [
    'an unknown song',
    edited(b => b.playlists[4].songIds.push(OTHER_ID)),
    /Playlist 5 names a song that the file does not list/,
  ],
  [
    'a song twice in a playlist',
    edited(b => b.playlists[2].songIds.push(LOOPS[1].id)),
    /song .* is repeated/,
  ],
  ['a song listed twice', edited(b => b.songs.push(b.songs[0])), /song .* is repeated/],
  ['a speed out of range', edited(b => (b.settings.playback.speedPct = 400)), /speedPct.*400/],
  ['an effect out of range', edited(b => (b.settings.effects[0].params.mixPct = -1)), /mixPct.*-1/],
  ['a loop too short', edited(b => (b.settings.abLoops[0].aMs = 4900)), /500 ms after A/],
])('%s is refused with its cause, and changes nothing', async (_, file, cause) => {
  const [before, stored] = [source.state(), {...source.storage.data}];
  await restore(source, file());
  expect(source.state()).toEqual({
    ...before,
    toast: {text: 'Backup file invalid', detail: expect.stringMatching(cause), isError: true},
  });
  expect(source.storage.data).toEqual(stored);
});

test('the loaded song keeps its place through a restore', async () => {
  await source.run(pause());
  await source.run(seek(2500));
  await restore(source, text);
  expect([source.deck.position, source.song('b').lastPosMs]).toEqual([2500, 2500]);
});

test('a backup made after a song became unreadable restores, and an earlier one mends the song', async () => {
  const song = source.song('Übung');
  source.storage.data[`song/${song.id}`] = '{"version":2,"value":{"id"';
  const app = await source.relaunch();
  await app.run(createBackup());
  await restore(app, app.backupFiles.saved[0].text);
  expect(app.state().toast.text).toBe('Backup restored');
  expect(songsOf(app, 3)[2].title).toBe('Unknown song');
  await restore(app, text);
  expect(songsOf(app, 3)[2].title).toBe('Übung');
});

test('a song imported after the backup keeps all that it has; a listed one is as it was then', async () => {
  source.disk['later.mp3'] = {};
  source.songFiles.nextPick = ['later.mp3'];
  await source.run(importSongs());
  for (const {id} of [source.song('later'), source.song('Übung')]) {
    await source.run(abLoopStored({songId: id, aMs: 100, enabled: false}));
    await source.run(songChanged({id, correctedBpm: 148}));
  }
  await restore(source, text);
  const own = ({id, correctedBpm}) => [source.state().abLoops[id]?.aMs, correctedBpm];
  expect(own(source.song('later'))).toEqual([100, 148]);
  expect(own(source.song('Übung'))).toEqual([undefined, undefined]);
});

test('a restore during an import drops no song, however slow the writes', async () => {
  const names = Array.from({length: 60}, (_, i) => `${i}.mp3`);
  names.forEach(name => (source.disk[name] = {copyMs: 50}));
  source.songFiles.nextPick = names;
  source.storage.lagMs = () => 200;
  source.store.dispatch(importSongs());
  await settle(800);
  source.store.dispatch(restoreBackup(parseBackup(text, [])));
  await settle(5000);
  const app = await source.relaunch();
  expect(names.filter((_, i) => !app.song(`${i}`))).toEqual([]);
});

test('no backup is made that lacks unread data, or is too large to restore', async () => {
  const storage = fakeStorage(source.storage.data);
  storage.broken = ['getMany'];
  const unread = await launch({storage});
  await source.run(songChanged({id: source.song('b').id, title: '練'.repeat(3.6e6)}));
  for (const [app, cause] of [
    [unread, /not been read/],
    [source, /10 MB/],
  ]) {
    await app.run(copyToCloud());
    expect([app.backupFiles.shared, app.state().toast.detail]).toEqual([
      [],
      expect.stringMatching(cause),
    ]);
  }
});

test('what a backup lacks, from before a field was added, takes its default', async () => {
  const app = await launch();
  const {effects, preferences} = app.state();
  await restore(
    app,
    edited(({settings}) => {
      settings.effects.forEach(slot => (slot.params = {}));
      delete settings.preferences.leftHanded;
    })(),
  );
  expect(app.state()).toMatchObject({effects, preferences, toast: {text: 'Backup restored'}});
});

test('a reference in a backup is never opened', async () => {
  const app = await launch({disk: {...DISK}});
  await restore(
    app,
    edited(b =>
      Object.assign(b.songs.at(-1), {libraryRef: 'ref:b.mp3', availability: 'available'}),
    )(),
  );
  await app.run(chooseSong(app.song('b').id));
  expect([app.deck.url, app.song('b').availability]).toEqual([null, 'unavailable']);
});

test('when storage fails during a restore, the old data is whole', async () => {
  const app = await launch();
  await app.run(addToPlaylist(1, LOOPS[0].id));
  const [before, stored] = [settingsOf(app), {...app.storage.data}];
  app.storage.broken = ['setMany'];
  await restore(app, text);
  expect(app.state().toast.text).toBe('Could not restore. Your data is unchanged.');
  app.storage.broken = [];
  await settle(10000);
  expect(settingsOf(app)).toEqual(before);
  expect(app.storage.data).toEqual(stored);
});

test('offline, one cloud copy is queued across a restart, and a retry shares it', async () => {
  source.system.online = false;
  await source.run(copyToCloud());
  await source.run(copyToCloud());
  expect([source.state().toast.isError, source.backupFiles.shared]).toEqual([true, []]);
  await source.run(toastDismissed());
  source.system.reconnect();
  expect(source.state().toast.text).toBe('A cloud copy is waiting');

  const app = await source.relaunch();
  expect(app.state().toast.text).toBe('A cloud copy is waiting');
  await app.run(copyToCloud());
  expect(app.backupFiles.shared).toHaveLength(1);
  expect(app.state().notices.cloudCopyQueued).toBe(false);
});
