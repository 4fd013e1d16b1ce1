import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChartCaption } from "@/components/charts/chart-caption";
import { Legend } from "@/components/charts/legend";
import { QualityLegend } from "@/components/charts/quality-legend";
import { StackedBarChart } from "@/components/charts/stacked-bar-chart";
import { PeriodLegend } from "@/components/consumption/period-legend";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

import { useHourColumns } from "./use-hour-columns";

type DayHoursProps = { day: Schemas["ConsumptionDay"] };

export function DayHours({ day }: DayHoursProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const columns = useHourColumns(day.hours);
  const selected = columns[selectedIndex];
  const summary = t("consumption.day.summary", {
    energy: formatter.formatQuantity(day.total.import_kwh, "kWh", 2),
  });
  return (
    <>
      <Card>
        <Text variant="value">{summary}</Text>
        <StackedBarChart
          columns={columns}
          unit="kWh"
          summary={summary}
          onSelect={setSelectedIndex}
        />
        <ChartCaption
          selection={
            selected &&
            [selected.label, selected.value, ...selected.notes].join(" · ")
          }
          placeholder={t("consumption.day.hint")}
        />
        <PeriodLegend total={day.total} />
        <QualityLegend
          hasEstimated={day.total.estimated_hour_count > 0}
          hasMissing={day.total.missing_hour_count > 0}
        />
      </Card>
      <Card className="gap-2">
        {columns.map(column => (
          <View
            key={column.key}
            accessible
            className="flex-row items-center justify-between gap-2"
          >
            <Legend items={[column]} />
            <View className="shrink items-end">
              <Text>{column.value}</Text>
              {column.notes.map(note => (
                <Text key={note} variant="caption" className="text-right">
                  {note}
                </Text>
              ))}
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}
