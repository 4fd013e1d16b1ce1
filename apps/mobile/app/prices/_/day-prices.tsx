import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BarChart } from "@/components/charts/bar-chart";
import { labelHour } from "@/components/charts/date-labels";
import { Legend } from "@/components/charts/legend";
import { getHourColor } from "@/components/prices/hour-color";
import { Card } from "@/components/ui/card";
import { MainFigure } from "@/components/ui/main-figure";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

type DayPricesProps = { day: Schemas["PriceDay"] };

export function DayPrices({ day }: DayPricesProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatPrice = (price: number): string =>
    `${formatter.formatEuros(price, 3)}/kWh`;
  const formatHour = ({ clock_hour }: Schemas["HourPrice"]): string =>
    t("common.hourRange", { start: clock_hour, end: clock_hour + 1 });
  return (
    <>
      <Card variant="brand" className="gap-2">
        <MainFigure
          label={t("prices.cheapestRun")}
          value={t("common.hourRange", {
            start: day.cheapest_start_hour,
            end: day.cheapest_end_hour,
          })}
        />
        <Text className="text-brand-foreground">
          {t("prices.runSummary", {
            price: formatPrice(day.cheapest_mean_price),
            mean: formatPrice(day.mean_price),
          })}
        </Text>
      </Card>
      <Section
        title={t("prices.hourByHour")}
        description={t("prices.explanation")}
      >
        <BarChart
          groups={day.hours.map(hour => ({
            key: hour.hour_start,
            axisLabel: labelHour(hour.clock_hour),
            description: `${formatHour(hour)} · ${formatPrice(hour.price)}`,
            bars: [{ value: hour.price, color: getHourColor(hour) }],
          }))}
          summary={t("prices.cheapest", {
            start: day.cheapest_start_hour,
            end: day.cheapest_end_hour,
          })}
          formatTick={price => formatter.formatEuros(price, 2)}
        />
        <Legend
          items={[
            { label: t("prices.cheapestHours"), color: "period-p3" },
            { label: t("prices.dearestHours"), color: "period-p1" },
          ]}
        />
      </Section>
      <Card className="gap-2">
        {day.hours.map(hour => (
          <View
            key={hour.hour_start}
            accessible
            className="flex-row items-center justify-between"
          >
            <Legend
              items={[{ label: formatHour(hour), color: getHourColor(hour) }]}
            />
            <Text variant={hour.is_in_cheapest_run ? "strong" : "body"}>
              {formatPrice(hour.price)}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}
