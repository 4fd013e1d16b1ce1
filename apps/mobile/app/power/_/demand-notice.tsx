import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

import { POWER_PERIODS, type Powers } from "./powers";

type DemandNoticeProps = {
  advice: Schemas["PowerAdvice"];
  powers: Powers;
  exceededHourCount: number;
};

/** Says whether the home has drawn more than the selected powers. */
export function DemandNotice({
  advice,
  powers,
  exceededHourCount: count,
}: DemandNoticeProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (count > 0) {
    const hours = formatter.formatNumber(count);
    return (
      <Notice tone="error" message={t("power.exceeded", { count, hours })} />
    );
  }
  if (
    POWER_PERIODS.some(
      period => powers[period] < (advice[period].maximum_demand_kw ?? 0),
    )
  ) {
    return <Notice tone="warning" message={t("power.belowMaximumDemand")} />;
  }
  if (advice.measured_day_count === 0)
    return <Notice message={t("power.hoursUnknown")} />;
  return (
    <Notice
      icon="checkmark-circle-outline"
      message={t("power.neverExceeded", { days: advice.measured_day_count })}
    />
  );
}
