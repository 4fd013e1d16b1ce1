import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";

import { AccountScreen } from "@/app/account";
import { HomeScreen } from "@/app/home";
import { LearnScreen } from "@/app/learn";
import { MapScreen } from "@/app/map";
import { SolarScreen } from "@/app/solar";
import { TabBar } from "@/components/tab-bar/tab-bar";
import type { TabIconName } from "@/components/tab-bar/tab-item";

import type { MainTabParams } from "./routes";

const Tabs = createBottomTabNavigator<MainTabParams>();
const ICONS: Record<keyof MainTabParams, TabIconName> = {
  Home: "home",
  Solar: "sunny",
  Map: "map",
  Learn: "school",
  Account: "person",
};

export function MainTabs() {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} icons={ICONS} />}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={{ title: t("home.tab") }}
      />
      <Tabs.Screen
        name="Solar"
        component={SolarScreen}
        options={{ title: t("solar.tab") }}
      />
      <Tabs.Screen
        name="Map"
        component={MapScreen}
        options={{ title: t("map.tab") }}
      />
      <Tabs.Screen
        name="Learn"
        component={LearnScreen}
        options={{ title: t("academy.tab") }}
      />
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={{ title: t("account.title") }}
      />
    </Tabs.Navigator>
  );
}
