import {Platform} from 'react-native';
import type {Pedal} from './contract';
import {claimableKeys, type PedalKey} from './pedalKeys';
import PedalKeys from './specs/NativePedalKeys';

let claimed: PedalKey[] = [];

function codeOf(key: PedalKey): number {
  return Platform.OS === 'android' ? key.android : key.ios;
}

export const pedal: Pedal = {
  start(listener) {
    PedalKeys.onKey(({code, repeat}) => {
      // A press may have been on its way while the claim changed.
      const key = claimed.find(candidate => codeOf(candidate) === code);
      if (key) {
        listener.onKey(key.name, repeat);
      }
    });
    PedalKeys.onDisconnect(() => listener.onDisconnect());
  },

  claim(keys) {
    claimed = claimableKeys(keys);
    PedalKeys.claim(claimed.map(codeOf));
  },
};
