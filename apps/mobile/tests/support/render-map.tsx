import { fireEvent, screen } from "@testing-library/react-native";
import { Pressable, View } from "react-native";

import { renderApp } from "./render-app";
import { buildArea, buildCharger, buildFuelStation } from "./station-factories";

/** Renders the markers as buttons, and exposes the other props to `getMap`. */
function StubMapView({ markers, ...props }) {
  return (
    <View testID="map" {...props}>
      {markers.map(({ key, label, onPress, content }) => (
        <Pressable key={key} role="button" aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

export function getMap() {
  return screen.getByTestId("map");
}

/** Opens the map tab. Without `userPosition`, the location permission is denied. */
export async function renderMap({
  routes = {},
  userPosition = null,
  isOnline = true,
} = {}) {
  const locator = {
    requestPermission: async () => userPosition !== null,
    getPosition: async () => userPosition,
  };
  const result = await renderApp({
    isOnline,
    services: { MapView: StubMapView, locator },
    routes: {
      "GET /supplies": [],
      "GET /saved-places": [],
      "GET /stations": ({ url }) =>
        buildArea([
          url.searchParams.get("kind") === "ev"
            ? buildCharger()
            : buildFuelStation(),
        ]),
      ...routes,
    },
  });
  fireEvent.press(await screen.findByRole("tab", { name: "Mapa" }));
  await screen.findByTestId("map");
  return result;
}
