import {readFileSync} from 'node:fs';
import {createBackup} from '../../../flows/backup/create';
import {pickBackup, restoreBackup} from '../../../flows/backup/restore';
import {correctKey} from '../../../flows/corrections';
import {importSongs} from '../../../flows/importSongs';
import {chooseSong} from '../../../flows/openSong';
import {setPitch} from '../../../flows/pitch';
import {addToPlaylist} from '../../../flows/playlists';
import {playPlaylist, skip} from '../../../flows/queue';
import {answerSheet} from '../../../flows/songKey';
import {pause, play} from '../../../flows/transport';
import {scaleLabel} from '../../../labels/music';
import {songFacts} from '../../../labels/songs';
import {LOOPS} from '../../../loops/catalogue';
import {playbackChanged} from '../../../slices/playback';
import {scaleChanged} from '../../../slices/scale';
import {cadence} from '../support/cadence';
import {launch, withImports} from '../support/fakeEdge';
import {fakeStorage} from '../support/fakeStorage';

jest.useFakeTimers();

let app;
const choose = title => app.run(chooseSong(app.song(title).id));
const scale = () => scaleLabel(app.state().scale);
const heard = () => [scale(), app.deck.playback.speedPct, app.deck.playback.pitchSemitones];
const fixture = name => readFileSync(`__tests__/fixtures/${name}.json`, 'utf8');

async function runAll(...actions) {
  for (const action of actions) {
    await app.run(action);
  }
}

async function restore(text) {
  app.backupFiles.nextPick = text;
  await app.run(restoreBackup(await app.run(pickBackup())));
}

describe('three songs with different keys, speeds and pitches each come back right', () => {
  const DISK = {'applied.mp3': cadence(), 'corrected.mp3': cadence(200), 'uncertain.mp3': {}};
  const LEFT = {
    applied: ['A minor', 70, -2],
    corrected: ['D major', 100, 3],
    uncertain: ['F minor', 125, 0],
  };
  let stored;
  let backup;

  async function expectEachFromLibrary() {
    for (const title of [
      'applied',
      'uncertain',
      'corrected',
      'applied',
      'corrected',
      'uncertain',
    ]) {
      await choose(title);
      expect(heard()).toEqual(LEFT[title]);
    }
    expect(app.system.sheets).toBe(0);
  }

  async function expectEachInPlaylist() {
    for (const [i, left] of Object.values(LEFT).entries()) {
      await app.run(i === 0 ? playPlaylist(1) : skip(1));
      expect(heard()).toEqual(left);
    }
  }

  beforeAll(async () => {
    app = await withImports(DISK);
    await choose('applied');
    await runAll(answerSheet(true), playbackChanged({speedPct: 70}), setPitch(-2));
    await choose('corrected');
    await runAll(correctKey({keyRoot: 2, mode: 'major'}), answerSheet(true), setPitch(3));
    await choose('uncertain');
    await runAll(
      answerSheet(false),
      scaleChanged({keyRoot: 5, type: 'minor'}),
      playbackChanged({speedPct: 125}),
    );
    await runAll(
      ...Object.keys(LEFT).map(title => addToPlaylist(1, app.song(title).id)),
      createBackup(),
    );
    stored = {...app.storage.data};
    backup = app.backupFiles.saved[0].text;
  });

  test('from the Library and in a playlist, whose rows tell what will be heard', async () => {
    app.system.sheets = 0;
    await expectEachFromLibrary();
    await expectEachInPlaylist();
    expect(songFacts(app.song('applied'))).toBe('A → G minor · 98 BPM · 70 % · 0:32');
  });

  test('after a restart', async () => {
    app = await launch({storage: fakeStorage(stored), disk: DISK});
    expect(heard()).toEqual(LEFT.uncertain);
    await expectEachInPlaylist();
    await expectEachFromLibrary();
  });

  test('after a restore on an empty install', async () => {
    app = await launch({disk: DISK});
    await restore(backup);
    app.songFiles.nextPick = Object.keys(DISK);
    await app.run(importSongs());
    await expectEachInPlaylist();
    await expectEachFromLibrary();
  });

  test('after a restore while one of them plays, though the backup was made under another', async () => {
    app = await launch({storage: fakeStorage(stored), disk: DISK});
    await choose('applied');
    await runAll(setPitch(5), scaleChanged({keyRoot: 1}));
    await restore(backup);
    expect(heard()).toEqual(LEFT.applied);
    await expectEachFromLibrary();
  });
});

describe('a song whose key is uncertain', () => {
  async function scaleOnReturn() {
    await choose('other');
    await app.run(scaleChanged({type: 'bluesMinor', keyRoot: 11}));
    await choose('tune');
    return scale();
  }

  beforeEach(async () => {
    app = await withImports({'tune.mp3': {}, 'other.mp3': {}});
    await app.run(scaleChanged({keyRoot: 7}));
    await choose('tune');
  });

  test.each([
    ['remembers a key that was kept', [answerSheet(false)], 'G major blues'],
    ['remembers a key that was chosen as it played', [scaleChanged({keyRoot: 4})], 'E major blues'],
    [
      'remembers a key that it went on to play under',
      [pause(), scaleChanged({keyRoot: 4}), play()],
      'E major blues',
    ],
    [
      'does not take a scale that was studied while it was paused',
      [answerSheet(false), pause(), scaleChanged({keyRoot: 4})],
      'G major blues',
    ],
    [
      'does not take the key that it merely found on screen',
      [scaleChanged({pattern: 2, type: 'pentaMajor'}), pause(), play()],
      'B minor blues',
    ],
  ])('%s', async (_, actions, expected) => {
    await runAll(...actions);
    expect(await scaleOnReturn()).toBe(expected);
  });
});

describe('from version 1', () => {
  const disk = {'A Band - Übung.mp3': cadence(-40)};

  test('the speed and pitch go to the last song alone, which is offered its tuning too', async () => {
    app = await launch({storage: fakeStorage(JSON.parse(fixture('storage-v1'))), disk});
    // Analysis of this file would say 96 BPM, but what was shown stays.
    expect(app.deck.bpm).toBe(2 * 98.0286256147695);
    expect(Math.abs(app.song('Übung').detectedCents + 40)).toBeLessThan(5);
    await app.run(chooseSong(LOOPS[0].id));
    expect(heard().slice(1)).toEqual([100, 0]);
    await app.run(scaleChanged({type: 'bluesMajor', keyRoot: 0}));
    await choose('Übung');
    expect(heard()).toEqual(['A minor blues', 60, -2]);
  });

  test('a backup gives them to a song only if no other was ever played', async () => {
    const backup = JSON.parse(fixture('backup-v1'));
    const slowed = () => Object.values(app.state().songs).filter(song => song.speedPct !== 100);
    app = await launch();
    await restore(JSON.stringify(backup));
    expect(slowed()).toMatchObject([{title: 'Übung', speedPct: 60, pitchSemitones: -2}]);
    backup.songs[0].lastPosMs = 1000;
    await restore(JSON.stringify(backup));
    expect(slowed()).toEqual([]);
  });
});
