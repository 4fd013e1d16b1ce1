import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";

import { notifyAlertOnce } from "@/lib/alerts/notifications";
import { getRuntime } from "@/lib/runtime";
import { buildAlert } from "@/tests/support/account-factories";
import { createHeadlessServices } from "@/tests/support/headless-services";

function createRuntime() {
  const { services, keychain } = createHeadlessServices();
  return { ...getRuntime(services), keychain };
}

test("ending the session empties the keychain, also after concurrent writes", async () => {
  const { services, session, keychain } = createRuntime();
  await Promise.all([
    services.secureStorage.setItem("inverter-1", "password"),
    services.secureStorage.setItem("inverter-2", "password"),
  ]);

  await session.clearTokens();

  await waitFor(() => expect([...keychain.keys()]).toEqual([]));
});

test("ending the session keeps only the language in AsyncStorage", async () => {
  await AsyncStorage.multiSet([
    ["language", "en"],
    ["map-filter", "diesel"],
  ]);

  await createRuntime().session.clearTokens();

  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toEqual(["language"]),
  );
});

test("ending the session deletes the stored files", async () => {
  const { services, session } = createRuntime();
  await services.fileStore.saveFile("export/tarifaro.zip", new Uint8Array());

  await session.clearTokens();

  expect(await services.fileStore.findFile("export/tarifaro.zip")).toBeNull();
});

test("ending the session dismisses the notifications", async () => {
  const { services, session } = createRuntime();
  await notifyAlertOnce(services.notifier, buildAlert());

  await session.clearTokens();

  expect(services.notifier.visibleNotifications.size).toBe(0);
});

test("ending the session stops alert delivery", async () => {
  const { pushGateway, session } = createRuntime();
  const handler = jest.fn();
  pushGateway.onReceive(handler);
  await pushGateway.register();

  await session.clearTokens();
  pushGateway.emitAlert(buildAlert());

  expect(handler).not.toHaveBeenCalled();
});
