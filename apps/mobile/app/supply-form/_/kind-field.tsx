import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/ui/segmented-control";

import type { SupplyFormValues } from "./form-values";

const KINDS = ["electricity", "gas"] as const;

export function KindField() {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<SupplyFormValues>();
  const { field } = useController({ control, name: "kind" });

  function changeKind(kind: SupplyFormValues["kind"]): void {
    if (kind !== field.value) setValue("tariff", null);
    field.onChange(kind);
  }

  return (
    <SegmentedControl
      label={t("supply.form.kind")}
      options={KINDS.map(value => ({
        value,
        label: t(`supply.kinds.${value}`),
      }))}
      value={field.value}
      onChange={changeKind}
    />
  );
}
