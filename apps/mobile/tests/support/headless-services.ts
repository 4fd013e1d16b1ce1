import { FakeFileStore } from "@/dev/fakes/file-store";
import { FakeNotifier } from "@/dev/fakes/notifier";
import { FakePushGateway } from "@/dev/fakes/push-gateway";
import { InMemoryApi } from "@/dev/in-memory-api";
import { TOKENS_KEY } from "@/lib/session";

import { TOKENS } from "./factories";

/** Builds the services that a runtime needs without any screen, with a stored session. */
export function createHeadlessServices(routes = {}) {
  const keychain = new Map([[TOKENS_KEY, JSON.stringify(TOKENS)]]);
  const onNotification = jest.fn();
  const services = {
    apiUrl: "https://api.test",
    fetch: new InMemoryApi(routes).fetch,
    secureStorage: {
      getItem: async key => keychain.get(key) ?? null,
      setItem: async (key, value) => keychain.set(key, value),
      removeItem: async key => keychain.delete(key),
    },
    fileStore: new FakeFileStore(),
    notifier: new FakeNotifier(onNotification),
    createPushGateway: () => new FakePushGateway(),
  };
  return { services, keychain, onNotification };
}
