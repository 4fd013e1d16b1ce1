import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { addDays } from "@/lib/dates";
import { capitalizeText, type Formatter, useFormatter } from "@/lib/format";

type PageNavigatorProps = {
  page: Schemas["ChartPage"];
  onChange: (isoDate: string) => void;
};

/** The title of a chart's date range, between the buttons to the adjacent ranges. */
export function PageNavigator({ page, onChange }: PageNavigatorProps) {
  const { t } = useTranslation();
  const title = formatPage(page, useFormatter());
  const { previous_date: previousDate, next_date: nextDate } = page;
  return (
    <View className="-mx-2 -my-2 flex-row items-center">
      <IconButton
        icon="chevron-back"
        label={t("common.chart.previous")}
        disabled={!previousDate}
        onPress={() => previousDate && onChange(previousDate)}
      />
      <Text variant="strong" role="heading" className="flex-1 text-center">
        {capitalizeText(title)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t("common.chart.next")}
        disabled={!nextDate}
        onPress={() => nextDate && onChange(nextDate)}
      />
    </View>
  );
}

function formatPage(
  { first_day: firstDay, last_day: lastDay }: Schemas["ChartPage"],
  formatter: Formatter,
): string {
  if (firstDay === lastDay)
    return formatter.formatDate(firstDay, "weekdayDate");
  const isWholeMonth =
    firstDay === `${lastDay.slice(0, 7)}-01` &&
    addDays(lastDay, 1).endsWith("-01");
  if (isWholeMonth) return formatter.formatDate(firstDay, "monthYear");
  return `${formatter.formatDate(firstDay)} – ${formatter.formatDate(lastDay)}`;
}
