import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { OfferBadges } from "@/components/offers/offer-badges";
import { RecentLevelNote } from "@/components/offers/recent-level-note";
import { SavingLabel } from "@/components/offers/saving-label";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

import { MonthChart } from "./month-chart";

type CostCardProps = { breakdown: Schemas["OfferBreakdown"] };

export function CostCard({ breakdown: { offer, months } }: CostCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="title">
          {formatter.formatEuros(offer.annual_eur)}
          <Text> {t("common.perYear")}</Text>
        </Text>
        <SavingLabel offer={offer} />
      </View>
      <OfferBadges offer={offer} />
      <RecentLevelNote offer={offer} />
      {months.length > 0 && <MonthChart months={months} />}
    </Card>
  );
}
