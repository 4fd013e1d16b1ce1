import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { LinkCard } from "@/components/ui/link-card";
import type { Schemas } from "@/lib/api/types";
import { useSupply } from "@/lib/supply";

type UnknownCostPromptProps = {
  missingData: Schemas["ConsumptionReport"]["missing_data"];
};

/** Names what is needed to show euros, and opens the screen that asks for it. */
export function UnknownCostPrompt({ missingData }: UnknownCostPromptProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const supplyId = useSupply().id;
  if (!missingData) return null;
  return (
    <LinkCard
      icon="pricetag-outline"
      title={t("consumption.unknownCost")}
      description={t(`compare.missing.${missingData}.title`)}
      onPress={() =>
        missingData === "export_readings" || missingData === "consumption"
          ? navigation.navigate("Supply", { supplyId, screen: "Compare" })
          : navigation.navigate("EditSupply", { supplyId, missingData })
      }
    />
  );
}
