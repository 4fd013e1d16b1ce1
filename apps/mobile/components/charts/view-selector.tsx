import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/ui/segmented-control";

/** Without `date`, the server chooses the page. */
export type ChartSelection<View> = { view: View; date?: string };

type ViewSelectorProps<View> = {
  views: readonly View[];
  selection: ChartSelection<View>;
  onChange: (selection: ChartSelection<View>) => void;
};

export function ViewSelector<View extends "month" | "year" | "bill">({
  views,
  selection,
  onChange,
}: ViewSelectorProps<View>) {
  const { t } = useTranslation();
  const labels = t("common.chart.views", { returnObjects: true });
  return (
    <SegmentedControl
      label={t("common.chart.view")}
      options={views.map(view => ({ value: view, label: labels[view] }))}
      value={selection.view}
      onChange={view => onChange({ view })}
    />
  );
}
