import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { TextField } from "@/components/form/text-field";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { listApiErrors } from "@/lib/api/errors";
import { showFieldErrors } from "@/lib/forms";
import { useApi } from "@/lib/runtime";

const MAX_LENGTH = 20;

type HolderFormProps = { supplyId: string; submitLabel: string };

export function HolderForm({ supplyId, submitLabel }: HolderFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(
      z.object({ holder_nif: z.string().trim().min(1, t("errors.required")) }),
    ),
    defaultValues: { holder_nif: "" },
  });
  const requestLink = useApi().useMutation(
    "post",
    "/supplies/{supply_id}/meter/links",
    {
      onError: error => showFieldErrors(form, error),
    },
  );
  const submitForm = form.handleSubmit(body =>
    requestLink.mutate({ params: { path: { supply_id: supplyId } }, body }),
  );
  const isFieldError = listApiErrors(requestLink.error).some(
    error => error.attr,
  );
  return (
    <>
      <TextField
        control={form.control}
        name="holder_nif"
        label={t("meter.holder.label")}
        hint={t("meter.holder.hint")}
        placeholder="12345678Z"
        maxLength={MAX_LENGTH}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      {!isFieldError && <ErrorNotice error={requestLink.error} />}
      <Button
        needsServer
        label={submitLabel}
        onPress={submitForm}
        isLoading={requestLink.isPending}
      />
    </>
  );
}
