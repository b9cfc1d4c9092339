import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../platformServices';

export function createNetworkMonitor(): NetworkMonitor {
  // By default netinfo polls a Google host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state (null) counts as connected: the next request decides.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
