import type { FieldValues, Path, UseFormReturn } from "react-hook-form";

import { listApiErrors, translateApiError } from "@/lib/api/errors";

/** Shows each validation error of the API beside the form field of the same name. */
export function showFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  for (const apiError of listApiErrors(error)) {
    const name = apiError.attr?.split(".").at(-1);
    if (name && name in form.getValues()) {
      form.setError(
        name as Path<Values>,
        { type: "server", message: translateApiError(apiError) },
        { shouldFocus: true },
      );
    }
  }
}
