import {Linking} from 'react-native';
import {keepAwake} from '../../../device/keepAwake';
import {hideSplash} from '../../../device/splash';
import {openSystemSettings} from '../../../device/systemSettings';

const mockScreen = {awake: false, splash: true};

jest.mock('@sayem314/react-native-keep-awake/NativeKCKeepAwake', () => ({
  activate: () => (mockScreen.awake = true),
  deactivate: () => (mockScreen.awake = false),
}));
jest.mock('react-native-bootsplash', () => ({hide: async () => (mockScreen.splash = false)}));

test('the screen stays awake until it is let go', () => {
  keepAwake(true);
  expect(mockScreen.awake).toBe(true);
  keepAwake(false);
  expect(mockScreen.awake).toBe(false);
});

test('the splash is hidden', () => {
  hideSplash();
  expect(mockScreen.splash).toBe(false);
});

test("the settings link opens the app's page in the system settings", () => {
  openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
