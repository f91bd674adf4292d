// What a released version stored must open whole in every later one. Add fixtures; never edit them.
import {readFileSync} from 'node:fs';
import {pickBackup, restoreBackup} from '../../../flows/backup/restore';
import {launch} from '../support/fakeEdge';
import {fakeStorage} from '../support/fakeStorage';

jest.useFakeTimers();

const fixture = name => readFileSync(`__tests__/fixtures/${name}.json`, 'utf8');

function expectAllOfIt(app) {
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

test('app data of version 1 opens whole', async () => {
  const app = await launch({
    storage: fakeStorage(JSON.parse(fixture('storage-v1'))),
    disk: {'A Band - Übung.mp3': {}},
  });
  expectAllOfIt(app);
  expect(app.deck.url).toBe('A Band - Übung.mp3');
  expect(app.state().notices.cloudCopyQueued).toBe(true);
  expect(Object.keys(app.storage.data).join()).not.toContain('set-aside');
});

test('a backup of version 1 restores whole, and its loops keep their ids', async () => {
  const app = await launch();
  app.backupFiles.nextPick = fixture('backup-v1');
  await app.run(restoreBackup(await app.run(pickBackup())));
  expectAllOfIt(app);
  const missing = Object.values(app.state().songs).filter(
    song => song.availability !== 'available',
  );
  expect(missing.map(song => song.title)).toEqual(['Übung']);
});
