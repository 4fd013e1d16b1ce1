import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { FormProvider, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DiscardGuard } from "@/components/form/discard-guard";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { showFieldErrors } from "@/lib/forms";

import type { SupplyFormValues } from "./form-values";
import { createSupplySchema } from "./schema";

type SupplyFormProps = {
  initialValues: SupplyFormValues;
  onSave: (values: SupplyFormValues) => Promise<unknown>;
  children: ReactNode;
};

export function SupplyForm({
  initialValues,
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
  const [saveError, setSaveError] = useState<unknown>(null);

  async function saveValues(values: SupplyFormValues): Promise<void> {
    setSaveError(null);
    try {
      await onSave(values);
    } catch (error) {
      setSaveError(error);
      showFieldErrors(form, error);
    }
  }

  return (
    <FormProvider {...form}>
      <ScrollContent>
        {children}
        <ErrorNotice error={saveError} />
        <Button
          needsServer
          label={t("common.save")}
          onPress={form.handleSubmit(saveValues)}
          disabled={Boolean(errors.cups)}
          isLoading={isSubmitting}
        />
      </ScrollContent>
      <DiscardGuard hasChanges={isDirty} />
    </FormProvider>
  );
}
