import { act, render, screen, userEvent } from "@testing-library/react-native";

import { App } from "@/app/root";
import { FakeFileStore } from "@/dev/fakes/file-store";
import { FakeNotifier } from "@/dev/fakes/notifier";
import { FakePushGateway } from "@/dev/fakes/push-gateway";
import { fakeQrScanner } from "@/dev/fakes/qr-scanner";
import { fakeSecureStorage } from "@/dev/fakes/secure-storage";
import { FakeSocketServer } from "@/dev/fakes/socket-server";
import { InMemoryApi } from "@/dev/in-memory-api";
import { TOKENS_KEY } from "@/lib/session";

import { buildCourse, GUIDE } from "./academy-factories";
import { buildAccount } from "./account-factories";
import {
  buildBreakdown,
  buildComparison,
  buildSupply,
  buildSupplySummary,
  buildTariff,
  TOKENS,
} from "./factories";
import { buildMeterState } from "./meter-factories";

const DEFAULT_ROUTES = {
  "GET /summary": { supplies: [buildSupplySummary()] },
  "GET /market-prices": [],
  "GET /tariffs": [
    buildTariff(),
    buildTariff({
      id: "tariff-2",
      supplier: "Ficticia Luz",
      name: "Tres Periodos",
    }),
  ],
  "GET /supplies/{supply_id}": buildSupply(),
  "POST /comparisons": buildComparison(),
  "GET /supplies/{supply_id}/offers/{tariff_id}": buildBreakdown(),
  "GET /bills": [],
  "GET /supplies/{supply_id}/meter": buildMeterState(),
  "GET /account": buildAccount(),
  "GET /alerts": [],
  "GET /auth/providers": [],
  "GET /guides": [GUIDE],
  "GET /courses": [buildCourse()],
  "GET /assistant": { url: null },
};

/** Renders the whole app on an in-memory API. `routes` and `services` override the defaults. */
export async function renderApp({
  routes = {},
  services = {},
  isSignedIn = true,
  isOnline = true,
} = {}) {
  if (isSignedIn)
    await fakeSecureStorage.setItem(TOKENS_KEY, JSON.stringify(TOKENS));
  const api = new InMemoryApi({ ...DEFAULT_ROUTES, ...routes });
  let notifyConnectivity = _isOnline => {};
  const connectivity = {
    addListener(listener) {
      notifyConnectivity = listener;
      listener(isOnline);
      return () => {};
    },
  };
  render(
    <App
      services={{
        apiUrl: "http://api.test",
        fetch: api.fetch,
        secureStorage: fakeSecureStorage,
        connectivity,
        fileStore: new FakeFileStore(),
        fileSharer: { shareFile: jest.fn() },
        qrScanner: fakeQrScanner,
        photoPicker: { pickPhoto: jest.fn() },
        openSocket: new FakeSocketServer().openSocket,
        createPushGateway: () => new FakePushGateway(),
        notifier: new FakeNotifier(jest.fn()),
        socialSignIn: {
          platform: "ios",
          requestIdToken: async () => "id-token-1",
        },
        ...services,
      }}
    />,
  );
  await screen.findByText("Tarifaro");
  return { api, setOnline: value => act(() => notifyConnectivity(value)) };
}

export async function pressControl(name, role = "button") {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
