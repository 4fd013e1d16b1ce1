import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/components/ui/text";
import { hideToast, useToastMessage } from "@/lib/toast";

const DURATION_MS = 3500;
const TAB_BAR_CLEARANCE = 88;

export function ToastHost() {
  const message = useToastMessage();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(hideToast, DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={{
        bottom: insets.bottom + TAB_BAR_CLEARANCE,
        pointerEvents: "none",
      }}
    >
      <View className="rounded-xl bg-foreground px-4 py-3">
        <Text className="text-background">{message}</Text>
      </View>
    </View>
  );
}
