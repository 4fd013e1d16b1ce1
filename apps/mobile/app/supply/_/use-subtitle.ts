import { useTranslation } from "react-i18next";

import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

/** Describes the supply with the fact that matters on the open tab. */
export function useSubtitle(
  tabName: string | undefined,
  supply: Schemas["Supply"] | undefined,
  meter: Schemas["MeterState"] | undefined,
): string | undefined {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!supply) return undefined;

  if (meter && (tabName === "Consumption" || meter.status === "error")) {
    const status = t(`meter.statuses.${meter.status}`);
    if (!meter.newest_reading_date) return status;
    const date = formatter.formatDate(meter.newest_reading_date, "dayMonth");
    return t("meter.statusWithDate", {
      status,
      date: date.replace(" ", "\u00a0"),
    });
  }
  const powers = [...new Set([supply.power_p1_kw, supply.power_p2_kw])]
    .filter(powerKw => powerKw !== null)
    .map(powerKw => formatter.formatPower(powerKw));
  if (tabName === "Power") {
    return t("power.contracted", { power: powers.join(" / ") });
  }
  return [t(`supply.kinds.${supply.kind}`), ...powers].join(" · ");
}
