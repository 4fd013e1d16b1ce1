import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";

import { BillsScreen } from "@/app/bills";
import { CompareScreen } from "@/app/compare";
import { ConsumptionScreen } from "@/app/consumption";
import { PowerScreen } from "@/app/power";
import { WeatherScreen } from "@/app/weather";
import { TabBar } from "@/components/tab-bar/tab-bar";
import type { TabIconName } from "@/components/tab-bar/tab-item";
import { useSupply } from "@/lib/supply";

import type { SupplyTabParams } from "./routes";

const Tabs = createBottomTabNavigator<SupplyTabParams>();
const ICONS: Record<keyof SupplyTabParams, TabIconName> = {
  Consumption: "stats-chart",
  Compare: "swap-horizontal",
  Power: "speedometer",
  Bills: "receipt",
  Weather: "partly-sunny",
};

export function SupplyTabs() {
  const { t } = useTranslation();
  const isElectricity = useSupply().kind === "electricity";
  return (
    <Tabs.Navigator
      initialRouteName="Compare"
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} icons={ICONS} />}
    >
      {isElectricity && (
        <Tabs.Screen
          name="Consumption"
          component={ConsumptionScreen}
          options={{ title: t("consumption.tab") }}
        />
      )}
      <Tabs.Screen
        name="Compare"
        component={CompareScreen}
        options={{ title: t("compare.tab") }}
      />
      {isElectricity && (
        <Tabs.Screen
          name="Power"
          component={PowerScreen}
          options={{ title: t("power.tab") }}
        />
      )}
      <Tabs.Screen
        name="Bills"
        component={BillsScreen}
        options={{ title: t("bills.tab") }}
      />
      {isElectricity && (
        <Tabs.Screen
          name="Weather"
          component={WeatherScreen}
          options={{ title: t("weather.tab") }}
        />
      )}
    </Tabs.Navigator>
  );
}
