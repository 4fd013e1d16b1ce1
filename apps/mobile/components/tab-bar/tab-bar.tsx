import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { selectionAsync } from "expo-haptics";
import { use } from "react";
import { View } from "react-native";

import { type TabIconName, TabItem } from "./tab-item";

const BOTTOM_MARGIN = 12;

type TabBarProps = BottomTabBarProps & { icons: Record<string, TabIconName> };

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  icons,
}: TabBarProps) {
  const setHeight = use(BottomTabBarHeightCallbackContext);

  function selectTab(routeName: string): void {
    selectionAsync();
    navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      onLayout={event =>
        setHeight?.(
          event.nativeEvent.layout.height + insets.bottom + BOTTOM_MARGIN,
        )
      }
      className="absolute max-w-[98%] flex-row self-center rounded-full bg-brand p-1.5 shadow-lg"
      style={{ bottom: insets.bottom + BOTTOM_MARGIN }}
    >
      {state.routes.map((route, index) => (
        <TabItem
          key={route.key}
          icon={icons[route.name] ?? "ellipse"}
          label={descriptors[route.key]?.options.title ?? route.name}
          isSelected={index === state.index}
          onPress={() => selectTab(route.name)}
        />
      ))}
    </View>
  );
}
