import fc from 'fast-check';
import {correctKey, correctTempo, tuneToA440} from '../../../flows/corrections';
import {chooseSong} from '../../../flows/openSong';
import {answerSheet} from '../../../flows/songKey';
import {scaleLabel} from '../../../labels/music';
import {steppedTempo, tappedTempo, withTap} from '../../../records/tempoCorrection';
import {scaleChanged} from '../../../slices/scale';
import {selectBeatStatus, selectCentsOutOfTune} from '../../../slices/selectors';
import {cadence} from '../support/cadence';
import {withImports} from '../support/fakeEdge';

jest.useFakeTimers();

let app;
const choose = title => app.run(chooseSong(app.song(title).id));
const scale = () => scaleLabel(app.state().scale);
const trackedBpm = ({beats}) => (60000 * (beats.length - 1)) / (beats.at(-1) - beats[0]);

beforeEach(async () => {
  app = await withImports({'tune.mp3': cadence(), 'flat.mp3': cadence(-40), 'silence.mp3': {}});
});

test('a scale that shows the song’s key follows its correction and the way back; another stays', async () => {
  await choose('tune');
  await app.run(answerSheet(true));
  await app.run(correctKey({keyRoot: 0, mode: 'major'}));
  expect(scale()).toBe('C major');
  await app.run(correctKey(null));
  expect([scale(), app.song('tune').correctedKey]).toEqual(['A minor', undefined]);
  await app.run(scaleChanged({keyRoot: 4}));
  await app.run(correctKey({keyRoot: 0, mode: 'major'}));
  await choose('tune');
  expect(scale()).toBe('E minor');
});

test('beats come after the key and tempo at each load, and follow a correction and the way back', async () => {
  const seen = [];
  app.store.subscribe(() => {
    const step = `${app.song('tune').analysisState} ${selectBeatStatus(app.state())}`;
    seen.push(...(step === seen.at(-1) ? [] : [step]));
  });
  await choose('tune');
  expect(seen).toEqual(['pending none', 'running tracking', 'done tracking', 'done beats']);
  expect(trackedBpm(app.deck)).toBeCloseTo(98, 0);
  app.store.dispatch(correctTempo(140));
  expect(app.deck).toMatchObject({bpm: 140, beats: null});
  await app.run(correctTempo(49));
  app = await app.relaunch();
  expect(trackedBpm(app.deck)).toBeCloseTo(49, 0);
  await app.run(correctTempo(null));
  expect(trackedBpm(app.deck)).toBeCloseTo(98, 0);
});

test('one song’s beats never reach the next, and a tempo alone makes no beat', async () => {
  await choose('tune');
  await choose('silence');
  await app.run(correctTempo(app.song('tune').bpm));
  expect([app.deck.beats, selectBeatStatus(app.state())]).toEqual([null, 'none']);
});

test('only a song that is out of tune is offered A440, and only that song is tuned', async () => {
  await choose('flat');
  expect(app.deck.playback.tuneCents).toBeUndefined();
  await app.run(tuneToA440(true));
  await choose('tune');
  expect([selectCentsOutOfTune(app.state()), app.deck.playback.tuneCents]).toEqual([
    null,
    undefined,
  ]);
  await choose('flat');
  expect(Math.abs(app.deck.playback.tuneCents - 40)).toBeLessThan(5);
  await app.run(tuneToA440(false));
  expect(app.deck.playback.tuneCents).toBeUndefined();
});

test('+1 and −1 land on whole tempos, and return to the detected fraction', () => {
  expect(steppedTempo({bpm: 98.3}, 1)).toBe(99);
  expect(steppedTempo({bpm: 98.3, correctedBpm: 99}, -1)).toBe(98.3);
});

describe('tap tempo', () => {
  const taps = times => times.reduce((run, ms) => withTap(run, ms), []);

  test('twelve taps, each up to 25 ms off, give the song’s own tempo within 2 % at any speed', () => {
    const slips = fc.array(fc.integer({min: -25, max: 25}), {minLength: 12, maxLength: 12});
    const speed = fc.constantFrom(50, 70, 100, 120);
    fc.assert(
      fc.property(fc.integer({min: 40, max: 180}), speed, slips, (bpm, speedPct, slipsMs) => {
        const gapMs = 60000 / ((bpm * speedPct) / 100);
        // After two stray taps and a pause.
        const times = [0, 300, ...slipsMs.map((slip, n) => 20000 + n * gapMs + slip)];
        expect(Math.abs(tappedTempo({}, taps(times), speedPct) / bpm - 1)).toBeLessThan(0.02);
      }),
      {seed: 3},
    );
  });

  test('three taps say nothing, and taps near a guess take the guess', () => {
    const song = {bpm: 98.63, bpmGuesses: [98.63, 147.99]};
    expect(tappedTempo(song, taps([0, 410, 820]), 100)).toBeNull();
    expect(tappedTempo(song, taps([0, 410, 820, 1230]), 100)).toBe(147.99);
  });
});
