import {PlaybackNotificationManager} from 'react-native-audio-api';

/** Android starts with every control off and iOS with nearly all on, so each one is named. */
const CONTROLS = [
  ['play', true],
  ['pause', true],
  ['nextTrack', false],
  ['previousTrack', false],
  ['skipForward', false],
  ['skipBackward', false],
  ['seekTo', false],
] as const;

let visible = false;

function warn(error: unknown): void {
  console.warn('The lock-screen controls could not be updated.', error);
}

/**
 * On Android the notification also runs the foreground service that keeps the song playing. It
 * waits for the first play, so that merely opening the app leaves nothing behind.
 */
export function showOnLockScreen(title: string, artist: string, playing: boolean): void {
  if (!visible && !playing) {
    return;
  }
  PlaybackNotificationManager.show({
    title,
    artist,
    state: playing ? 'playing' : 'paused',
    // iOS reads the state from this.
    speed: playing ? 1 : 0,
  }).catch(warn);
  if (!visible) {
    visible = true;
    for (const [control, enabled] of CONTROLS) {
      PlaybackNotificationManager.enableControl(control, enabled).catch(warn);
    }
  }
}

export function clearLockScreen(): void {
  if (visible) {
    visible = false;
    PlaybackNotificationManager.hide().catch(warn);
  }
}
