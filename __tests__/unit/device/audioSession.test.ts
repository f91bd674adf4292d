import {EventEmitter} from 'node:events';

const SYSTEM = 'react-native-audio-api/src/system';
const song = (playing: boolean) => ({title: 'Slow Blues', artist: 'The Band', playing});

/** The adapter over the audio library's real managers, with the native modules faked. */
function phone(os: 'android' | 'ios') {
  jest.resetModules();
  const events = new EventEmitter();
  const on = (name: string) => (listener: () => void) => {
    events.on(name, listener);
    return {remove: () => events.off(name, listener)};
  };
  const system = {focus: false, receiver: false, notification: null as object | null};
  const native = {
    setAudioSessionOptions: jest.fn(),
    observeAudioInterruptions: jest.fn((_type, enabled) => (system.focus = enabled)),
    showNotification: jest.fn(async (_type, _key, {control, enabled, ...info}) => {
      system.notification = {...system.notification, ...(control ? {[control]: enabled} : info)};
      return {success: true} as object;
    }),
    async hideNotification() {
      system.notification = null;
      return {success: true};
    },
  };
  const playbackEvents = {
    start: () => (system.receiver = true),
    stop: () => (system.receiver = false),
    onBecomingNoisy: on('noisy'),
    onNotificationButton: on('button'),
    onAppClosed: on('closed'),
  };
  jest.doMock('react-native', () => ({
    TurboModuleRegistry: {get: () => (os === 'android' ? playbackEvents : null)},
  }));
  jest.doMock('react-native-audio-api/src/specs', () => ({NativeAudioAPIModule: native}));
  jest.doMock('react-native-audio-api/src/events', () => ({
    AudioEventEmitter: class {
      addAudioEventListener = (name: string, listener: () => void) => on(name)(listener);
    },
  }));
  jest.doMock('react-native-audio-api', () => ({
    AudioManager: require(`${SYSTEM}/AudioManager`).default,
    PlaybackNotificationManager: require(`${SYSTEM}/notification/PlaybackNotificationManager`)
      .default,
  }));
  const {audioSession} = require('../../../device/audioSession');
  const heard: string[] = [];
  const stop = audioSession.start({
    onPause: () => heard.push('pause'),
    onPlay: () => heard.push('play'),
  });
  return {audioSession, events, system, native, heard, stop};
}

test('iOS plays through the silent switch', () => {
  expect(phone('ios').native.setAudioSessionOptions.mock.calls[0][0]).toBe('playback');
});

test.each([
  ['ios', 'interruption', {type: 'began', shouldResume: false}, ['pause']],
  ['ios', 'interruption', {type: 'ended', shouldResume: true}, []],
  ['ios', 'routeChange', {reason: 'OldDeviceUnavailable'}, ['pause']],
  ['ios', 'routeChange', {reason: 'NewDeviceAvailable'}, []],
  ['ios', 'routeChange', {reason: 'CategoryChange'}, []],
  ['ios', 'playbackNotificationPlay', {}, ['play']],
  ['ios', 'playbackNotificationPause', {}, ['pause']],
  ['android', 'interruption', {type: 'began', shouldResume: false}, ['pause']],
  ['android', 'duck', {}, []],
  ['android', 'noisy', undefined, ['pause']],
  ['android', 'button', true, ['play']],
  ['android', 'button', false, ['pause']],
] as const)('on %s, %s %j gives %j', (os, name, event, expected) => {
  const {audioSession, events, heard} = phone(os);
  audioSession.show(song(true));
  events.emit(name, event);
  expect(heard).toEqual(expected);
});

test('opening on a paused song takes no focus and shows nothing', () => {
  const {audioSession, system} = phone('android');
  audioSession.show(song(false));
  expect(system).toEqual({focus: false, receiver: true, notification: null});
});

test('the focus is asked for once a play, and given back on pause', () => {
  const {audioSession, native} = phone('android');
  [true, true, false, true].forEach(playing => audioSession.show(song(playing)));
  expect(native.observeAudioInterruptions.mock.calls.map(call => call[1])).toEqual([
    true,
    false,
    true,
  ]);
});

test('the lock screen follows the song, and offers only play and pause', () => {
  const {audioSession, system} = phone('android');
  const controls = {play: true, pause: true, nextTrack: false, skipForward: false, seekTo: false};
  audioSession.show(song(true));
  expect(system.notification).toMatchObject({title: 'Slow Blues', state: 'playing', ...controls});
  audioSession.show({title: 'Lick', playing: false});
  expect(system.notification).toMatchObject({title: 'Lick', artist: '', state: 'paused', speed: 0});
  audioSession.show(null);
  expect(system.notification).toBeNull();
  audioSession.show(song(true));
  expect(system.notification).toMatchObject(controls);
});

test.each(['closed', 'playbackNotificationDismissed'])('%s pauses and ends the service', name => {
  const {audioSession, events, system, heard} = phone('android');
  audioSession.show(song(true));
  events.emit(name);
  audioSession.show(song(false));
  expect(heard).toEqual(['pause']);
  expect(system).toMatchObject({focus: false, notification: null});
});

test('a notification that fails is logged, and calls still pause the song', async () => {
  const {audioSession, events, native, heard} = phone('android');
  const warning = new Promise(resolve =>
    jest.spyOn(console, 'warn').mockImplementationOnce((_text, error) => resolve(error.message)),
  );
  native.showNotification.mockResolvedValueOnce({success: false, error: 'Not allowed'});
  audioSession.show(song(true));
  expect(await warning).toBe('Not allowed');
  events.emit('interruption', {type: 'began'});
  expect(heard).toEqual(['pause']);
});

test.each(['android', 'ios'] as const)('stopping leaves nothing behind on %s', os => {
  const {audioSession, events, system, stop} = phone(os);
  audioSession.show(song(true));
  stop();
  expect(events.eventNames()).toEqual([]);
  expect(system).toEqual({focus: false, receiver: false, notification: null});
});
