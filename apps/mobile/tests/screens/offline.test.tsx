import { screen } from "@testing-library/react-native";

import { unmountOncePersisted } from "@/tests/support/persisted-cache";
import { pressControl, renderApp } from "@/tests/support/render-app";

test("the last comparison opens under a banner after an offline restart", async () => {
  await renderApp();
  await pressControl(/Casa/);
  await unmountOncePersisted("Tres Periodos");

  await renderApp({ isOnline: false });
  await pressControl(/Casa/);

  expect(await screen.findByText("Tres Periodos")).toBeOnTheScreen();
  expect(screen.getByText(/datos guardados/)).toBeOnTheScreen();
});

test("an action that needs the server is disabled offline", async () => {
  const { setOnline } = await renderApp();
  await screen.findByText("Tus suministros");

  setOnline(false);

  expect(screen.getByRole("button", { name: "Añadir" })).toBeDisabled();
});
