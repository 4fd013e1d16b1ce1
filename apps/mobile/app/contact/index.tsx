import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { ScreenProps } from "@/app/navigation/routes";
import { DiscardGuard } from "@/components/form/discard-guard";
import { TextField } from "@/components/form/text-field";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Notice } from "@/components/ui/notice";
import { showFieldErrors } from "@/lib/forms";
import { useApi } from "@/lib/runtime";
import { showToast } from "@/lib/toast";

const MAX_SUBJECT_LENGTH = 120;
const MAX_BODY_LENGTH = 5000;

export function ContactScreen({ navigation, route }: ScreenProps<"Contact">) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        subject: z.string().trim().min(1, t("support.contact.subjectRequired")),
        body: z.string().trim().min(1, t("support.contact.bodyRequired")),
      }),
    ),
    defaultValues: { subject: route.params.subject ?? "", body: "" },
  });
  const { isDirty } = useFormState({ control: form.control });
  const creation = useApi().useMutation("post", "/tickets", {
    onSuccess: () => showToast(t("support.contact.sent")),
    onError: error => showFieldErrors(form, error),
  });
  const submitTicket = form.handleSubmit(body =>
    creation.mutate({ body }, { onSuccess: () => navigation.popTo("Tickets") }),
  );
  return (
    <Screen title={t("support.contact.title")}>
      <ScrollContent>
        <Card>
          <TextField
            control={form.control}
            name="subject"
            label={t("support.contact.subject")}
            maxLength={MAX_SUBJECT_LENGTH}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus("body")}
          />
          <TextField
            control={form.control}
            name="body"
            label={t("support.contact.body")}
            hint={t("support.contact.bodyHint")}
            maxLength={MAX_BODY_LENGTH}
            multiline
            textAlignVertical="top"
            className="h-44 py-3"
          />
        </Card>
        <ErrorNotice error={creation.error} />
        <Button
          needsServer
          label={t("support.contact.send")}
          onPress={submitTicket}
          isLoading={creation.isPending}
        />
        <Notice message={t("support.contact.note")} />
      </ScrollContent>
      <DiscardGuard hasChanges={isDirty} />
    </Screen>
  );
}
