import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/text";
import { useFormatter } from "@/lib/format";

type SavingLabelProps = { savingEur: number | null };

export function SavingLabel({ savingEur }: SavingLabelProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (savingEur === null || Math.round(savingEur) === 0) return null;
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
