import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { MainFigure } from "@/components/ui/main-figure";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { isSaving } from "@/lib/savings";

import { SupplyCard } from "./supply-card";

type SupplyListProps = { summary: Schemas["HomeSummary"] };

export function SupplyList({ summary }: SupplyListProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  return (
    <>
      {isSaving(summary.total_saving_eur) && (
        <Card variant="brand">
          <MainFigure
            label={t("home.totalSaving")}
            value={formatter.formatEuros(summary.total_saving_eur)}
            unit={t("common.perYear")}
          />
        </Card>
      )}
      <View className="-my-2 -mr-4 flex-row items-center justify-between">
        <Text variant="heading" role="heading" className="shrink">
          {t("home.supplies")}
        </Text>
        <Button
          needsServer
          variant="ghost"
          icon="add-circle"
          label={t("home.add")}
          onPress={() => navigation.navigate("AddSupply")}
        />
      </View>
      {summary.supplies.map(supply => (
        <SupplyCard key={supply.supply_id} supply={supply} />
      ))}
    </>
  );
}
