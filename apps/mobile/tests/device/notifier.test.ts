import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createNotifier } from "@/lib/device/notifier";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const LINK = { id: "alert-1", supply_id: "supply-1", tariff_id: "tariff-2" };
const RESPONSE = { notification: { request: { content: { data: LINK } } } };

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "denied", granted: false, canAskAgain: true }, "requestable"],
  [{ status: "denied", granted: false, canAskAgain: false }, "blocked"],
])("the permission %j is %s", async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifier().getPermission()).toBe(expected);
});

test("a notification is immediate, silent and carries its link", async () => {
  await createNotifier().showNotification({
    title: "Title",
    body: "Body",
    link: LINK,
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "alert-1",
    content: { title: "Title", body: "Body", data: LINK, sound: false },
    trigger: Platform.select({ ios: null, android: { channelId: "alerts" } }),
  });
});

test("notifications are also shown in the foreground", async () => {
  createNotifier();

  const [{ handleNotification }] =
    Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test("a press reaches the handler", () => {
  const handler = jest.fn();
  createNotifier().onPress(handler);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](
    RESPONSE,
  );

  expect(handler.mock.calls).toEqual([[LINK]]);
});

test("the press that launched the app reaches only the first handler", () => {
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const handler = jest.fn();

  createNotifier().onPress(handler);
  createNotifier().onPress(handler);

  expect(handler.mock.calls).toEqual([[LINK]]);
});
