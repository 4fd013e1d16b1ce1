import NetInfo from "@react-native-community/netinfo";

import type { Connectivity } from "@/lib/service-types/connectivity";

export function createConnectivity(apiUrl: string): Connectivity {
  // NetInfo's default probe goes to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/ping`,
    reachabilityTest: async response => response.status === 204,
    // Otherwise Android skips the probe, and stays online while the API is unreachable.
    useNativeReachability: false,
  });
  return {
    addListener: listener =>
      // null means not yet known, which counts as online.
      NetInfo.addEventListener(state =>
        listener(
          state.isConnected !== false && state.isInternetReachable !== false,
        ),
      ),
  };
}
