import { setItemAsync } from "expo-secure-store";

import { secureStorage } from "@/lib/device/secure-storage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this-device-only",
  setItemAsync: jest.fn(),
}));

test("values are stored in the keychain of this device only", async () => {
  await secureStorage.setItem("key", "value");

  expect(setItemAsync).toHaveBeenCalledWith("key", "value", {
    keychainAccessible: "this-device-only",
  });
});
