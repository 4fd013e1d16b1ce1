import { QueryClientProvider } from "@tanstack/react-query";
import {
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
  within,
} from "@testing-library/react-native";
import { Text } from "react-native";
import MapView, { Marker, UrlTile } from "react-native-maps";

import { installTiles } from "@/lib/device/map-tiles";
import { DeviceMapView } from "@/lib/device/map-view";
import { createQueryClient } from "@/lib/query-cache";

jest.mock("@/lib/device/map-tiles");
// Only the native module is mocked, so the library's components run.
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));

beforeEach(() => installTiles.mockResolvedValue("file:///tiles/light/"));

function renderMapView() {
  const queryClient = createQueryClient();
  const props = {
    size: { width: 256, height: 256 },
    camera: { center: { lat: 40, lon: -4 }, zoom: 10 },
    markers: [
      {
        key: "1",
        position: { lat: 40.1, lon: -4.1 },
        label: "Gasolinera",
        content: <Text>1,599</Text>,
        onPress: jest.fn(),
      },
    ],
    userPosition: null,
    onBoundsChange: jest.fn(),
  };
  render(<DeviceMapView {...props} />, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
  return props;
}

function findNativeMap() {
  return waitFor(() => screen.UNSAFE_getByType("RNMapsMapView"));
}

/** The library mounts a map's children only once the native map is ready. */
async function renderReadyMap() {
  const props = renderMapView();
  fireEvent(await findNativeMap(), "mapReady");
  return props;
}

test("the extracted tiles replace the base map and are never fetched", async () => {
  await renderReadyMap();

  expect(screen.UNSAFE_getByType(MapView).props.mapType).toBe("none");
  expect(screen.UNSAFE_getByType(UrlTile).props).toMatchObject({
    tileCachePath: "file:///tiles/light/",
    offlineMode: true,
    shouldReplaceMapContent: true,
    tileSize: 512,
    maximumNativeZ: 12,
  });
});

test("a marker shows its content at its position", async () => {
  await renderReadyMap();

  const marker = screen.UNSAFE_getByType(Marker);

  expect(marker.props.coordinate).toEqual({ latitude: 40.1, longitude: -4.1 });
  expect(within(marker).getByText("1,599")).toBeOnTheScreen();
});

test("pressing a marker calls its handler", async () => {
  const { markers } = await renderReadyMap();

  fireEvent.press(screen.UNSAFE_getByType(Marker));

  expect(markers[0].onPress).toHaveBeenCalledTimes(1);
});

test("the end of a movement reports the visible bounds", async () => {
  const { onBoundsChange } = await renderReadyMap();
  const region = {
    latitude: 40,
    longitude: -4,
    latitudeDelta: 1,
    longitudeDelta: 2,
  };

  fireEvent(screen.UNSAFE_getByType(MapView), "regionChangeComplete", region);

  expect(onBoundsChange).toHaveBeenCalledWith({
    south: 39.5,
    west: -5,
    north: 40.5,
    east: -3,
  });
});

test.each([0, -340])(
  "a region %i degrees wide is not reported",
  async longitudeDelta => {
    const { onBoundsChange } = await renderReadyMap();
    const region = {
      latitude: 40,
      longitude: 180,
      latitudeDelta: 1,
      longitudeDelta,
    };

    fireEvent(screen.UNSAFE_getByType(MapView), "regionChangeComplete", region);

    expect(onBoundsChange).not.toHaveBeenCalled();
  },
);

test("a camera set before the native map is ready is applied once it is", async () => {
  const animateToRegion = jest
    .spyOn(MapView.prototype, "animateToRegion")
    .mockImplementation();
  const props = renderMapView();
  const map = await findNativeMap();
  screen.rerender(
    <DeviceMapView
      {...props}
      camera={{ center: { lat: 28, lon: -16 }, zoom: 8 }}
    />,
  );

  fireEvent(map, "mapReady");

  expect(animateToRegion.mock.calls).toMatchObject([
    [
      {
        latitude: expect.closeTo(28),
        longitude: expect.closeTo(-16),
        longitudeDelta: expect.closeTo(1.406),
      },
      300,
    ],
  ]);
});

test("a failed extraction can be retried", async () => {
  installTiles.mockRejectedValueOnce(new Error("No space left on device."));
  renderMapView();

  await userEvent.press(
    await screen.findByRole("button", { name: "Reintentar" }),
  );
  fireEvent(await findNativeMap(), "mapReady");

  expect(screen.UNSAFE_getByType(UrlTile).props.tileCachePath).toBe(
    "file:///tiles/light/",
  );
});
