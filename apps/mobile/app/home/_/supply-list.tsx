import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { MainFigure } from "@/components/ui/main-figure";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { roundSaving } from "@/lib/savings";

import { SupplyCard } from "./supply-card";

type SupplyListProps = { supplies: Schemas["SupplySummary"][] };

export function SupplyList({ supplies }: SupplyListProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const totalSavingEur = supplies
    .map(supply =>
      roundSaving(supply.best_saving_eur, supply.current_annual_eur),
    )
    .reduce((total, savingEur) => total + Math.max(savingEur, 0), 0);
  return (
    <>
      {totalSavingEur > 0 && (
        <Card variant="brand">
          <MainFigure
            label={t("home.totalSaving")}
            value={formatter.formatEuros(totalSavingEur)}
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
      {supplies.map(supply => (
        <SupplyCard key={supply.supply_id} supply={supply} />
      ))}
    </>
  );
}
