import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";

import { CompareScreen } from "@/app/compare";
import { TabBar } from "@/components/tab-bar/tab-bar";
import type { TabIconName } from "@/components/tab-bar/tab-item";

import type { SupplyTabParams } from "./routes";

const Tabs = createBottomTabNavigator<SupplyTabParams>();
const ICONS: Record<keyof SupplyTabParams, TabIconName> = {
  Compare: "swap-horizontal",
};

export function SupplyTabs() {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      initialRouteName="Compare"
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} icons={ICONS} />}
    >
      <Tabs.Screen
        name="Compare"
        component={CompareScreen}
        options={{ title: t("compare.tab") }}
      />
    </Tabs.Navigator>
  );
}
