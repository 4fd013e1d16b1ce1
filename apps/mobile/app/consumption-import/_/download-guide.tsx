import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/section";
import { StepList } from "@/components/ui/step-list";
import { openLink } from "@/lib/links";

const DATADIS_URL = "https://datadis.es";

export function DownloadGuide() {
  const { t } = useTranslation();
  return (
    <Section title={t("consumptionImport.guide.title")}>
      <StepList
        steps={t("consumptionImport.guide.steps", { returnObjects: true })}
      />
      <Button
        variant="outline"
        icon="open-outline"
        label={t("meter.openDatadis")}
        onPress={() => openLink(DATADIS_URL)}
      />
    </Section>
  );
}
