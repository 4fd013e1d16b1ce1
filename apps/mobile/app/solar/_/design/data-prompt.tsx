import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";

type DataPromptProps = {
  supplyId: string;
  reason: NonNullable<Schemas["SolarSimulation"]["missing_data"]> | "best_case";
};

/** Asks for the readings or the prices that a simulation lacks. */
export function DataPrompt({ supplyId, reason }: DataPromptProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (
    reason === "consumption" ||
    reason === "export_readings" ||
    reason === "best_case"
  ) {
    return (
      <Section title={t(`solarDesign.missing.${reason}.title`)}>
        <Text>{t(`solarDesign.missing.${reason}.message`)}</Text>
        <Button
          needsServer
          label={t("solarDesign.linkMeter")}
          onPress={() => navigation.navigate("MeterLink", { supplyId })}
        />
        <Button
          needsServer
          variant="outline"
          label={t("solarDesign.importFile")}
          onPress={() => navigation.navigate("ConsumptionImport", { supplyId })}
        />
      </Section>
    );
  }
  return (
    <Section title={t(`compare.missing.${reason}.title`)}>
      <Text>{t(`compare.missing.${reason}.message`)}</Text>
      <Button
        needsServer
        label={t(`compare.missing.${reason}.action`)}
        onPress={() =>
          navigation.navigate("EditSupply", { supplyId, isTariffOnly: true })
        }
      />
    </Section>
  );
}
