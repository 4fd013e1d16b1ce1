import * as Location from "expo-location";

import { locator } from "@/lib/device/locator";

jest.mock("expo-location");

const LOCATION = { coords: { latitude: 40.4, longitude: -3.7 } };

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
});

test.each([true, false])(
  "requestPermission reports granted = %s",
  async granted => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });

    expect(await locator.requestPermission()).toBe(granted);
  },
);

test("a recent position is returned without waiting for a new one", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(LOCATION);

  expect(await locator.getPosition()).toEqual({ lat: 40.4, lon: -3.7 });
});

test("without a recent position, the current one is requested", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(LOCATION);

  expect(await locator.getPosition()).toEqual({ lat: 40.4, lon: -3.7 });
});

test("the position is null after a timeout of 10 seconds", async () => {
  const position = locator.getPosition();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await position).toBeNull();
});

test("the position is null while location services are off", async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await locator.getPosition()).toBeNull();
});
