import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DiscardGuard } from "@/components/form/discard-guard";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { useFormatter } from "@/lib/format";
import { useFormSave } from "@/lib/use-form-save";

import { BillFields } from "./bill-fields";
import {
  type BillBody,
  type BillSource,
  buildBillBody,
  buildFormValues,
  createBillSchema,
} from "./form-values";

type BillFormProps = {
  source?: BillSource;
  isGas: boolean;
  submitLabel: string;
  onSave: (body: BillBody) => unknown;
  header?: ReactNode;
  children?: ReactNode;
};

export function BillForm({
  source,
  isGas,
  submitLabel,
  onSave,
  header,
  children,
}: BillFormProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const form = useForm({
    resolver: zodResolver(createBillSchema(t)),
    defaultValues: buildFormValues(source, formatter),
    mode: "onChange",
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const { submitForm, saveError } = useFormSave(form, values =>
    onSave(buildBillBody(values)),
  );
  return (
    <>
      <ScrollContent>
        {header}
        <BillFields control={form.control} isGas={isGas} />
        {children}
        <ErrorNotice error={saveError} />
        <Button
          needsServer
          label={submitLabel}
          onPress={submitForm}
          isLoading={isSubmitting}
        />
      </ScrollContent>
      <DiscardGuard hasChanges={isDirty} />
    </>
  );
}
