import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { AddBillButton } from "@/components/bills/add-bill-button";
import { ImportFileButton } from "@/components/meter/import-file-button";
import { LinkMeterButton } from "@/components/meter/link-meter-button";
import { ReadingSourceButtons } from "@/components/meter/reading-source-buttons";
import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { MissingData } from "@/lib/supply";

type MissingDataPromptProps = { supplyId: string; missingData: MissingData };

/** Names the input that pricing lacks, with the buttons that provide it. */
export function MissingDataPrompt({
  supplyId,
  missingData,
}: MissingDataPromptProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderButtons() {
    switch (missingData) {
      case "consumption":
        return (
          <>
            <AddBillButton supplyId={supplyId} isPrimary />
            <LinkMeterButton supplyId={supplyId} />
            <ImportFileButton supplyId={supplyId} />
          </>
        );
      case "export_readings":
        return <ReadingSourceButtons supplyId={supplyId} />;
      default:
        return (
          <Button
            needsServer
            label={t(`compare.missing.${missingData}.action`)}
            onPress={() =>
              navigation.navigate("EditSupply", { supplyId, missingData })
            }
          />
        );
    }
  }

  return (
    <Section title={t(`compare.missing.${missingData}.title`)}>
      <Text>{t(`compare.missing.${missingData}.message`)}</Text>
      {renderButtons()}
    </Section>
  );
}
