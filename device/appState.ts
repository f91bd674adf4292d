import {AppState} from 'react-native';

/** Calls `listener` when the app leaves the screen, which may be the last that it ever runs. */
export function onLeaving(listener: () => void): void {
  AppState.addEventListener('change', state => {
    if (state !== 'active') {
      listener();
    }
  });
}
