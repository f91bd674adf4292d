import {type CodegenTypes, type TurboModule, TurboModuleRegistry} from 'react-native';

/** Codes are the system's own: Android key codes, and USB HID usages on iOS. */
export interface Spec extends TurboModule {
  /** Replaces the keys that are reported and kept from the system. The first call starts listening. */
  claim(codes: number[]): void;
  readonly onKey: CodegenTypes.EventEmitter<{code: number; repeat: boolean}>;
  readonly onDisconnect: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PedalKeys');
