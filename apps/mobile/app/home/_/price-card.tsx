import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getHourColor } from "@/components/prices/hour-color";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { usePriceDaysQuery } from "@/lib/market-prices";
import { useColors } from "@/lib/theme/use-colors";

const MAX_BAR_HEIGHT = 44;
const MIN_BAR_HEIGHT = 4;

export function PriceCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const today = usePriceDaysQuery().data?.today;
  if (!today) return null;

  const maxPrice = Math.max(...today.hours.map(hour => hour.price));
  return (
    <Card onPress={() => navigation.navigate("Prices")}>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong">{t("prices.cardTitle")}</Text>
        <Text variant="caption">
          {t("prices.cheapest", {
            start: today.cheapest_start_hour,
            end: today.cheapest_end_hour,
          })}
        </Text>
      </View>
      <View className="flex-row items-end gap-[3px]">
        {today.hours.map(hour => (
          <View
            key={hour.hour_start}
            className="flex-1 rounded"
            style={{
              height: Math.max(
                (hour.price / maxPrice) * MAX_BAR_HEIGHT,
                MIN_BAR_HEIGHT,
              ),
              backgroundColor: colors[getHourColor(hour)],
            }}
          />
        ))}
      </View>
    </Card>
  );
}
