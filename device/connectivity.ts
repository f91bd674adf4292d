import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from './contract';

// Otherwise the library polls a server.
NetInfo.configure({reachabilityShouldRun: () => false});

export const connectivity: Connectivity = {
  // Null is "not known", which is no reason to hold a copy back.
  isOnline: async () => (await NetInfo.refresh()).isConnected !== false,

  onOnline(listener) {
    let wasOffline = false;
    NetInfo.addEventListener(({isConnected}) => {
      if (isConnected !== null) {
        const cameBack = wasOffline && isConnected;
        wasOffline = !isConnected;
        if (cameBack) {
          listener();
        }
      }
    });
  },
};
