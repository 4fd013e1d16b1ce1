import { useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import { showFieldErrors } from "@/lib/forms";

type FormSave = { submitForm: () => void; saveError: unknown };

/** Submits valid values to `onSave`. A failure keeps them, and marks the fields that it names. */
export function useFormSave<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSave: (values: Values) => unknown,
): FormSave {
  const [saveError, setSaveError] = useState<unknown>(null);

  async function saveValues(values: Values): Promise<void> {
    setSaveError(null);
    try {
      await onSave(values);
    } catch (error) {
      setSaveError(error);
      showFieldErrors(form, error);
    }
  }

  return { submitForm: form.handleSubmit(saveValues), saveError };
}
