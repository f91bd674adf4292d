import fc from 'fast-check';
import * as v from 'valibot';
import {loadSong} from '../../../flows/loadSong';
import {
  clearMarkers,
  moveMarker,
  nudgeMarker,
  setMarker,
  stepMarkers,
  toggleLooping,
} from '../../../flows/markers';
import {skipBack} from '../../../flows/skipBack';
import {pause, play, restart, seek} from '../../../flows/transport';
import {rangeLengthLabel} from '../../../labels/range';
import {LOOPS} from '../../../loops/catalogue';
import {abLoopSchema} from '../../../records/abLoop';
import {preferencesChanged} from '../../../slices/preferences';
import {selectAbLoop} from '../../../slices/selectors';
import {launch, withImports} from '../support/fakeEdge';

jest.useFakeTimers();

let app;
const markers = () => selectAbLoop(app.state());
function markAt(marker, ms) {
  app.deck.position = ms;
  app.store.dispatch(setMarker(marker));
}

function pedalAt(...places) {
  for (const ms of places) {
    app.deck.position = ms;
    app.store.dispatch(stepMarkers());
  }
}
const snap = (snapToBeat = true) => app.store.dispatch(preferencesChanged({snapToBeat}));
const both = () => [markers().aMs, markers().bMs];
const NONE = [undefined, undefined];

// A beat every 500 ms for 32 s.
beforeEach(async () => {
  app = await launch();
  await app.run(loadSong(LOOPS[0].id, {autoplay: true}));
});

test('B at A + 500 ms is too short, and at A + 501 it loops', () => {
  markAt('A', 10000);
  markAt('B', 10500);
  expect(app.state().toast.text).toBe('Loop too short');
  expect(app.deck.range).toBeNull();
  markAt('B', 10501);
  expect(app.deck.range).toEqual({aMs: 10000, bMs: 10501});
});

test('B with no A starts from 0, and an A at or past B clears B', () => {
  markAt('B', 4000);
  expect(app.deck.range).toEqual({aMs: 0, bMs: 4000});
  markAt('A', 4000);
  expect(markers()).toEqual({songId: LOOPS[0].id, aMs: 4000, enabled: false});
});

test('seeking outside the range stops looping and keeps the markers', () => {
  markAt('A', 2000);
  markAt('B', 4000);
  app.store.dispatch(seek(3000));
  expect(markers().enabled).toBe(true);
  app.store.dispatch(seek(9000));
  expect(markers()).toMatchObject({aMs: 2000, bMs: 4000, enabled: false});
  expect(app.deck).toMatchObject({range: null, position: 9000});
});

test('while looping, play after pause and restart both start at A', () => {
  markAt('A', 2000);
  markAt('B', 4000);
  app.store.dispatch(pause());
  app.store.dispatch(play());
  expect(app.deck).toMatchObject({position: 2000, playing: true});
  app.store.dispatch(clearMarkers());
  app.store.dispatch(restart());
  expect(app.deck.position).toBe(0);
});

test('each song keeps its own range', async () => {
  markAt('B', 4000);
  await app.run(loadSong(LOOPS[1].id, {autoplay: true}));
  expect(app.deck.range).toBeNull();
  await app.run(loadSong(LOOPS[0].id, {autoplay: true}));
  expect(app.deck.range).toEqual({aMs: 0, bMs: 4000});
});

test('no run of edits leaves invalid markers, or the deck on another range', () => {
  const marker = fc.constantFrom('A', 'B');
  const ms = fc.double({min: -1000, max: 40000, noNaN: true});
  const edit = fc.oneof(
    fc.tuple(marker, ms).map(([name, at]) => moveMarker(name, at)),
    fc.tuple(marker, fc.constantFrom(1, -1)).map(([name, by]) => nudgeMarker(name, by)),
    marker.map(name => setMarker(name)),
    fc.boolean().map(snapToBeat => preferencesChanged({snapToBeat})),
    ms.map(seek),
    fc.constantFrom(toggleLooping(), clearMarkers(), restart(), stepMarkers(), skipBack()),
  );
  fc.assert(
    fc.property(fc.array(edit, {maxLength: 30}), edits => {
      for (const each of edits) {
        app.store.dispatch(each);
        const {aMs, bMs, enabled} = v.parse(abLoopSchema, markers());
        expect(bMs ?? 0).toBeLessThanOrEqual(32000);
        expect(app.deck.range).toEqual(enabled ? {aMs, bMs} : null);
      }
    }),
    {seed: 7},
  );
});

test.each([
  [false, 11499, 12000, 10501],
  [true, 11000, 12000, 11000],
])('a drag or a nudge stops short of the other marker (snap: %s)', (on, aMs, bMs, leastB) => {
  snap(on);
  pedalAt(10000, 12000);
  app.store.dispatch(moveMarker('A', 16000));
  app.store.dispatch(nudgeMarker('A', 1));
  app.store.dispatch(nudgeMarker('B', -1));
  expect(app.deck.range).toEqual({aMs, bMs});
  app.store.dispatch(moveMarker('A', 10000));
  app.store.dispatch(moveMarker('B', 0));
  expect(app.deck.range).toEqual({aMs: 10000, bMs: leastB});
  expect(app.state().toast).toBeNull();
});

test('clearing can be undone, loop and all', () => {
  pedalAt(10000, 12000, 11000);
  expect(app.deck.range).toBeNull();
  app.state().toast.undo.forEach(app.store.dispatch);
  expect(app.deck.range).toEqual({aMs: 10000, bMs: 12000});
});

test('new markers take away the offer to undo, which would replace them', () => {
  pedalAt(10000, 12000, 11000, 15000);
  expect(app.state().toast).toBeNull();
});

test('back 5 s stops at the start, and at A while looping', () => {
  const backFrom = ms => {
    app.deck.position = ms;
    app.store.dispatch(skipBack());
    return app.deck.position;
  };
  expect([backFrom(20000), backFrom(3000)]).toEqual([15000, 0]);
  pedalAt(10000, 20000);
  expect([backFrom(18000), backFrom(12000)]).toEqual([13000, 10000]);
  expect(markers().enabled).toBe(true);
});

describe('the pedal', () => {
  test('moves an A that was set just before the loop came round', () => {
    pedalAt(31700, 2000);
    expect(app.state().toast).toBeNull();
    pedalAt(6000);
    expect(app.deck.range).toEqual({aMs: 2000, bMs: 6000});
  });

  test('keeps A through one slip of the foot, and clears it on a second', () => {
    pedalAt(10000, 10150);
    expect(app.state().toast.text).toBe('Loop too short');
    pedalAt(14000);
    expect(app.deck.range).toEqual({aMs: 10000, bMs: 14000});
    pedalAt(12000, 10000, 10000, 10000);
    expect(both()).toEqual(NONE);
  });

  test('after any presses, can still clear within three and then make a loop', () => {
    const place = fc.oneof(
      fc.integer({min: 0, max: 32000}),
      fc.integer({min: 31400, max: 32000}),
      fc.integer({min: 0, max: 600}),
    );
    // Three quick presses, or three while paused. The loop may come round between them.
    const gap = fc.oneof(fc.constant(0), fc.integer({min: 0, max: 120}));
    const past = fc.array(fc.tuple(place, fc.boolean()), {minLength: 1, maxLength: 12});
    fc.assert(
      fc.property(past, place, gap, (presses, from, gapMs) => {
        app.store.dispatch(clearMarkers());
        for (const [ms, snapped] of presses) {
          snap(snapped);
          pedalAt(ms);
        }
        const isClear = () => markers().aMs === undefined;
        const cleared =
          isClear() ||
          [0, 1, 2].some(n => {
            pedalAt((from + n * gapMs) % 32000);
            return isClear();
          });
        expect(cleared).toBe(true);
        pedalAt(4000, 8000);
        expect(app.deck.range).toEqual({aMs: 4000, bMs: 8000});
      }),
      {seed: 13, numRuns: 500},
    );
  });
});

describe('snap to beat', () => {
  beforeEach(() => snap());

  test('takes a late or early press, and a drag, to the nearest beat', () => {
    markAt('A', 4140);
    markAt('B', 7880);
    expect(both()).toEqual([4000, 8000]);
    app.store.dispatch(moveMarker('B', 9260));
    expect(both()).toEqual([4000, 9500]);
    pedalAt(5000, 2140, 6140);
    expect(both()).toEqual([2000, 6000]);
  });

  test('nudges to the next beat, from on a beat or between two', () => {
    snap(false);
    pedalAt(4140, 8000);
    snap();
    app.store.dispatch(nudgeMarker('A', -1));
    app.store.dispatch(nudgeMarker('B', -1));
    expect(both()).toEqual([4000, 7500]);
  });

  test('takes the beat on which a loop comes round as its start for A, and its end for B', () => {
    pedalAt(31900, 4100);
    expect(both()).toEqual([0, 4000]);
    pedalAt(1000, 28140, 140);
    expect(both()).toEqual([28000, 32000]);
  });

  test('gives the deck the beats’ exact times, though markers are whole milliseconds', async () => {
    const {id} = LOOPS.find(loop => loop.bpm === 135);
    await app.run(loadSong(id, {autoplay: true}));
    pedalAt(500, 4000);
    app.store.dispatch(nudgeMarker('B', 1));
    expect(both()).toEqual([444, 4444]);
    expect(app.deck.range.aMs).toBeCloseTo(60000 / 135, 6);
    expect(app.deck.range.bMs).toBeCloseTo(600000 / 135, 6);
  });

  test('leaves markers where they are put in a song with no beat', async () => {
    app = await withImports({'Speech.wav': {}});
    await app.run(loadSong(app.song('Speech').id, {autoplay: true}));
    snap();
    pedalAt(4140, 7880);
    app.store.dispatch(nudgeMarker('A', 1));
    expect(app.deck.range).toEqual({aMs: 4190, bMs: 7880});
  });
});

test('a range’s length is told in bars, beats or seconds, and follows a band that drifts', () => {
  const beats = Array.from({length: 20}, (_, n) => 500 * n + 3 * n * n);
  const lengthTo = (bMs, known = beats) => rangeLengthLabel({aMs: beats[2], bMs}, known);
  expect([6, 9, 10].map(n => lengthTo(beats[n]))).toEqual(['1 bar', '7 beats', '2 bars']);
  expect(lengthTo(beats[10] + 140)).toBe('8.2 beats');
  expect(lengthTo(beats[2] + 3650, null)).toBe('3.65 s');
});
