import { useState } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";

import type { SupplyFormValues } from "./form-values";
import { TariffPicker } from "./tariff-picker";
import { TariffRow } from "./tariff-row";

export function CatalogueField() {
  const { t } = useTranslation();
  const { control } = useFormContext<SupplyFormValues>();
  const { field, fieldState } = useController({ control, name: "tariff" });
  const kind = useWatch({ control, name: "kind" });
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      {field.value && <TariffRow tariff={field.value} />}
      <Button
        variant="outline"
        icon="search"
        label={t(field.value ? "supply.tariff.change" : "supply.tariff.search")}
        onPress={() => setIsPicking(true)}
      />
      {fieldState.error?.message && (
        <Notice tone="error" message={fieldState.error.message} />
      )}
      {isPicking && (
        <TariffPicker
          kind={kind}
          onSelect={tariff => {
            field.onChange(tariff);
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
