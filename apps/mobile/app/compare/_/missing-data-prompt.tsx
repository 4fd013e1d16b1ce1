import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { LinkMeterButton } from "@/components/link-meter-button";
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
  const supply = useSupply();
  const supplyId = supply.id;
  const needsReadings =
    missingData === "consumption" || missingData === "export_readings";

  function openNextStep(): void {
    if (needsReadings) {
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
      {missingData === "consumption" && (
        <Button
          needsServer
          icon="scan"
          label={t("compare.addBill")}
          onPress={() => navigation.navigate("BillImport", { supplyId })}
        />
      )}
      <Button
        needsServer
        variant={missingData === "consumption" ? "outline" : "primary"}
        icon={needsReadings ? "document-attach-outline" : undefined}
        label={t(`compare.missing.${missingData}.action`)}
        onPress={openNextStep}
      />
      {needsReadings && <LinkMeterButton supply={supply} />}
    </Section>
  );
}
