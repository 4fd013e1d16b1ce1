import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ImportFileButton } from "@/components/meter/import-file-button";
import { LinkMeterButton } from "@/components/meter/link-meter-button";
import { Footnote } from "@/components/ui/footnote";
import { ListItem } from "@/components/ui/list-item";
import { Section } from "@/components/ui/section";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { useSupply } from "@/lib/supply";

type RankingFooterProps = { comparison: Schemas["ComparisonResult"] };

export function RankingFooter({ comparison }: RankingFooterProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const supply = useSupply();
  return (
    <View className="gap-3 pt-3">
      {comparison.unpriced_offers.length > 0 && (
        <Section
          title={t("compare.unpriced")}
          description={t("errors.market_prices_missing")}
        >
          {comparison.unpriced_offers.map(offer => (
            <ListItem
              key={offer.tariff_id}
              title={offer.name}
              description={offer.supplier}
            />
          ))}
        </Section>
      )}
      <Footnote>
        {t("compare.method")}
        {comparison.window && ` ${t("compare.powerBasis")}`}
        {comparison.rates_expired_on &&
          ` ${t("compare.ratesExpired", { date: formatter.formatDate(comparison.rates_expired_on) })}`}
      </Footnote>
      {comparison.window && supply.meter_status !== "linked" && (
        <>
          <LinkMeterButton supplyId={supply.id} />
          <ImportFileButton supplyId={supply.id} />
        </>
      )}
    </View>
  );
}
