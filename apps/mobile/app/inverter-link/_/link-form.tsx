import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DiscardGuard } from "@/components/form/discard-guard";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Notice } from "@/components/ui/notice";
import { saveInverterCredentials } from "@/lib/inverter-credentials";
import { useApi, useServices } from "@/lib/runtime";
import { useSetSolarLive } from "@/lib/solar-live";
import { showToast } from "@/lib/toast";
import { useFormSave } from "@/lib/use-form-save";

import { CredentialFields } from "./credential-fields";
import {
  createLinkSchema,
  type LinkValues,
  selectCredentials,
} from "./link-values";

type LinkFormProps = {
  supplyId: string;
  initialValues: LinkValues;
  onLinked: () => void;
};

export function LinkForm({ supplyId, initialValues, onLinked }: LinkFormProps) {
  const { t } = useTranslation();
  const { secureStorage } = useServices();
  const setSolarLive = useSetSolarLive(supplyId);
  const form = useForm({
    resolver: zodResolver(createLinkSchema(t)),
    defaultValues: initialValues,
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const request = useApi().useMutation("post", "/solar-links");

  async function linkInverter(values: LinkValues): Promise<void> {
    const credentials = selectCredentials(values);
    const live = await request.mutateAsync({
      body: { supply_id: supplyId, ...credentials },
    });
    await setSolarLive(live);
    await saveInverterCredentials(secureStorage, supplyId, credentials);
    showToast(t("solar.link.done"));
    onLinked();
  }

  const { submitForm, saveError } = useFormSave(form, linkInverter);
  return (
    <>
      <ScrollContent>
        <CredentialFields control={form.control} />
        <ErrorNotice error={saveError} />
        <Button
          needsServer
          label={t("solar.link.submit")}
          onPress={submitForm}
          isLoading={isSubmitting}
        />
        <Notice icon="lock-closed-outline" message={t("solar.link.privacy")} />
      </ScrollContent>
      <DiscardGuard hasChanges={isDirty} />
    </>
  );
}
