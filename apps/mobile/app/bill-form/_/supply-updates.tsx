import { useTranslation } from "react-i18next";

import { useDraftDescriptions } from "@/components/bills/use-draft-descriptions";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";

type Updates = Schemas["BillDraftResult"]["supply_updates"];
type SupplyUpdatesProps = {
  draft: Schemas["BillDraftResult"];
  accepted: Updates;
  onChange: (accepted: Updates) => void;
};

export function SupplyUpdates({
  draft,
  accepted,
  onChange,
}: SupplyUpdatesProps) {
  const { t } = useTranslation();
  const descriptions = useDraftDescriptions(draft);
  return (
    <Section
      title={t("billImport.updates.title")}
      description={t(
        draft.has_newer_bill
          ? "billImport.updates.olderBill"
          : "billImport.updates.description",
      )}
    >
      {draft.supply_updates.map(update => (
        <SwitchRow
          key={update}
          label={t(`billImport.values.${update}`)}
          hint={descriptions[update]}
          value={accepted.includes(update)}
          onChange={isAccepted =>
            onChange(
              isAccepted
                ? [...accepted, update]
                : accepted.filter(other => other !== update),
            )
          }
        />
      ))}
      {draft.social_discount && accepted.includes("social_discount") && (
        <Text variant="caption">
          {t("billImport.updates.socialDiscountHint")}
        </Text>
      )}
    </Section>
  );
}
