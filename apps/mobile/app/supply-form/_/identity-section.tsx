import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/form/text-field";
import { Card } from "@/components/ui/card";
import { isCupsComplete } from "@/lib/cups";

import { AliasField } from "./alias-field";
import type { SupplyFormValues } from "./form-values";

type IdentitySectionProps = { isCupsEditable?: boolean };

export function IdentitySection({
  isCupsEditable = false,
}: IdentitySectionProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<SupplyFormValues>();
  return (
    <Card>
      <AliasField />
      <TextField
        control={control}
        name="cups"
        label="CUPS"
        hint={t(
          isCupsEditable ? "supply.form.cupsHint" : "supply.form.cupsFixed",
        )}
        placeholder="ES 0000 0000 0000 0000 XX"
        autoCapitalize="characters"
        autoCorrect={false}
        readOnly={!isCupsEditable}
        isComplete={isCupsComplete}
      />
      <TextField
        control={control}
        name="postcode"
        label={t("supply.form.postcode")}
        hint={t("supply.form.postcodeHint")}
        inputMode="numeric"
        autoComplete="postal-code"
        maxLength={5}
      />
    </Card>
  );
}
