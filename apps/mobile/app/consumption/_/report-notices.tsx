import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

// Bills round to whole kWh in each period.
const BILL_TOLERANCE_KWH = 3;

type ReportNoticesProps = { report: Schemas["ConsumptionReport"] };

/** Says what the totals and the bars leave out. */
export function ReportNotices({ report }: ReportNoticesProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const {
    page,
    total,
    first_reading_date: first,
    last_reading_date: last,
  } = report;
  if (!first || !last)
    return <Notice message={t("consumption.notices.noReadings")} />;

  const countHours = (count: number) => ({
    count,
    hours: formatter.formatNumber(count),
  });
  const billedKwh = report.billed_kwh ?? total.import_kwh;
  const sentences = [
    (first !== page.first_day || last !== page.last_day) &&
      t("consumption.notices.partial", {
        start: formatter.formatDate(first),
        end: formatter.formatDate(last),
      }),
    report.gap_hour_count > 0 &&
      t("consumption.notices.missing", countHours(report.gap_hour_count)),
    total.estimated_hour_count > 0 &&
      t(
        "consumption.notices.estimated",
        countHours(total.estimated_hour_count),
      ),
    report.inverter_hour_count > 0 &&
      t("consumption.notices.inverter", countHours(report.inverter_hour_count)),
    Math.abs(billedKwh - total.import_kwh) > BILL_TOLERANCE_KWH &&
      t("consumption.notices.differsFromBill", {
        energy: formatter.formatQuantity(total.import_kwh, "kWh"),
      }),
  ].filter(Boolean);
  return sentences.length > 0 ? <Notice message={sentences.join(" ")} /> : null;
}
