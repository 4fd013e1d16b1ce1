import { useTranslation } from "react-i18next";

import { LinkMeterButton } from "@/components/meter/link-meter-button";
import { Section } from "@/components/ui/section";
import { useSupplyQuery } from "@/lib/supply";

type MissingReadingsSectionProps = { supplyId: string };

export function MissingReadingsSection({
  supplyId,
}: MissingReadingsSectionProps) {
  const { t } = useTranslation();
  const supply = useSupplyQuery(supplyId).data;
  if (supply?.kind !== "electricity") return null;
  return (
    <Section
      title={t("bills.check.missingTitle")}
      description={t("bills.check.missingMessage")}
    >
      {supply.meter_status !== "linked" && (
        <LinkMeterButton supplyId={supplyId} />
      )}
    </Section>
  );
}
