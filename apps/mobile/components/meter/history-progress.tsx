import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Progress } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";

type HistoryProgressProps = { link: Schemas["MeterLinkState"] };

export function HistoryProgress({ link }: HistoryProgressProps) {
  const { t } = useTranslation();
  const { synced_month_count: value, history_month_count: max } = link;
  const label = t("meter.progress", { value, max });
  return (
    <View className="gap-2">
      <Progress label={label} value={value} max={max} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}
