import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LinkMeterButton } from "@/components/link-meter-button";
import { Button } from "@/components/ui/button";
import { ListItem } from "@/components/ui/list-item";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { useSupply } from "@/lib/supply";

type RankingFooterProps = { comparison: Schemas["ComparisonResult"] };

export function RankingFooter({ comparison }: RankingFooterProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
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
      <Text variant="caption" className="text-center">
        {t("compare.method")}
        {comparison.window && ` ${t("compare.powerBasis")}`}
        {comparison.rates_expired_on &&
          ` ${t("compare.ratesExpired", { date: formatter.formatDate(comparison.rates_expired_on) })}`}
      </Text>
      {comparison.window && <LinkMeterButton supply={supply} />}
      {comparison.window && (
        <Button
          needsServer
          variant="outline"
          icon="document-attach-outline"
          label={t("compare.importMore")}
          onPress={() =>
            navigation.navigate("ConsumptionImport", {
              supplyId: comparison.supply_id,
            })
          }
        />
      )}
    </View>
  );
}
