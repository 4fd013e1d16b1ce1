import { act, screen, waitFor } from "@testing-library/react-native";

import { FakeNotifier } from "@/dev/fakes/notifier";
import { FakePushGateway } from "@/dev/fakes/push-gateway";
import { buildAlert } from "@/tests/support/account-factories";
import { fillField, pressControl, renderApp } from "@/tests/support/render-app";
import { SIGN_IN_ROUTES } from "@/tests/support/response-factories";
import { submitCode, submitEmail } from "@/tests/support/sign-in";

async function renderAlerts({
  alerts = [],
  permission = "granted",
  gateway = new FakePushGateway(),
} = {}) {
  const notifier = new FakeNotifier(jest.fn());
  notifier.permission = permission;

  function markAlertsRead() {
    for (const alert of alerts) alert.read = true;
    return null;
  }

  const { api } = await renderApp({
    services: { notifier, createPushGateway: () => gateway },
    routes: {
      "GET /alerts": () => alerts,
      "POST /alerts/read-all": markAlertsRead,
      "POST /alerts/{alert_id}/read": markAlertsRead,
      "PATCH /account": {},
    },
  });
  await screen.findByText("Tus suministros");

  async function pushAlert() {
    alerts.push(buildAlert());
    await act(async () => gateway.emitAlert(buildAlert()));
    await screen.findByRole("button", { name: "Avisos, 1 sin leer" });
    return notifier.visibleNotifications.get("alert-1");
  }

  return { api, notifier, pushAlert };
}

test("a pushed alert reaches the bell and shows a notification", async () => {
  const { pushAlert } = await renderAlerts();

  expect(await pushAlert()).toMatchObject({
    title: "Puedes ahorrar 45\u00a0€ al año",
    body: "Casa: Tres Periodos, de Ficticia Luz, sale más barata que tu tarifa.",
  });
});

test("pressing a notification opens its offer", async () => {
  const { api, notifier, pushAlert } = await renderAlerts();
  const notification = await pushAlert();

  await act(async () => notifier.pressNotification(notification));

  await screen.findByRole("heading", { name: "Tres Periodos" });
  const [request] = api.listRequests(
    "GET /supplies/{supply_id}/offers/{tariff_id}",
  );
  expect(request.url.pathname).toBe("/supplies/supply-1/offers/tariff-2");
});

test("opening an alert marks it as read", async () => {
  await renderAlerts({ alerts: [buildAlert()] });
  await pressControl("Avisos, 1 sin leer");

  await pressControl(/Nuevo/);
  await screen.findByRole("heading", { name: "Tres Periodos" });
  await pressControl("Atrás");

  expect(
    await screen.findByRole("button", { name: /Ahorra 45/ }),
  ).not.toHaveTextContent(/Nuevo/);
});

test("marking all as read clears the count", async () => {
  await renderAlerts({ alerts: [buildAlert(), buildAlert({ id: "alert-2" })] });
  await pressControl("Avisos, 2 sin leer");

  await pressControl("Marcar todos como leídos");
  await pressControl("Atrás");

  expect(
    await screen.findByRole("button", { name: "Avisos" }),
  ).toBeOnTheScreen();
});

test("alerts stay in the list if registration fails", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const gateway = new FakePushGateway();
  gateway.register = () => Promise.reject(new Error("Registration failed."));
  await renderAlerts({ alerts: [buildAlert()], gateway });

  await pressControl("Avisos, 1 sin leer");

  expect(await screen.findByText(/Ahorra 45\s€ al año/)).toBeOnTheScreen();
});

test("an account with a supply is asked for the notification permission", async () => {
  const { notifier } = await renderAlerts({ permission: "requestable" });

  await waitFor(() => expect(notifier.permission).toBe("granted"));
});

test("a blocked permission leads to the system settings", async () => {
  await renderAlerts({ permission: "blocked" });

  await pressControl("Avisos");

  expect(
    await screen.findByRole("button", { name: "Abrir los ajustes del móvil" }),
  ).toBeOnTheScreen();
});

async function saveThreshold(text) {
  const { api } = await renderAlerts();
  await pressControl("Avisos");
  await pressControl(/Cuándo avisarte/);
  await fillField("Ahorro mínimo (€ al año)", text);
  await pressControl("Guardar");
  return api;
}

test("the threshold is saved to the account", async () => {
  const api = await saveThreshold("60");

  await screen.findByText("Aún no tienes avisos");
  expect(api.listRequests("PATCH /account")[0].body).toEqual({
    alert_threshold_eur: 60,
  });
});

test("a threshold of zero shows the valid range", async () => {
  await saveThreshold("0");

  expect(await screen.findByText(/entre 1 y 1000/)).toBeOnTheScreen();
});

test("the notification that launched the app opens its offer", async () => {
  const notifier = new FakeNotifier(jest.fn());
  notifier.onPress = handler => {
    handler(buildAlert());
    return () => {};
  };
  await renderApp({
    isSignedIn: false,
    services: { notifier },
    routes: SIGN_IN_ROUTES,
  });

  await submitEmail();
  await submitCode();

  expect(
    await screen.findByRole("heading", { name: "Tres Periodos" }),
  ).toBeOnTheScreen();
});
