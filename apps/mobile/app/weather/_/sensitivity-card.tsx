import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ReadingSourceButtons } from "@/components/meter/reading-source-buttons";
import { Card } from "@/components/ui/card";
import { MainFigure } from "@/components/ui/main-figure";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { useSupply } from "@/lib/supply";

const BAND_NAMES = ["cold", "hot"] as const;
const MIN_NOTABLE_PERCENT = 5;

type SensitivityCardProps = { report: Schemas["WeatherReport"] };

export function SensitivityCard({
  report: { sensitivity, days },
}: SensitivityCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { id: supplyId, has_solar: hasSolar } = useSupply();
  if (!sensitivity) {
    const hasMeasuredDay = days.some(
      day => day.import_kwh !== null && !day.is_estimated,
    );
    return (
      <Section
        title={t("weather.unknown.title")}
        description={t("weather.unknown.message")}
      >
        {!hasMeasuredDay && <ReadingSourceButtons supplyId={supplyId} />}
      </Section>
    );
  }

  const formatEnergy = (kwh: number): string =>
    formatter.formatQuantity(kwh, "kWh", 1);
  const bands = BAND_NAMES.flatMap(name => {
    const band = sensitivity[name];
    return band ? [{ name, ...band }] : [];
  });
  const sentences = bands.map(band =>
    t(`weather.${band.name}.sentence`, {
      temperature: formatter.formatQuantity(band.threshold_c, "°C"),
      energy: formatEnergy(band.daily_kwh),
      change: t(`weather.change.${classifyChange(band.change_percent)}`, {
        percent: formatter.formatPercent(Math.abs(band.change_percent)),
      }),
    }),
  );
  return (
    <Card variant="brand" className="gap-2">
      <View className="flex-row flex-wrap gap-x-6">
        {bands.map(({ name, change_percent: percent }) => (
          <MainFigure
            key={name}
            label={t(`weather.${name}.label`)}
            value={`${percent > 0 ? "+" : ""}${formatter.formatPercent(percent)}`}
          />
        ))}
      </View>
      <Text className="text-brand-foreground">
        {[
          t("weather.mild", {
            energy: formatEnergy(sensitivity.mild_daily_kwh),
          }),
          ...sentences,
        ].join(" ")}
      </Text>
      {hasSolar && (
        <Text variant="caption" className="text-brand-muted">
          {t("weather.solarNote")}
        </Text>
      )}
    </Card>
  );
}

function classifyChange(percent: number): "more" | "less" | "same" {
  if (Math.abs(percent) < MIN_NOTABLE_PERCENT) return "same";
  return percent > 0 ? "more" : "less";
}
