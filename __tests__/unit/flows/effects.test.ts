import {bypassEffects, resetEffects} from '../../../flows/effects';
import {DEFAULT_EFFECTS} from '../../../records/effectSlot';
import {effectChanged} from '../../../slices/effects';
import {launch} from '../support/fakeEdge';

jest.useFakeTimers();

let app;
let set;
const heard = () => app.deck.effects.filter(slot => slot.enabled).map(slot => slot.kind);
const undo = () => app.state().toast.undo.forEach(app.store.dispatch);

beforeEach(async () => {
  app = await launch();
  await app.run(effectChanged({kind: 'delay', enabled: true, params: {feedbackPct: 90}}));
  await app.run(effectChanged({kind: 'filter', enabled: true, params: {cutoffHz: 300}}));
  set = app.state().effects;
});

test('bypass keeps the settings, cuts the tails and survives a restart', async () => {
  await app.run(bypassEffects(true));
  expect([heard(), app.deck.cleared]).toEqual([[], ['all']]);
  app = await app.relaunch();
  expect(heard()).toEqual([]);
  await app.run(bypassEffects(false));
  expect(app.deck.effects).toEqual(set);
});

test('only switching an effect on ends the bypass', async () => {
  await app.run(bypassEffects(true));
  await app.run(effectChanged({kind: 'delay', params: {mixPct: 10}}));
  await app.run(effectChanged({kind: 'filter', enabled: false}));
  expect(heard()).toEqual([]);
  await app.run(effectChanged({kind: 'reverb', enabled: true}));
  expect(heard()).toEqual(['reverb', 'delay']);
});

test('a reset switches the effect off before its tail is cut, and leaves the others', async () => {
  const cuts = [];
  app.deck.clearTails = kind => cuts.push([kind, heard()]);
  await app.run(resetEffects('delay'));
  expect(cuts).toEqual([['delay', ['filter']]]);
  expect(app.state().effects[1]).toEqual(DEFAULT_EFFECTS[1]);
  await app.run(effectChanged({kind: 'reverb', enabled: true}));
  undo();
  expect(heard()).toEqual(['reverb', 'delay', 'filter']);
});

test('Reset all, even tapped twice, can be undone with its bypass', async () => {
  await app.run(bypassEffects(true));
  await app.run(resetEffects());
  await app.run(resetEffects());
  expect(app.state().effects).toEqual(DEFAULT_EFFECTS);
  expect(app.state().preferences.bypassEffects).toBe(false);
  undo();
  expect(app.state().effects).toEqual(set);
  expect(app.state().preferences.bypassEffects).toBe(true);
});
