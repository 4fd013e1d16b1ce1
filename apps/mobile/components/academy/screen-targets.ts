import type { NavigationProp } from "@react-navigation/native";

import type { Schemas } from "@/lib/api/types";

export type LinkedScreen = Schemas["LessonDetail"]["screen"];

type Routes = ReactNavigation.RootParamList;
type Navigation = Pick<NavigationProp<Routes>, "navigate">;
type Target = { openScreen(navigation: Navigation): void };

export type SupplyTarget = {
  supplyKind: Schemas["SupplySummary"]["kind"];
  openScreen(navigation: Navigation, supplyId: string): void;
};

function buildMainTabTarget(screen: "Account" | "Map" | "Solar"): Target {
  return {
    // Without `pop`, the stack would get a second tab navigator.
    openScreen: navigation =>
      navigation.navigate("Main", { screen }, { pop: true }),
  };
}

function buildSupplyTabTarget(
  screen: Routes["Supply"]["screen"],
  supplyKind: SupplyTarget["supplyKind"] = "electricity",
): SupplyTarget {
  return {
    supplyKind,
    openScreen: (navigation, supplyId) =>
      navigation.navigate("Supply", { supplyId, screen }),
  };
}

export const SCREEN_TARGETS: Record<LinkedScreen, Target | SupplyTarget> = {
  account: buildMainTabTarget("Account"),
  map: buildMainTabTarget("Map"),
  solar: buildMainTabTarget("Solar"),
  bills: buildSupplyTabTarget("Bills"),
  compare: buildSupplyTabTarget("Compare"),
  compare_gas: buildSupplyTabTarget("Compare", "gas"),
  consumption: buildSupplyTabTarget("Consumption"),
  power: buildSupplyTabTarget("Power"),
  weather: buildSupplyTabTarget("Weather"),
  consumption_import: {
    supplyKind: "electricity",
    openScreen: (navigation, supplyId) =>
      navigation.navigate("ConsumptionImport", { supplyId }),
  },
  meter_link: {
    supplyKind: "electricity",
    openScreen: (navigation, supplyId) =>
      navigation.navigate("MeterLink", { supplyId }),
  },
  add_supply: {
    openScreen: (navigation: Navigation) => navigation.navigate("AddSupply"),
  },
  bill_import: {
    openScreen: (navigation: Navigation) =>
      navigation.navigate("BillImport", {}),
  },
  prices: {
    openScreen: (navigation: Navigation) => navigation.navigate("Prices"),
  },
  social_discount: {
    openScreen: (navigation: Navigation) =>
      navigation.navigate("SocialDiscount"),
  },
};
