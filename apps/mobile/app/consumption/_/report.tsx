import { useTranslation } from "react-i18next";

import { PageNavigator } from "@/components/charts/page-navigator";
import { QualityLegend } from "@/components/charts/quality-legend";
import { StackedBarChart } from "@/components/charts/stacked-bar-chart";
import { PeriodLegend } from "@/components/consumption/period-legend";
import { UnknownCostPrompt } from "@/components/consumption/unknown-cost-prompt";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Footnote } from "@/components/ui/footnote";
import { Section } from "@/components/ui/section";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

import { buildColumns } from "./columns";
import { HeatMap } from "./heat-map";
import { ReadingSources } from "./reading-sources";
import { ReportNotices } from "./report-notices";
import { ReportTotals } from "./report-totals";

type ReportProps = {
  report: Schemas["ConsumptionReport"];
  onChangePage: (isoDate: string) => void;
  onOpenMonth: (isoDate: string) => void;
  onOpenDay: (isoDate: string) => void;
};

export function Report({
  report,
  onChangePage,
  onOpenMonth,
  onOpenDay,
}: ReportProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { total, last_reading_date: lastReadingDate } = report;
  const bucketUnit = report.has_monthly_buckets ? "month" : "day";
  const columns = buildColumns(report, formatter);

  function openBucket(index: number): void {
    const bucket = report.buckets[index];
    const openDate = report.has_monthly_buckets ? onOpenMonth : onOpenDay;
    if (bucket) openDate(bucket.first_day);
  }

  return (
    <>
      <Card>
        <PageNavigator page={report.page} onChange={onChangePage} />
        <ReportTotals report={report} />
        {lastReadingDate && (
          <>
            <StackedBarChart
              columns={columns}
              unit="kWh"
              summary={t(`consumption.barSummary.${bucketUnit}`, {
                energy: formatter.formatQuantity(total.import_kwh, "kWh"),
              })}
              onSelect={openBucket}
            />
            <PeriodLegend total={total} />
          </>
        )}
        <ReportNotices report={report} />
      </Card>
      <UnknownCostPrompt missingData={report.missing_data} />
      {lastReadingDate && (
        <Section
          title={t("consumption.heatMap.title")}
          description={t(`consumption.heatMap.hint.${bucketUnit}`)}
        >
          <HeatMap
            buckets={report.buckets}
            columns={columns}
            onSelect={openBucket}
          />
          <QualityLegend
            hasEstimated={total.estimated_hour_count > 0}
            hasMissing={total.missing_hour_count > 0}
          />
          <Button
            variant="outline"
            label={t("consumption.openDay")}
            onPress={() => onOpenDay(lastReadingDate)}
          />
        </Section>
      )}
      <ReadingSources />
      <Footnote>
        {t("consumption.periodsNote")}
        {report.billed_kwh === null && ` ${t("consumption.costNote")}`}
      </Footnote>
    </>
  );
}
