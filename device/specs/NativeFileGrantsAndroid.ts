import {type TurboModule, TurboModuleRegistry} from 'react-native';

/** Lasting read access to picked files. The "Android" in this file's name keeps it out of iOS. */
export interface Spec extends TurboModule {
  /** The URIs to which the app has lasting access. */
  held(): Promise<string[]>;
  /** Rejects when the file's provider refuses. At the cap, Android drops the oldest grant. */
  take(uri: string): Promise<void>;
  release(uri: string): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('FileGrants');
