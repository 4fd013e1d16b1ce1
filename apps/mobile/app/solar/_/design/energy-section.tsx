import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Section } from "@/components/ui/section";
import { StatTile } from "@/components/ui/stat-tile";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

import { ProductionChart } from "./production-chart";
import { useBestCaseLabels } from "./use-best-case-labels";

type EnergySectionProps = { estimate: Schemas["SolarEstimate"] };

export function EnergySection({ estimate }: EnergySectionProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { markUpperBound, markLowerBound } = useBestCaseLabels(
    estimate.is_best_case,
  );
  const { energy } = estimate;
  // A battery without new panels produces nothing.
  if (energy.self_consumption_percent === null) return null;
  return (
    <Section
      title={t("solarDesign.energy.title")}
      description={t("solarDesign.energy.hint")}
    >
      <View className="flex-row gap-2">
        <StatTile
          label={t("solar.production")}
          value={formatter.formatQuantity(energy.production_kwh, "kWh")}
        />
        <StatTile
          label={t("solarDesign.energy.selfConsumption")}
          value={markUpperBound(
            formatter.formatPercent(energy.self_consumption_percent),
          )}
        />
      </View>
      <View className="flex-row gap-2">
        <StatTile
          label={t("solarDesign.energy.surplus")}
          value={markLowerBound(
            formatter.formatQuantity(energy.surplus_kwh, "kWh"),
          )}
        />
        <StatTile
          label={t("solarDesign.energy.coverage")}
          value={markUpperBound(
            formatter.formatPercent(energy.coverage_percent),
          )}
        />
      </View>
      <ProductionChart months={energy.months} />
    </Section>
  );
}
