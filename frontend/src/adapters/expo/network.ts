import NetInfo from '@react-native-community/netinfo';

import type { NetworkAdapter } from '../network';

export function createNetworkAdapter(apiUrl: string): NetworkAdapter {
  // The default probes ask a Google host, which says nothing about the organisation's server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  return {
    onConnectivityChange: (listener) =>
      // Both fields are null until they are known.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
