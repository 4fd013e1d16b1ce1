import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { createErrorResponse } from "@/dev/in-memory-api";
import { alertTask, defineAlertTask } from "@/lib/device/alert-task";
import { getRuntime } from "@/lib/runtime";
import { buildAlert } from "@/tests/support/account-factories";
import { createHeadlessServices } from "@/tests/support/headless-services";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: "success", Failed: "failed" },
  registerTaskAsync: jest.fn(),
}));

function createTask(routes = { "GET /alerts": [buildAlert()] }) {
  const fixture = createHeadlessServices(routes);
  defineAlertTask(fixture.services);
  const [taskName, runTask] = defineTask.mock.lastCall;
  return { ...fixture, taskName, runTask };
}

test("the registered task is the defined one", async () => {
  const { taskName } = createTask();

  await alertTask.register();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, {
    minimumInterval: 180,
  });
});

test("an unread alert is shown once, however often the task runs", async () => {
  const { runTask, onNotification } = createTask();

  await Promise.all([runTask(), runTask()]);
  await runTask();

  expect(onNotification).toHaveBeenCalledTimes(1);
});

test("the notification uses the language chosen in Account", async () => {
  const { runTask, onNotification } = createTask();
  await AsyncStorage.setItem("language", "en");

  await runTask();

  expect(onNotification.mock.lastCall[0].title).toBe(
    "You could save €45 a year",
  );
});

test("an alert withheld for lack of permission is shown once it is granted", async () => {
  const { runTask, services, onNotification } = createTask();
  services.notifier.permission = "blocked";
  await runTask();
  onNotification.mockClear();
  services.notifier.permission = "granted";

  await runTask();

  expect(onNotification).toHaveBeenCalledTimes(1);
});

test("a signed-out device shows nothing", async () => {
  const { runTask, keychain, onNotification } = createTask();
  keychain.clear();

  await runTask();

  expect(onNotification).not.toHaveBeenCalled();
});

test("the app gets the tokens that the task refreshed", async () => {
  const { runTask, services } = createTask({
    "GET /alerts": ({ headers }) =>
      headers.get("Authorization") === "Bearer access-2"
        ? []
        : createErrorResponse(401, "authentication_failed"),
    "POST /auth/refresh": {
      access_token: "access-2",
      refresh_token: "refresh-2",
    },
  });
  const { session } = getRuntime(services);
  await session.restoreTokens();

  await runTask();

  expect(session.getTokens().refresh_token).toBe("refresh-2");
});

test("a server failure is reported to the system", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const { runTask } = createTask({
    "GET /alerts": () => createErrorResponse(503, "service_unavailable"),
  });

  expect(await runTask()).toBe("failed");
});
