import { useTranslation } from "react-i18next";

import { DetailRow } from "@/components/ui/detail-row";
import { Section } from "@/components/ui/section";
import type { Schemas } from "@/lib/api/types";
import { capitalizeText, useFormatter } from "@/lib/format";

const ALL_DAY = "00:00-24:00";

type HoursSectionProps = { openingHours: Schemas["OpeningHours"][] };

export function HoursSection({ openingHours }: HoursSectionProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function formatDays({
    first_weekday,
    last_weekday,
  }: Schemas["OpeningHours"]): string {
    const first = formatter.formatWeekday(first_weekday);
    const last = formatter.formatWeekday(last_weekday);
    if (first === last) return capitalizeText(first);
    if (first_weekday === 1 && last_weekday === 7)
      return t("map.hours.everyDay");
    return t("map.hours.dayRange", { first, last });
  }

  function formatInterval(interval: string): string {
    return interval === ALL_DAY
      ? t("map.hours.allDay")
      : interval.replace("-", "–");
  }

  return (
    <Section
      title={t("map.hours.title")}
      description={
        openingHours.length === 0 ? t("map.hours.unknown") : undefined
      }
    >
      {openingHours.map(hours => (
        <DetailRow
          key={hours.first_weekday}
          label={formatDays(hours)}
          value={hours.intervals.map(formatInterval).join("\n")}
        />
      ))}
    </Section>
  );
}
