import type { Formatter } from "@/lib/format";

export const MAX_DAYS_IN_MONTH = 31;
const DAYS_PER_WEEK = 7;
const DATE_LABEL_COUNT = 4;
const HOUR_LABEL_STEP = 6;

/** Labels each week of a calendar month with its day, or a few days of any range with their date. */
export function labelDay(
  isoDate: string,
  index: number,
  dayCount: number,
  formatter: Formatter,
): string | undefined {
  const dayOfMonth = Number(isoDate.slice(8));
  if (dayOfMonth === index + 1 && dayCount <= MAX_DAYS_IN_MONTH) {
    return index % DAYS_PER_WEEK === 0 ? String(dayOfMonth) : undefined;
  }
  const step = Math.ceil(dayCount / DATE_LABEL_COUNT);
  return index % step === 0
    ? formatter.formatDate(isoDate, "dayMonth")
    : undefined;
}

export function labelHour(clockHour: number): string | undefined {
  return clockHour % HOUR_LABEL_STEP === 0 ? `${clockHour}h` : undefined;
}
