import { waitFor } from "@testing-library/react-native";

import { stubBackgroundTask } from "@/dev/fakes/background-task";
import { SocketPushGateway } from "@/lib/alerts/socket-push-gateway";
import { buildAlert } from "@/tests/support/account-factories";
import { createSocketConnection } from "@/tests/support/connection";

let gateway: SocketPushGateway;

afterEach(() => gateway.unregister());

async function createGateway({
  alerts = [],
  backgroundTask = stubBackgroundTask,
} = {}) {
  const { connection, server } = await createSocketConnection({
    "GET /alerts": alerts,
  });
  const receivedIds = [];
  gateway = new SocketPushGateway(connection, backgroundTask);
  gateway.onReceive(alert => receivedIds.push(alert.id));
  return { server, receivedIds };
}

test("an alert on the socket reaches the handler", async () => {
  const { server, receivedIds } = await createGateway();
  await gateway.register();

  server.sendMessage({ type: "alert", alert: buildAlert() });

  expect(receivedIds).toEqual(["alert-1"]);
});

test("connecting delivers each supply's newest alert if it is unread", async () => {
  const { server, receivedIds } = await createGateway({
    alerts: [
      buildAlert({ id: "newest" }),
      buildAlert({ id: "read", supply_id: "supply-2", read: true }),
      buildAlert({ id: "superseded" }),
    ],
  });
  await gateway.register();

  server.acceptConnections();

  await waitFor(() => expect(receivedIds).toEqual(["newest"]));
});

test("the socket stays open if the background task cannot be registered", async () => {
  const register = () => Promise.reject(new Error("Restricted."));
  const { server } = await createGateway({
    backgroundTask: { ...stubBackgroundTask, register },
  });

  await expect(gateway.register()).rejects.toThrow("Restricted.");

  expect(server.listOpenConnections()).toHaveLength(1);
});

test("registering twice opens one socket", async () => {
  const { server } = await createGateway();

  await gateway.register();
  await gateway.register();

  expect(server.connections).toMatchObject([
    { url: "wss://api.test/alerts/live" },
  ]);
});
