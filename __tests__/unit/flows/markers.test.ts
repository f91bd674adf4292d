import fc from 'fast-check';
import * as v from 'valibot';
import {loadSong} from '../../../flows/loadSong';
import {clearMarkers, moveMarker, setMarker, toggleLooping} from '../../../flows/markers';
import {pause, play, restart, seek} from '../../../flows/transport';
import {LOOPS} from '../../../loops/catalogue';
import {abLoopSchema} from '../../../records/abLoop';
import {selectAbLoop} from '../../../slices/selectors';
import {launch} from '../support/fakeEdge';

jest.useFakeTimers();

let app;
const markers = () => selectAbLoop(app.state());
function markAt(marker, ms) {
  app.deck.position = ms;
  app.store.dispatch(setMarker(marker));
}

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
    marker.map(setMarker),
    ms.map(seek),
    fc.constantFrom(toggleLooping(), clearMarkers(), restart()),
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
