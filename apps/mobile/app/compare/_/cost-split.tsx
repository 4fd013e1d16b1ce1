import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Legend } from "@/components/charts/legend";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { useColors } from "@/lib/theme/use-colors";

type CostSplitProps = {
  offer: Schemas["RankedOffer"];
  /** Shown beside the legend. */
  children: ReactNode;
};

export function CostSplit({ offer, children }: CostSplitProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const colors = useColors();
  const fixedEur = Math.round(offer.fixed_eur);
  const surplusEur = Math.round(offer.surplus_eur);
  // Takes the rounding remainder, so that the whole euros shown add up to the total shown.
  const energyEur = Math.round(offer.annual_eur) - fixedEur + surplusEur;
  const parts = (
    [
      { key: "fixed", color: "primary", amountEur: fixedEur },
      { key: "energy", color: "accent", amountEur: energyEur },
      { key: "surplus", color: "period-p3", amountEur: -surplusEur },
    ] as const
  ).filter(part => part.amountEur !== 0);

  return (
    <View className="gap-2">
      <View className="h-2 flex-row gap-0.5">
        {parts.map(part => (
          <View
            key={part.key}
            className="rounded-full"
            style={{
              flex: Math.abs(part.amountEur),
              backgroundColor: colors[part.color],
            }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Legend
          items={parts.map(part => ({
            color: part.color,
            label: `${t(`compare.split.${part.key}`)} ${formatter.formatEuros(part.amountEur)}`,
          }))}
        />
        {children}
      </View>
    </View>
  );
}
