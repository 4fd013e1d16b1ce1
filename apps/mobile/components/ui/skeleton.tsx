import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

export function Skeleton() {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={{ opacity }}
    >
      <View className="gap-3">
        <View className="h-32 rounded-2xl bg-secondary" />
        <View className="h-28 rounded-2xl bg-secondary" />
        <View className="h-28 rounded-2xl bg-secondary" />
      </View>
    </Animated.View>
  );
}
