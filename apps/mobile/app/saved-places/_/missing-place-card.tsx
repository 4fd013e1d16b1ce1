import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SaveButton } from "@/components/stations/save-button";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { SavedPlace } from "@/lib/stations/saved-places";

type MissingPlaceCardProps = { place: SavedPlace };

/** A saved place whose station has left the publisher's data. */
export function MissingPlaceCard({ place }: MissingPlaceCardProps) {
  const { t } = useTranslation();
  return (
    <Card className="items-start gap-2">
      <View className="pr-9">
        <Text variant="strong">{place.name}</Text>
        <Text variant="caption">{t(`map.${place.kind}.missing`)}</Text>
      </View>
      <Badge tone="warning" label={t("map.saved.missing")} />
      <View className="absolute top-1.5 right-1.5">
        <SaveButton place={place} />
      </View>
    </Card>
  );
}
