// The screens on React Native's own renderer, with the phone's controls that a browser never loads.
import 'react-native-gesture-handler/jestSetup';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform, StyleSheet} from 'react-native';
import {GestureDetector, GestureHandlerRootView} from 'react-native-gesture-handler';
import {fireGestureHandler} from 'react-native-gesture-handler/jest-utils';
import {Provider} from 'react-redux';
import {ThemeProvider} from 'styled-components/native';
import {keepAwake} from '../../../device/keepAwake';
import {loadSong} from '../../../flows/loadSong';
import {LOOPS} from '../../../loops/catalogue';
import {PALETTES} from '../../../Palette';
import {TARGET} from '../../../Primitives';
import {AppStack} from '../../../screens/AppStack';
import {ReadoutsContext} from '../../../screens/hooks';
import {navigation} from '../../../screens/routes';
import {preferencesChanged} from '../../../slices/preferences';
import {toastShown} from '../../../slices/toast';
import {launch, settle} from '../support/fakeEdge';

jest.mock('../../../device/keepAwake', () => ({keepAwake: jest.fn()}));
jest.mock('../../../device/splash', () => ({hideSplash: jest.fn()}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

let app;
let complaints;

/** Gives every drawing a size, as the phone's layout would. */
async function layOut() {
  await act(() => settle(100));
  const layout = {x: 0, y: 0, width: 380, height: 400};
  for (const view of screen.UNSAFE_root.findAll(
    node => node.type === 'View' && node.props.onLayout,
  )) {
    await act(() => view.props.onLayout?.({nativeEvent: {layout}, persist() {}}));
  }
}

async function go(route, params?) {
  await act(() => navigation.navigate(route, params));
  await layOut();
}

beforeEach(async () => {
  complaints = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
  app = await launch();
  await app.run(loadSong(LOOPS[0].id, {autoplay: false}));
  render(
    <GestureHandlerRootView>
      <Provider store={app.store}>
        <ReadoutsContext value={app.deck}>
          <ThemeProvider theme={PALETTES.dark}>
            <AppStack />
          </ThemeProvider>
        </ReadoutsContext>
      </Provider>
    </GestureHandlerRootView>,
  );
  await layOut();
});

afterEach(() => {
  expect(complaints.flatMap(spy => spy.mock.calls)).toEqual([]);
  jest.restoreAllMocks();
});

test.each([
  ['Practice', undefined, 'C major', true, true],
  ['Fretboard', undefined, 'Reset hidden', true, true],
  ['Player', undefined, 'Set A', true, true],
  ['Effects', undefined, 'Compressor', false, true],
  ['Library', undefined, 'All styles', false, false],
  ['PlaylistDetail', {slot: 2}, 'Add songs from the Library', false, false],
  ['Settings', undefined, 'Create backup', false, false],
  ['ScalePicker', undefined, 'Major blues', false, false],
  ['AddToPlaylist', {songId: LOOPS[0].id}, 'Playlist 16', false, false],
  ['Analysis', undefined, 'Keep current scale', false, false],
])(
  '%s draws, and sets the wake lock and the pedals',
  async (route, params, words, awake, pedalled) => {
    await go(route, params);
    expect(screen.getByText(words)).toBeTruthy();
    expect(keepAwake).toHaveBeenLastCalledWith(awake);
    expect(app.pedal.claimed.length > 0).toBe(pedalled);
  },
);

test('the native slider is heard during a drag, and a screen reader steps it', async () => {
  await go('Effects');
  fireEvent.press(screen.getByLabelText(/^Reverb,/));
  const mixPct = () => app.deck.effects.find(slot => slot.kind === 'reverb').params.mixPct;
  const mix = screen.getByLabelText('Mix');
  const native = mix.find(node => node.type === 'RNCSlider');
  await act(() => native.props.onRNCSliderValueChange({nativeEvent: {value: 81}}));
  await act(() => settle(100));
  expect(mixPct()).toBe(80);
  fireEvent(mix, 'accessibilityAction', {nativeEvent: {actionName: 'decrement'}});
  expect(mixPct()).toBe(79);
});

test.each(['ios', 'android'])('the native slider is as tall as a thumb on %s', async system => {
  jest.replaceProperty(Platform, 'OS', system);
  await go('Player');
  const native = screen.getByLabelText('Speed').find(node => node.type === 'RNCSlider');
  expect(StyleSheet.flatten(native.props.style).height).toBe(TARGET);
});

test("a button's words may wrap, but a lone word shrinks instead", async () => {
  await go('Settings');
  expect(screen.getByText('Create backup').props.numberOfLines).toBe(2);
  expect(screen.getByText('Dark').props).toMatchObject({
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  });
});

test('the status bar follows the theme', async () => {
  const style = () =>
    screen.UNSAFE_root.find(node => node.type === 'RNSScreen').props.statusBarStyle;
  expect(style()).toBe('light');
  await act(() => app.store.dispatch(preferencesChanged({theme: 'light'})));
  expect(style()).toBe('dark');
});

test("a toast's time runs on across screens, but not under the sheet", async () => {
  await act(() => app.store.dispatch(toastShown({text: 'Saved'})));
  await act(() => settle(1500));
  await go('Analysis');
  await act(() => settle(5000));
  await go('Settings');
  expect(screen.getByText('Saved')).toBeTruthy();
  await act(() => settle(1000));
  expect(app.state().toast).toBeNull();
});

test('a screen reader hides a note', async () => {
  await go('Fretboard');
  fireEvent(screen.getByLabelText('C, E string, fret 8'), 'accessibilityTap');
  expect(app.state().scale.hiddenNotes).toEqual(['E:8']);
});

test("a screen reader and a finger work an effect's points, in a head that the list pins", async () => {
  await go('Effects');
  const step = label =>
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });
  const paramsOf = kind => app.deck.effects.find(slot => slot.kind === kind).params;
  fireEvent.press(screen.getByLabelText(/^Equalizer,/));
  await layOut();
  step('250 Hz point');
  expect(paramsOf('eq').gain250Db).toBe(0.5);
  fireEvent.press(screen.getByLabelText(/^Filter,/));
  await layOut();
  step('Cutoff point');
  step('Resonance point');
  expect(paramsOf('filter')).toMatchObject({cutoffHz: 951, q: 0.761});
  const {gesture} = screen.UNSAFE_getAllByType(GestureDetector).at(-1).props;
  await act(() => fireGestureHandler(gesture, [{}, {translationX: -500, translationY: -500}]));
  expect(paramsOf('filter')).toMatchObject({cutoffHz: 20, q: 8});

  const {children, stickyHeaderIndices} = screen.UNSAFE_root.findAll(
    node => node.props.stickyHeaderIndices,
  )[0].props;
  expect(stickyHeaderIndices.map(index => children.flat()[index].key)).toEqual(
    app.deck.effects.map(({kind}) => `${kind} head`),
  );
});
