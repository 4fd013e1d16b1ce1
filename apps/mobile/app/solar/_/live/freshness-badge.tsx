import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { useSolarLiveQuery } from "@/lib/solar-live";

import { useReadingAge } from "./use-reading-age";

type FreshnessBadgeProps = { supplyId: string };

export function FreshnessBadge({ supplyId }: FreshnessBadgeProps) {
  const { t } = useTranslation();
  const age = useReadingAge(
    useSolarLiveQuery(supplyId).data?.link?.last_reading,
  );
  if (!age) return null;
  return (
    <Badge
      tone={age.isStale ? "warning" : "success"}
      label={describeAge(age.minutes, t)}
    />
  );
}

function describeAge(minutes: number, t: TFunction): string {
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t("solar.age.now");
  if (hours < 1) return t("solar.age.minutes", { minutes });
  if (hours < 48) return t("solar.age.hours", { hours });
  return t("solar.age.days", { days: Math.floor(hours / 24) });
}
