import type { TFunction } from "i18next";

import type { Schemas } from "@/lib/api/types";
import type { Formatter } from "@/lib/format";

export function describeSpecialPrice(
  special: Schemas["SpecialPrice"],
  t: TFunction,
  formatter: Formatter,
): string {
  const { hours, weekdays, months } = special.schedule;
  const schedule = [
    ...groupIntoRanges(hours).map(range => t("common.hourRange", range)),
    ...weekdays.map(weekday => formatter.formatWeekday(weekday)),
    ...months.map(month => formatter.formatMonth(month)),
  ].join(", ");
  const price =
    special.energy_price === 0
      ? t("offer.special.free")
      : t("offer.special.price", {
          price: formatter.formatUnitPrice(special.energy_price),
        });
  return t(`offer.special.rules.${special.rule}`, {
    price,
    schedule,
    hourCount: special.hour_count,
  });
}

function groupIntoRanges(hours: number[]): { start: number; end: number }[] {
  const ranges: { start: number; end: number }[] = [];
  for (const hour of hours) {
    const lastRange = ranges.at(-1);
    if (lastRange && lastRange.end % 24 === hour) lastRange.end = hour + 1;
    else ranges.push({ start: hour, end: hour + 1 });
  }
  return ranges;
}
