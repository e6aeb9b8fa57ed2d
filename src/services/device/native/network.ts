import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../network';

// The app probes its own server, so the library need not call its default third-party address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkMonitor = {
  // `isConnected` is null while unknown.
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
