import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MissingDataPrompt } from "@/components/offers/missing-data-prompt";
import { ListContent } from "@/components/screen/list-content";
import { ChipGroup } from "@/components/ui/chip-group";
import { EmptyState } from "@/components/ui/empty-state";
import type { Schemas } from "@/lib/api/types";
import { useSupply } from "@/lib/supply";

import { ComparisonWarnings } from "./comparison-warnings";
import { type Filter, filterOffers, listFiltersWithResults } from "./filters";
import { OfferCard } from "./offer-card";
import { RankingFooter } from "./ranking-footer";
import { VerdictCard } from "./verdict-card";

type RankingProps = { comparison: Schemas["ComparisonResult"] };

export function Ranking({ comparison }: RankingProps) {
  const { t } = useTranslation();
  const supply = useSupply();
  const [selectedFilter, setSelectedFilter] = useState<Filter>("all");
  const filters = listFiltersWithResults(comparison.results);
  const filter = filters.includes(selectedFilter) ? selectedFilter : "all";
  const [bestOffer] = comparison.results;
  return (
    <ListContent
      data={filterOffers(comparison.results, filter)}
      keyExtractor={({ offer }) => offer.tariff_id}
      renderItem={({ item }) => (
        <OfferCard offer={item.offer} rank={item.rank} />
      )}
      ListHeaderComponent={
        bestOffer && (
          <View className="gap-3 pb-3">
            <VerdictCard comparison={comparison} bestOffer={bestOffer} />
            {comparison.missing_data && (
              <MissingDataPrompt
                supplyId={supply.id}
                missingData={comparison.missing_data}
              />
            )}
            <ComparisonWarnings comparison={comparison} />
            <ChipGroup
              label={t("compare.filterLabel")}
              options={filters.map(value => ({
                value,
                label: t(`compare.filters.${value}`),
              }))}
              value={filter}
              onChange={setSelectedFilter}
            />
          </View>
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon="pricetags-outline"
          title={t("compare.noOffers.title")}
          message={t("compare.noOffers.message")}
        />
      }
      ListFooterComponent={<RankingFooter comparison={comparison} />}
    />
  );
}
