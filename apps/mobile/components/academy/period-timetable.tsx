import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Legend } from "@/components/charts/legend";
import { Text } from "@/components/ui/text";
import { PERIODS } from "@/lib/periods";
import { useColors } from "@/lib/theme/use-colors";

// A mainland working day of the 2.0TD access tariff (Circular CNMC 3/2020).
const SPANS = [
  { period: "p3", start: 0, end: 8 },
  { period: "p2", start: 8, end: 10 },
  { period: "p1", start: 10, end: 14 },
  { period: "p2", start: 14, end: 18 },
  { period: "p1", start: 18, end: 22 },
  { period: "p2", start: 22, end: 24 },
] as const;

type PeriodTimetableProps = { caption: string };

export function PeriodTimetable({ caption }: PeriodTimetableProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const summary = SPANS.map(
    ({ period, start, end }) =>
      `${t(`common.periods.${period}`)} ${t("common.hourRange", { start, end })}`,
  ).join(", ");
  return (
    <View className="gap-2 rounded-xl bg-background p-3">
      <Legend
        items={PERIODS.map(period => ({
          label: t(`common.periods.${period}`),
          color: `period-${period}`,
        }))}
      />
      <View
        accessible
        role="img"
        aria-label={summary}
        className="flex-row gap-px"
      >
        {SPANS.map(({ period, start, end }) => (
          <View key={start} className="gap-1" style={{ flex: end - start }}>
            <View
              className="h-7 rounded"
              style={{ backgroundColor: colors[`period-${period}`] }}
            />
            <Text variant="label" className="w-8">
              {start}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption">{caption}</Text>
    </View>
  );
}
