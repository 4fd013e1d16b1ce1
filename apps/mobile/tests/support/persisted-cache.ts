import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { ROW_KEY_PREFIX } from "@/lib/query-cache/persister";

/** Returns the JSON of every persisted query, as one string. */
export async function readPersistedCache() {
  const keys = await AsyncStorage.getAllKeys();
  const entries = await AsyncStorage.multiGet(
    keys.filter(key => key.startsWith(ROW_KEY_PREFIX)),
  );
  return entries.map(([, json]) => json).join();
}

export async function unmountOncePersisted(text) {
  await waitFor(async () => expect(await readPersistedCache()).toContain(text));
  screen.unmount();
}
