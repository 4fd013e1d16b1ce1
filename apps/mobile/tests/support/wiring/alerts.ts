import { FakeNotifier } from "@/dev/fakes/notifier";
import { FakePushGateway } from "@/dev/fakes/push-gateway";
import { FakeSocketServer } from "@/dev/fakes/socket-server";
import { buildAccount } from "@/tests/support/account-factories";

/** Routes that every renderApp call answers. */
export const alertsRoutes = {
  "GET /account": buildAccount(),
  "GET /alerts": [],
  "GET /auth/providers": [],
};

/** Services that every renderApp call gets. */
export function createAlertsServices() {
  return {
    openSocket: new FakeSocketServer().openSocket,
    createPushGateway: () => new FakePushGateway(),
    notifier: new FakeNotifier(jest.fn()),
    socialSignIn: { platform: "ios", requestIdToken: async () => "id-token-1" },
  };
}
