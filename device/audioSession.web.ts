import type {AudioSession} from './contract';

export const audioSession: AudioSession = {
  start(listener) {
    // Safari's counterpart of the iOS playback category: sound with the silent switch on.
    const safari = (navigator as {audioSession?: {type: string}}).audioSession;
    if (safari) {
      safari.type = 'playback';
    }
    navigator.mediaSession.setActionHandler('play', () => listener.onPlay());
    navigator.mediaSession.setActionHandler('pause', () => listener.onPause());
    return () => {
      navigator.mediaSession.setActionHandler('play', null);
      navigator.mediaSession.setActionHandler('pause', null);
      audioSession.show(null);
    };
  },

  show(now) {
    const state = now?.playing ? 'playing' : 'paused';
    navigator.mediaSession.metadata = now && new MediaMetadata(now);
    navigator.mediaSession.playbackState = now ? state : 'none';
  },
};
