import {type CodegenTypes, type TurboModule, TurboModuleRegistry} from 'react-native';

/** What the audio library does not report on Android. The file's name keeps it out of iOS. */
export interface Spec extends TurboModule {
  start(): void;
  stop(): void;
  /** Headphones were unplugged, or Bluetooth sound dropped. */
  readonly onBecomingNoisy: CodegenTypes.EventEmitter<void>;
  /** The notification's own button, up to Android 12: true for play, false for pause. */
  readonly onNotificationButton: CodegenTypes.EventEmitter<boolean>;
  /** The app was swiped out of the recent apps. */
  readonly onAppClosed: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('PlaybackEvents');
