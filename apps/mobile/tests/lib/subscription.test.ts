import { onlineManager } from "@tanstack/react-query";

import { createErrorResponse } from "@/dev/in-memory-api";
import { subscribeToSocket } from "@/lib/api/subscription";
import { createSocketConnection } from "@/tests/support/connection";

let stopSubscription = () => {};

afterEach(() => stopSubscription());

async function createSubscription(routes = {}) {
  const { connection, server } = await createSocketConnection(routes);
  const handlers = { onReady: jest.fn(), onMessage: jest.fn() };
  stopSubscription = subscribeToSocket(connection, "/news", handlers);
  server.acceptConnections();
  return { server, handlers };
}

test("the token goes in the first frame, not in the URL", async () => {
  const { server } = await createSubscription();

  expect(server.connections).toMatchObject([
    { url: "wss://api.test/news", sentFrames: ['{"access_token":"access-1"}'] },
  ]);
});

test("the handler receives every message except heartbeats", async () => {
  const { server, handlers } = await createSubscription();

  server.sendMessage({ type: "heartbeat" });
  server.sendMessage({ type: "news" });

  expect(handlers.onMessage.mock.calls).toEqual([[{ type: "news" }]]);
});

test("a dropped connection is reopened and reported as ready again", async () => {
  const { server, handlers } = await createSubscription();

  server.closeConnections(1006);
  jest.advanceTimersByTime(1500);
  server.acceptConnections();

  expect(handlers.onReady).toHaveBeenCalledTimes(2);
});

test("a second failure doubles the retry delay", async () => {
  const { server } = await createSubscription();
  server.closeConnections(1006);
  jest.advanceTimersToNextTimer();

  server.closeConnections(1006);
  jest.advanceTimersByTime(1999);

  expect(server.connections).toHaveLength(2);
});

test("going online skips the retry delay", async () => {
  const { server } = await createSubscription();
  onlineManager.setOnline(false);
  server.closeConnections(1006);

  onlineManager.setOnline(true);

  expect(server.listOpenConnections()).toHaveLength(1);
});

test("a connection without heartbeats is replaced", async () => {
  const { server } = await createSubscription();

  jest.advanceTimersByTime(75_000);

  expect(server.connections.map(({ isOpen }) => isOpen)).toEqual([false, true]);
});

test("an expired token is refreshed for the next connection", async () => {
  const { server } = await createSubscription({
    "GET /account": ({ headers }) =>
      headers.get("Authorization") === "Bearer access-2"
        ? {}
        : createErrorResponse(401, "authentication_failed"),
    "POST /auth/refresh": { access_token: "access-2", refresh_token: "r-2" },
  });

  server.closeConnections(4401);
  await jest.advanceTimersByTimeAsync(1500);
  server.acceptConnections();

  expect(server.connections[1].sentFrames).toEqual([
    '{"access_token":"access-2"}',
  ]);
});

test("a missing resource is not retried", async () => {
  const { server } = await createSubscription();

  server.closeConnections(4404);
  jest.advanceTimersByTime(300_000);

  expect(server.connections).toHaveLength(1);
});

test("stopping closes the socket permanently", async () => {
  const { server } = await createSubscription();

  stopSubscription();
  jest.advanceTimersByTime(300_000);

  expect(server.listOpenConnections()).toEqual([]);
});
