import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "es" }],
}));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: require("node:crypto").randomUUID,
}));
// An icon would otherwise load its font and update after the test's act() scope.
jest.mock("expo-font", () => ({
  isLoaded: () => true,
  loadAsync: async () => {},
}));
// FlashList measures its items natively.
jest.mock("@shopify/flash-list", () => ({
  FlashList: require("react-native").FlatList,
}));

configure({ asyncUtilTimeout: 20_000 });
notifyManager.setNotifyFunction(notify => act(notify));

beforeEach(() => AsyncStorage.clear());
