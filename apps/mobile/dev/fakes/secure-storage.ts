import AsyncStorage from "@react-native-async-storage/async-storage";

import type { SecureStorage } from "@/lib/service-types/secure-storage";

export const fakeSecureStorage: SecureStorage = AsyncStorage;
