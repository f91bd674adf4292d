import type {Connectivity} from './contract';

// NetInfo's browser half misses the online event wherever `navigator.connection` exists.
export const connectivity: Connectivity = {
  isOnline: async () => navigator.onLine,
  onOnline: listener => addEventListener('online', () => listener()),
};
