import { fakeSecureStorage } from "@/dev/fakes/secure-storage";
import { FakeSocketServer } from "@/dev/fakes/socket-server";
import { InMemoryApi } from "@/dev/in-memory-api";
import { createApiClient } from "@/lib/api/client";
import { Session } from "@/lib/session";

import { TOKENS } from "./factories";

/** Builds a signed-in ApiConnection. */
export async function createConnection(fetch, openSocket) {
  const services = { apiUrl: "https://api.test", fetch, openSocket };
  const session = new Session(fakeSecureStorage);
  await session.saveTokens(TOKENS);
  return { services, session, client: createApiClient(services, session) };
}

/** Connects to an in-memory API and a fake socket server. */
export async function createSocketConnection(routes = {}) {
  const server = new FakeSocketServer();
  const { fetch } = new InMemoryApi(routes);
  return {
    server,
    connection: await createConnection(fetch, server.openSocket),
  };
}
