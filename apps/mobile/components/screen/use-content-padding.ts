import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const SCREEN_PADDING = 16;

type ContentPadding = { paddingHorizontal: number; paddingBottom: number };

/** Keeps scrolling content clear of the floating tab bar and the home indicator. */
export function useContentPadding(): ContentPadding {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  return {
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SCREEN_PADDING + Math.max(tabBarHeight, insets.bottom),
  };
}
