import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { OfferBadges } from "@/components/offers/offer-badges";
import { RecentLevelNote } from "@/components/offers/recent-level-note";
import { SavingLabel } from "@/components/offers/saving-label";
import { SupplierLogo } from "@/components/offers/supplier-logo";
import { Card } from "@/components/ui/card";
import { ListItem } from "@/components/ui/list-item";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { mergeClasses } from "@/lib/class-names";
import { useFormatter } from "@/lib/format";
import { useSupply } from "@/lib/supply";

import { CostSplit } from "./cost-split";

type OfferCardProps = { offer: Schemas["RankedOffer"]; rank: number };

export function OfferCard({ offer, rank }: OfferCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const supplyId = useSupply().id;
  return (
    <Card
      onPress={() =>
        navigation.navigate("Offer", { supplyId, tariffId: offer.tariff_id })
      }
    >
      <ListItem
        leading={
          <View>
            <SupplierLogo name={offer.supplier} logoUrl={offer.logo_url} />
            <View
              className={mergeClasses(
                "absolute -top-2 -left-2 min-w-5 items-center rounded-full px-1 py-px",
                rank === 1 ? "bg-accent" : "bg-primary",
              )}
            >
              <Text
                variant="label"
                className={
                  rank === 1
                    ? "text-accent-foreground"
                    : "text-primary-foreground"
                }
              >
                {rank}
              </Text>
            </View>
          </View>
        }
        title={offer.name}
        description={offer.supplier}
        trailing={
          <View className="max-w-[42%] items-end">
            <Text variant="value">
              {formatter.formatEuros(offer.annual_eur)}
              <Text variant="caption">{t("common.perYearShort")}</Text>
            </Text>
            <SavingLabel offer={offer} />
          </View>
        }
      />
      <CostSplit offer={offer}>
        <OfferBadges offer={offer} />
      </CostSplit>
      <RecentLevelNote offer={offer} />
    </Card>
  );
}
