import { screen, waitFor } from "@testing-library/react-native";

import { pressControl, renderApp } from "@/tests/support/render-app";
import {
  createUnavailableResponse,
  SIGN_IN_ROUTES,
} from "@/tests/support/response-factories";
import { submitCode, submitEmail } from "@/tests/support/sign-in";

async function deleteAccount(routes) {
  const { api } = await renderApp({ routes });
  await screen.findByText("Tus suministros");
  await pressControl("Cuenta", "tab");
  await pressControl("Eliminar mi cuenta");
  await pressControl("Sí, eliminarlo todo");
  return api;
}

test("the export opens in the share sheet", async () => {
  const shareFile = jest.fn();
  await renderApp({
    services: { fileSharer: { shareFile } },
    routes: { "GET /account/export": () => new Response("PK") },
  });
  await pressControl("Cuenta", "tab");

  await pressControl("Exportar mis datos");

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(
      "file:///export/tarifaro.zip",
      "application/zip",
    ),
  );
});

test("signing in after deleting the account shows an empty app", async () => {
  const api = await deleteAccount({
    "POST /account/deletion": null,
    ...SIGN_IN_ROUTES,
  });
  await screen.findByText("Hemos eliminado tu cuenta.");
  api.routes["GET /summary"] = { supplies: [] };

  await submitEmail();
  await submitCode();

  expect(
    await screen.findByText("Añade tu primer suministro"),
  ).toBeOnTheScreen();
});

test("a failed deletion is shown in the dialog", async () => {
  await deleteAccount({
    "POST /account/deletion": createUnavailableResponse,
  });

  expect(await screen.findByText(/no está disponible/)).toBeOnTheScreen();
});
