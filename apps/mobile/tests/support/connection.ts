import { fakeSecureStorage } from "@/dev/fakes/secure-storage";
import { FakeSocketServer } from "@/dev/fakes/socket-server";
import { InMemoryApi } from "@/dev/in-memory-api";
import { createApiClient } from "@/lib/api/client";
import { Session } from "@/lib/session";

import { TOKENS } from "./factories";

/** Builds a signed-in ApiConnection on an in-memory API and a fake socket server. */
export async function createConnection(routes = {}) {
  const api = new InMemoryApi(routes);
  const server = new FakeSocketServer();
  const services = {
    apiUrl: "https://api.test",
    fetch: api.fetch,
    openSocket: server.openSocket,
  };
  const session = new Session(fakeSecureStorage);
  await session.saveTokens(TOKENS);
  const client = createApiClient(services, session);
  return { server, connection: { services, session, client } };
}
