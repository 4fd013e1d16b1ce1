import AsyncStorage from "@react-native-async-storage/async-storage";

import { LANGUAGE_KEY } from "@/lib/i18n";
import type { Runtime } from "@/lib/runtime";

/** Every other AsyncStorage key counts as the user's, so a new feature cannot forget its own. */
const DEVICE_SETTING_KEYS = [LANGUAGE_KEY];

/** Removes the user's data from the device. Runs whenever the session ends. */
export async function clearUserData({
  services,
  queryClient,
  pushGateway,
}: Runtime): Promise<void> {
  queryClient.clear();
  await Promise.all([
    clearAsyncStorage(),
    services.secureStorage.removeAllItems(),
    services.fileStore.deleteAllFiles(),
    services.notifier.dismissAllNotifications(),
    pushGateway.unregister(),
  ]);
}

async function clearAsyncStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter(key => !DEVICE_SETTING_KEYS.includes(key)),
  );
}
