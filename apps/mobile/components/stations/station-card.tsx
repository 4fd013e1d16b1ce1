import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/lib/format";
import { buildSavedPlace } from "@/lib/stations/saved-places";
import {
  type ConnectorChoice,
  type FuelType,
  getFuelUnit,
  getMainPrice,
  getMaxPowerKw,
  getStationKey,
  type Station,
} from "@/lib/stations/station";

import { SaveButton } from "./save-button";

type StationCardProps = {
  station: Station;
  fuel: FuelType;
  connector?: ConnectorChoice;
  distanceKm?: number;
  isCheapest?: boolean;
  /** Set where no filter on the screen names the fuel. */
  showsFuelName?: boolean;
};

export function StationCard({
  station,
  fuel,
  connector = "any",
  distanceKm,
  isCheapest,
  showsFuelName,
}: StationCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const price = getMainPrice(station, fuel);
  const powerKw = getMaxPowerKw(station, connector);
  const connectorTypes = new Set(station.connectors.map(group => group.type));
  const distance =
    distanceKm !== undefined &&
    formatter.formatQuantity(distanceKm, "km", distanceKm < 10 ? 1 : 0);
  const stationKey = getStationKey(station);
  return (
    <View>
      <Card
        className="gap-2"
        onPress={() => navigation.navigate("Station", { stationKey, fuel })}
      >
        <View className="pr-9">
          <Text variant="strong" numberOfLines={2}>
            {station.name}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {[distance, station.address, station.municipality]
              .filter(Boolean)
              .join(" · ")}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {price && (
            <Text variant="value">
              {formatter.formatEuros(price.price_eur, 3)}
              <Text variant="caption">
                {t(`map.unitSuffixes.${getFuelUnit(price.fuel)}`)}
              </Text>
            </Text>
          )}
          {price && showsFuelName && (
            <Badge label={t(`map.fuels.${price.fuel}`)} />
          )}
          {isCheapest && <Badge tone="success" label={t("map.cheapest")} />}
          {powerKw > 0 && (
            <Text variant="value">
              {formatter.formatQuantity(powerKw, "kW", 1)}
            </Text>
          )}
          {[...connectorTypes].map(type => (
            <Badge key={type} label={t(`map.connectors.${type}`)} />
          ))}
        </View>
      </Card>
      {/* A sibling of the card, because a screen reader skips a button inside a button. */}
      <View className="absolute top-1.5 right-1.5">
        <SaveButton place={buildSavedPlace(station)} />
      </View>
    </View>
  );
}
