import {AudioManager, PlaybackNotificationManager} from 'react-native-audio-api';
import type {AudioSession} from './contract';
import {clearLockScreen, showOnLockScreen} from './lockScreen';
import PlaybackEvents from './specs/NativePlaybackEventsAndroid';

let focused = false;

/** On Android, observing takes the audio focus from other apps, so it lasts only while playing. */
function holdFocus(hold: boolean): void {
  if (hold !== focused) {
    focused = hold;
    AudioManager.observeAudioInterruptions(hold);
  }
}

export const audioSession: AudioSession = {
  start(listener) {
    const pause = (): void => listener.onPause();
    const play = (): void => listener.onPlay();
    // This category plays with the silent switch on and the screen locked.
    AudioManager.setAudioSessionOptions({iosCategory: 'playback', iosMode: 'default'});

    const subscriptions = [
      AudioManager.addSystemEventListener('interruption', ({type}) => {
        if (type === 'began') {
          pause();
        }
      }),
      AudioManager.addSystemEventListener('routeChange', ({reason}) => {
        if (reason === 'OldDeviceUnavailable') {
          pause();
        }
      }),
      PlaybackNotificationManager.addEventListener('playbackNotificationPlay', play),
      PlaybackNotificationManager.addEventListener('playbackNotificationPause', pause),
      PlaybackNotificationManager.addEventListener('playbackNotificationDismissed', putAway),
      PlaybackEvents?.onBecomingNoisy(pause),
      PlaybackEvents?.onNotificationButton(isPlay => (isPlay ? play() : pause())),
      PlaybackEvents?.onAppClosed(putAway),
    ];
    PlaybackEvents?.start();

    function putAway(): void {
      pause();
      audioSession.show(null);
    }

    return () => {
      PlaybackEvents?.stop();
      subscriptions.forEach(subscription => subscription?.remove());
      audioSession.show(null);
    };
  },

  show(now) {
    holdFocus(now?.playing ?? false);
    if (now) {
      // A missing artist would leave the last song's in place.
      showOnLockScreen(now.title, now.artist ?? '', now.playing);
    } else {
      clearLockScreen();
    }
  },
};
