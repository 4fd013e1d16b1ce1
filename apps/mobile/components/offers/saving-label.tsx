import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { roundSaving } from "@/lib/savings";

type SavingLabelProps = { offer: Schemas["RankedOffer"] };

export function SavingLabel({ offer }: SavingLabelProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const savingEur = roundSaving(
    offer.saving_eur,
    offer.annual_eur + (offer.saving_eur ?? 0),
  );
  if (savingEur === 0) return null;
  return (
    <Text
      variant="label"
      className={
        savingEur > 0
          ? "text-right text-success"
          : "text-right text-destructive"
      }
    >
      {t(savingEur > 0 ? "compare.saves" : "compare.costsMore", {
        amount: formatter.formatEuros(Math.abs(savingEur)),
      })}
    </Text>
  );
}
