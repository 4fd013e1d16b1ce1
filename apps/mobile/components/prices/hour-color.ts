import type { Schemas } from "@/lib/api/types";
import type { ColorToken } from "@/lib/theme/colors";

export function getHourColor(hour: Schemas["HourPrice"]): ColorToken {
  if (hour.is_in_cheapest_run) return "period-p3";
  return hour.is_in_dearest_run ? "period-p1" : "chart-muted";
}
