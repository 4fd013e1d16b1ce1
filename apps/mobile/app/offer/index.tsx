import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { SupplierLogo } from "@/components/offers/supplier-logo";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Button } from "@/components/ui/button";
import { Footnote } from "@/components/ui/footnote";
import { useFormatter } from "@/lib/format";
import { openLink } from "@/lib/links";
import { useApi } from "@/lib/runtime";

import { CostCard } from "./_/cost-card";
import { FormulaSection } from "./_/formula-section";
import { PromotionCard } from "./_/promotion-card";
import { TermsSection } from "./_/terms-section";

export function OfferScreen({ route }: ScreenProps<"Offer">) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { supplyId, tariffId } = route.params;
  const breakdownQuery = useApi().useQuery(
    "get",
    "/supplies/{supply_id}/offers/{tariff_id}",
    {
      params: { path: { supply_id: supplyId, tariff_id: tariffId } },
    },
  );
  const offer = breakdownQuery.data?.offer;
  return (
    <Screen
      title={offer?.name ?? t("offer.title")}
      subtitle={offer?.supplier}
      action={
        offer && <SupplierLogo name={offer.supplier} logoUrl={offer.logo_url} />
      }
    >
      <QueryState query={breakdownQuery}>
        {breakdown => (
          <ScrollContent isRefreshable>
            <CostCard breakdown={breakdown} />
            <TermsSection breakdown={breakdown} />
            <FormulaSection breakdown={breakdown} />
            {breakdown.promotions.map(promotion => (
              <PromotionCard key={promotion.text_es} promotion={promotion} />
            ))}
            {breakdown.url !== "" && (
              <Button
                icon="open-outline"
                label={t("offer.openSupplier")}
                onPress={() => openLink(breakdown.url)}
              />
            )}
            <Footnote>
              {t("offer.checkedOn", {
                date: formatter.formatDate(breakdown.checked_on),
              })}
              {breakdown.rates_expired_on &&
                ` ${t("compare.ratesExpired", { date: formatter.formatDate(breakdown.rates_expired_on) })}`}
              {"\n"}
              {t("offer.noContact")}
            </Footnote>
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
