import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import type { Schemas } from "@/lib/api/types";

const BENEFIT_BADGES: Schemas["RankedOffer"]["badges"] = [
  "current",
  "electric_vehicle",
  "seasonal",
  "second_home",
  "solar",
  "virtual_battery",
];

type OfferBadgesProps = { offer: Schemas["RankedOffer"] };

export function OfferBadges({ offer }: OfferBadgesProps) {
  const { t } = useTranslation();
  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      <Badge label={t(`compare.types.${offer.type}`)} />
      {offer.badges.map(badge => (
        <Badge
          key={badge}
          tone={BENEFIT_BADGES.includes(badge) ? "success" : "warning"}
          label={t(`compare.badges.${badge}`)}
        />
      ))}
    </View>
  );
}
