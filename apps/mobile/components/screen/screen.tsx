import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";

import { SavedDataBanner } from "./saved-data-banner";

type ScreenProps = {
  title: string;
  subtitle?: string;
  /** A main tab has a large title and no back button. */
  isMainTab?: boolean;
  action?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
};

/** The frame of every signed-in screen: safe area, header and offline banner. */
export function Screen({
  title,
  subtitle,
  isMainTab,
  action,
  onBack,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-[68px] flex-row items-center gap-3 px-4 py-3">
        {!isMainTab && (
          <IconButton
            icon="chevron-back"
            label={t("common.back")}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
        <View className="flex-1">
          <Text
            role="heading"
            variant={isMainTab ? "title" : "heading"}
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle && <Text variant="caption">{subtitle}</Text>}
        </View>
        {action}
      </View>
      <SavedDataBanner />
      {children}
    </View>
  );
}
