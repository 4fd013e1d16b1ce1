import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "@/components/ui/notice";
import { useIsOnline } from "@/lib/use-is-online";

export function SavedDataBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View className="px-4 pb-3">
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message={t("common.savedData.offline")}
      />
    </View>
  );
}
