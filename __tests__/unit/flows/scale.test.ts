import {setFollowPitch, setPitch} from '../../../flows/pitch';
import {keyApplied, noteToggled, patternStepped, scaleChanged} from '../../../slices/scale';
import {selectShownScale} from '../../../slices/selectors';
import {launch} from '../support/fakeEdge';

jest.useFakeTimers();

test('"Follow pitch" moves the shown key once, and never the chosen one', async () => {
  const app = await launch();
  await app.run(setPitch(-2));
  expect(selectShownScale(app.state()).keyRoot).toBe(0);
  await app.run(setFollowPitch(true));
  expect(selectShownScale(app.state()).keyRoot).toBe(10);
  await app.run(keyApplied({keyRoot: 9, mode: 'minor'}));
  expect(selectShownScale(app.state())).toEqual({type: 'minor', keyRoot: 7});
  expect(app.state().scale.keyRoot).toBe(9);
});

test.each([
  ['the pattern', scaleChanged({pattern: 3}), ['E:5']],
  ['the strings', scaleChanged({strings: 5}), ['E:5']],
  ['nothing', keyApplied({keyRoot: 0, mode: 'major'}), ['E:5']],
  ['the type', scaleChanged({type: 'minor'}), []],
  ['the key', scaleChanged({keyRoot: 2}), []],
  ['the shown key', setPitch(1), []],
])('hidden notes after changing %s', async (_, change, left) => {
  const app = await launch();
  await app.run(setFollowPitch(true));
  await app.run(noteToggled('E:5'));
  await app.run(change);
  expect(app.state().scale.hiddenNotes).toEqual(left);
});

test('patterns wrap round', async () => {
  const app = await launch();
  await app.run(patternStepped(-1));
  expect(app.state().scale.pattern).toBe(5);
  await app.run(patternStepped(1));
  expect(app.state().scale.pattern).toBe(1);
});
