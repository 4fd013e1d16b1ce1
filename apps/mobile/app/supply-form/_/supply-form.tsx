import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { FormProvider, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DiscardGuard } from "@/components/form/discard-guard";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { useFormSave } from "@/lib/use-form-save";

import type { SupplyFormValues } from "./form-values";
import { createSupplySchema } from "./schema";

type SupplyFormProps = {
  initialValues: SupplyFormValues;
  submitLabel?: string;
  onSave: (values: SupplyFormValues) => Promise<unknown>;
  children: ReactNode;
};

export function SupplyForm({
  initialValues,
  submitLabel,
  onSave,
  children,
}: SupplyFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(createSupplySchema(t)),
    defaultValues: initialValues,
    mode: "onChange",
  });
  const { errors, isDirty, isSubmitting } = useFormState({
    control: form.control,
  });
  const { submitForm, saveError } = useFormSave(form, onSave);
  return (
    <FormProvider {...form}>
      <ScrollContent>
        {children}
        <ErrorNotice error={saveError} />
        <Button
          needsServer
          label={submitLabel ?? t("common.save")}
          onPress={submitForm}
          disabled={Boolean(errors.cups)}
          isLoading={isSubmitting}
        />
      </ScrollContent>
      <DiscardGuard hasChanges={isDirty} />
    </FormProvider>
  );
}
