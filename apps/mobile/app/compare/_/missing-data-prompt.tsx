import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useSupply } from "@/lib/supply";

type MissingDataPromptProps = {
  missingData: NonNullable<Schemas["ComparisonResult"]["missing_data"]>;
};

export function MissingDataPrompt({ missingData }: MissingDataPromptProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const supplyId = useSupply().id;

  function openNextStep(): void {
    if (missingData === "consumption" || missingData === "export_readings") {
      navigation.navigate("ConsumptionImport", { supplyId });
    } else {
      navigation.navigate("EditSupply", {
        supplyId,
        isTariffOnly: missingData !== "annual_gas_kwh",
      });
    }
  }

  return (
    <Section title={t(`compare.missing.${missingData}.title`)}>
      <Text>{t(`compare.missing.${missingData}.message`)}</Text>
      <Button
        needsServer
        label={t(`compare.missing.${missingData}.action`)}
        onPress={openNextStep}
      />
    </Section>
  );
}
