import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from '../deviceServices';

export function createConnectivityService(): ConnectivityService {
  // The default reachability probe polls a third-party host; the app contacts only its relay.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    addListener: listener =>
      NetInfo.addEventListener(({ isConnected, type }) =>
        // Both platforms report isConnected: false for a connection of unknown type.
        listener(isConnected !== false || type === 'unknown'),
      ),
  };
}
