import { useTranslation } from "react-i18next";

import { ReadingSourceButtons } from "@/components/meter/reading-source-buttons";
import { MissingDataPrompt } from "@/components/offers/missing-data-prompt";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { MissingData } from "@/lib/supply";

type SimulationDataPromptProps = {
  supplyId: string;
  reason: MissingData | "best_case";
};

/** Asks for the readings or the prices that a simulation lacks. */
export function SimulationDataPrompt({
  supplyId,
  reason,
}: SimulationDataPromptProps) {
  const { t } = useTranslation();

  if (
    reason === "consumption" ||
    reason === "export_readings" ||
    reason === "best_case"
  ) {
    return (
      <Section title={t(`solarDesign.missing.${reason}.title`)}>
        <Text>{t(`solarDesign.missing.${reason}.message`)}</Text>
        <ReadingSourceButtons supplyId={supplyId} />
      </Section>
    );
  }
  return <MissingDataPrompt supplyId={supplyId} missingData={reason} />;
}
