import {analyseSong, cancelAnalysis} from '../../../flows/analysis';
import {correctTempo} from '../../../flows/corrections';
import {chooseSong} from '../../../flows/openSong';
import {loadSong} from '../../../flows/loadSong';
import {addToPlaylist} from '../../../flows/playlists';
import {playPlaylist} from '../../../flows/queue';
import {answerSheet} from '../../../flows/songKey';
import {pause} from '../../../flows/transport';
import {scaleLabel} from '../../../labels/music';
import {scaleChanged} from '../../../slices/scale';
import {songChanged} from '../../../slices/songs';
import {minorCadence} from '../../audio/support/music';
import {settle, withImports} from '../support/fakeEdge';

jest.useFakeTimers();

const samples = {sampleRate: 48000, channels: [minorCadence(98, 12)]};

let app;
const choose = title => app.run(chooseSong(app.song(title).id));
const scale = () => scaleLabel(app.state().scale);
const START = {type: 'bluesMajor', keyRoot: 4, pattern: 3};

/** Chooses the song, and dispatches `action` as soon as its analysis has begun. */
function interrupt(title, action) {
  const unsubscribe = app.store.subscribe(() => {
    if (app.song(title).analysisState === 'running') {
      unsubscribe();
      void Promise.resolve().then(() => app.store.dispatch(action));
    }
  });
  return choose(title);
}

beforeEach(async () => {
  app = await withImports({'tune.mp3': {samples}, 'silence.mp3': {}});
  await app.run(scaleChanged(START));
});

test('the first load asks; Apply keeps the family and pattern; later loads need no asking', async () => {
  await choose('tune');
  expect([app.system.sheets, scale()]).toEqual([1, 'E major blues']);
  await app.run(answerSheet(true));
  expect(app.state().scale).toMatchObject({type: 'bluesMinor', keyRoot: 9, pattern: 3});
  await app.run(pause());
  await app.run(scaleChanged(START));
  await choose('tune');
  expect([app.system.sheets, scale()]).toEqual([1, 'A minor blues']);
});

test('"Keep current scale" holds for later loads', async () => {
  await choose('tune');
  await app.run(answerSheet(false));
  await choose('tune');
  expect([app.system.sheets, scale()]).toEqual([1, 'E major blues']);
});

test('an uncertain key is never applied', async () => {
  await choose('silence');
  await app.run(answerSheet(true));
  await choose('silence');
  expect([app.song('silence').analysisState, scale()]).toEqual(['done', 'E major blues']);
});

test('in a playlist the key is applied without the sheet, which waits for a direct load', async () => {
  await app.run(addToPlaylist(1, app.song('tune').id));
  await app.run(playPlaylist(1));
  expect([app.system.sheets, scale()]).toEqual([0, 'A minor blues']);
  await choose('tune');
  expect(app.system.sheets).toBe(1);
});

test('the tempo drives the deck, and its correction and the scale survive a restart', async () => {
  await choose('tune');
  await app.run(answerSheet(true));
  expect(app.deck.bpm).toBeCloseTo(98, 0);
  await app.run(correctTempo(app.deck.bpm * 2));
  await app.run(correctTempo(app.deck.bpm * 2));
  await app.run(scaleChanged(START));
  app = await app.relaunch();
  expect(app.deck.bpm / 2).toBeCloseTo(98, 0);
  expect([app.system.sheets, scale()]).toEqual([0, 'E major blues']);
});

test('a cancelled run stores nothing, and one cut off by closing the app starts again', async () => {
  await interrupt('tune', cancelAnalysis());
  expect(app.song('tune')).toMatchObject({analysisState: 'pending'});
  const key = `song/${app.song('tune').id}`;
  app.storage.data[key] = app.storage.data[key].replace('pending', 'running');
  expect((await app.relaunch()).song('tune')).toMatchObject({
    analysisState: 'done',
    detectedKeyRoot: 9,
  });
});

test('a result that arrives after the user has left the song is stored and not applied', async () => {
  await app.run(songChanged({id: app.song('tune').id, keepScale: false}));
  app.disk['silence.mp3'].decodeMs = 0;
  await interrupt('tune', loadSong(app.song('silence').id, {autoplay: true}));
  expect([app.song('tune').detectedKeyRoot, scale()]).toEqual([9, 'E major blues']);
});

test('a failure leaves the song playing, and Retry works', async () => {
  app.disk['tune.mp3'] = {samples: {channels: null}};
  await choose('tune');
  expect([app.song('tune').analysisState, app.deck.playing]).toEqual(['failed', true]);
  app.disk['tune.mp3'] = {samples};
  await app.run(analyseSong());
  await settle();
  expect(app.song('tune').analysisState).toBe('done');
});

test('if the user has moved on, the key is applied without the sheet, which waits for the next load', async () => {
  app.system.screen = 'Settings';
  await choose('tune');
  expect([app.system.sheets, scale()]).toEqual([0, 'A minor blues']);
  app.system.screen = 'Practice';
  await choose('tune');
  expect(app.system.sheets).toBe(1);
});

describe('a long song that gives up its memory for one that then fails', () => {
  const giveWay =
    comesBackAs =>
    (dispatch, _, {deck}) => {
      Object.assign(handed, {
        isFreed: true,
        channels: [new Float32Array(samples.channels[0].length)],
      });
      deck.samples = () => comesBackAs;
      return dispatch(loadSong(app.song('silence').id, {autoplay: true}));
    };
  let handed;

  beforeEach(() => {
    handed = {...samples};
    app.deck.samples = () => handed;
    app.disk['silence.mp3'] = {reason: 'undecodable'};
  });

  test('is analysed from its sound once it is back, never from the freed memory', async () => {
    await interrupt('tune', giveWay(samples));
    expect(app.song('tune')).toMatchObject({analysisState: 'done', detectedKeyRoot: 9});
  });

  test('leaves the player empty if it cannot come back', async () => {
    await interrupt('tune', giveWay(null));
    expect(app.state().transport).toMatchObject({songId: null, playing: false});
    expect(app.song('tune').analysisState).toBe('pending');
  });
});
