import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/lib/api/types";

import { Gauge } from "./gauge";
import { convertToKw } from "./kilowatts";

const GRID_ICONS = {
  import: "arrow-down",
  export: "arrow-up",
  idle: "swap-vertical",
} as const;

type GaugeGridProps = {
  reading: Schemas["PowerFlows"] | null;
  contractedKw: number;
  isStale: boolean;
};

export function GaugeGrid({ reading, contractedKw, isStale }: GaugeGridProps) {
  const { t } = useTranslation();
  const productionKw = convertToKw(reading?.pv_w);
  const loadKw = convertToKw(reading?.load_w);
  const gridKw = convertToKw(reading?.grid_w && Math.abs(reading.grid_w));
  const gridDirection = getGridDirection(reading?.grid_w);
  // One scale for the three power gauges makes their arcs comparable.
  const powerProps = {
    maximum: Math.max(
      contractedKw,
      productionKw ?? 0,
      loadKw ?? 0,
      gridKw ?? 0,
    ),
    unit: "kW",
    isStale,
  };
  return (
    <>
      <View className="flex-row gap-3">
        <Gauge
          label={t("solar.production")}
          icon="sunny"
          color="accent"
          value={productionKw}
          {...powerProps}
        />
        <Gauge
          label={t("solar.consumption")}
          icon="home"
          color="primary"
          value={loadKw}
          {...powerProps}
        />
      </View>
      <View className="flex-row gap-3">
        <Gauge
          label={t("solar.battery")}
          icon="battery-charging"
          color="period-p3"
          value={reading?.battery_pct ?? null}
          maximum={100}
          unit="%"
          isStale={isStale}
        />
        <Gauge
          label={t(`solar.grid.${gridDirection}`)}
          icon={GRID_ICONS[gridDirection]}
          color="grid"
          value={gridKw}
          {...powerProps}
        />
      </View>
    </>
  );
}

function getGridDirection(
  gridW: number | null | undefined,
): keyof typeof GRID_ICONS {
  if (!gridW) return "idle";
  return gridW > 0 ? "import" : "export";
}
