import AsyncStorage from "@react-native-async-storage/async-storage";

import type { SecureStorage } from "@/lib/services";

export const fakeSecureStorage: SecureStorage = AsyncStorage;
