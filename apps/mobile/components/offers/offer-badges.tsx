import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import type { Schemas } from "@/lib/api/types";

type OfferBadgesProps = { offer: Schemas["RankedOffer"] };

export function OfferBadges({ offer }: OfferBadgesProps) {
  const { t } = useTranslation();
  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      <Badge label={t(`compare.types.${offer.type}`)} />
      {offer.badges.map(badge => (
        <Badge
          key={badge}
          tone="warning"
          label={t(`compare.badges.${badge}`)}
        />
      ))}
    </View>
  );
}
