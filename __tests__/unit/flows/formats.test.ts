// What a released version stored must open whole in every later one. Add fixtures; never edit them.
import {readFileSync} from 'node:fs';
import {pickBackup, restoreBackup} from '../../../flows/backup/restore';
import {chooseSong} from '../../../flows/openSong';
import {LOOPS} from '../../../loops/catalogue';
import {FORMAT_VERSION} from '../../../records/migration';
import {launch} from '../support/fakeEdge';
import {fakeStorage} from '../support/fakeStorage';

jest.useFakeTimers();

const fixture = name => readFileSync(`__tests__/fixtures/${name}.json`, 'utf8');

function expectVersion1(app) {
  const state = app.state();
  const song = app.song('Übung');
  expect(song).toMatchObject({
    artist: 'A Band',
    detectedKeyRoot: 9,
    detectedMode: 'minor',
    correctedBpm: 2 * song.bpm,
    speedPct: 60,
    pitchSemitones: -2,
    scaleKey: {keyRoot: 9, mode: 'minor'},
    keepScale: true,
    lastPosMs: 3000,
  });
  expect(song.bpm).toBeCloseTo(98, 0);
  expect(state).toMatchObject({
    scale: {
      type: 'bluesMinor',
      keyRoot: 9,
      pattern: 2,
      strings: 5,
      viewMode: 'zoom',
      labelStyle: 'degree',
      hiddenNotes: ['E:5'],
    },
    playback: {speedPct: 60, pitchSemitones: -2, bassMuted: true},
    preferences: {theme: 'light', followPitch: true},
    abLoops: {[song.id]: {aMs: 2000, bMs: 5000, enabled: true}},
  });
  expect(state.playlists[2].name).toBe('Set 🎸');
  expect(state.playlists[2].songIds.map(id => state.songs[id].title)).toEqual([
    'Übung',
    'Night Shift Funk',
  ]);
  expect(state.effects.find(slot => slot.enabled)).toMatchObject({
    kind: 'delay',
    bpmSync: true,
    params: {beats: 1 / 3},
  });
  expect(state.pedals.mappings).toContainEqual({action: 'nextView', keyCode: 'Space'});
}

function expectVersion2(app) {
  expect(app.song('Slow')).toMatchObject({
    speedPct: 75,
    pitchSemitones: 3,
    tuneCents: 40,
    correctedKey: {keyRoot: 0, mode: 'major'},
    correctedBpm: 148,
    detectedCents: -40,
    keyGuesses: [
      {keyRoot: 5, mode: 'major'},
      {keyRoot: 0, mode: 'major'},
    ],
    bpmGuesses: [99, 148],
  });
  const {preferences, scale, effects, pedals} = app.state();
  expect(preferences).toMatchObject({
    snapToBeat: true,
    countIn: true,
    leftHanded: true,
    bypassEffects: true,
  });
  expect(scale.octaveUpFrom).toBe(2);
  expect(effects.find(slot => slot.kind === 'flanger').params.bars).toBe(4);
  expect(effects.find(slot => slot.kind === 'compressor').params.followsSong).toBe(1);
  expect(pedals.mappings.slice(-2).map(({action}) => action)).toEqual(['restart', 'nextSong']);
}

describe.each([
  [1, [expectVersion1], null, ['Übung']],
  [2, [expectVersion1, expectVersion2], {slot: 3, index: 0}, ['Übung', 'Slow']],
])('version %i', (version, checks, queue, imports) => {
  test('app data opens whole, and again once it has been rewritten', async () => {
    const first = await launch({
      storage: fakeStorage(JSON.parse(fixture(`storage-v${version}`))),
      disk: {'A Band - Übung.mp3': {}},
    });
    for (const app of [first, await first.relaunch()]) {
      checks.forEach(check => check(app));
      expect(app.deck.url).toBe('A Band - Übung.mp3');
      expect(app.state()).toMatchObject({notices: {cloudCopyQueued: true}, transport: {queue}});
    }
    for (const [key, text] of Object.entries(first.storage.data)) {
      expect([key, JSON.parse(text).version]).toEqual([
        expect.not.stringContaining('set-aside'),
        FORMAT_VERSION,
      ]);
    }
  });

  test('a backup restores whole, and its loops keep their ids', async () => {
    const app = await launch();
    app.backupFiles.nextPick = fixture(`backup-v${version}`);
    await app.run(restoreBackup(await app.run(pickBackup())));
    checks.forEach(check => check(app));
    const missing = Object.values(app.state().songs).filter(
      song => song.availability !== 'available',
    );
    expect(missing.map(song => song.title)).toEqual(imports);
  });
});

test.each([
  ['the only song that it shows as played', 0, 'Übung'],
  ['the song in the player, if it shows several', 2, LOOPS[5].title],
])('the speed and pitch of a version 1 backup go to %s', async (_, playedLoops, title) => {
  const backup = JSON.parse(fixture('backup-v1'));
  backup.songs.slice(0, playedLoops).forEach(song => (song.lastPosMs = 1000));
  const app = await launch();
  await app.run(chooseSong(LOOPS[5].id));
  app.backupFiles.nextPick = JSON.stringify(backup);
  await app.run(restoreBackup(await app.run(pickBackup())));
  const altered = Object.values(app.state().songs).filter(song => song.speedPct !== 100);
  expect(altered).toMatchObject([{title, speedPct: 60, pitchSemitones: -2}]);
  expect(app.deck.playback.speedPct).toBe(app.song(LOOPS[5].title).speedPct);
});
