import NetInfo from "@react-native-community/netinfo";

import { createConnectivity } from "@/lib/device/connectivity";

test("reachability is probed on the API", () => {
  createConnectivity("http://api.test");

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: "http://api.test/ping",
      useNativeReachability: false,
    }),
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])("network state %j is online: %s", (state, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementationOnce(notify => notify(state));

  createConnectivity("http://api.test").addListener(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
