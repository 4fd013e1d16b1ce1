import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { TextField } from "@/components/form/text-field";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Text } from "@/components/ui/text";
import { useLanguage } from "@/lib/i18n";
import { useApi } from "@/lib/runtime";

type EmailFormProps = {
  initialEmail: string;
  onCodeSent: (email: string) => void;
};

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps) {
  const { t } = useTranslation();
  const locale = useLanguage();
  const sendCode = useApi().useMutation("post", "/auth/email-codes");
  const form = useForm({
    resolver: zodResolver(
      z.object({
        email: z
          .string()
          .trim()
          .pipe(z.email(t("signIn.emailInvalid"))),
      }),
    ),
    defaultValues: { email: initialEmail },
  });
  const submitEmail = form.handleSubmit(({ email }) =>
    sendCode.mutate(
      { body: { email, locale } },
      { onSuccess: () => onCodeSent(email) },
    ),
  );

  return (
    <>
      <Text variant="heading" role="heading">
        {t("signIn.title")}
      </Text>
      <TextField
        control={form.control}
        name="email"
        label={t("signIn.email")}
        placeholder={t("signIn.emailPlaceholder")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
      <ErrorNotice error={sendCode.error} />
      <Button
        label={t("signIn.sendCode")}
        onPress={submitEmail}
        isLoading={sendCode.isPending}
      />
    </>
  );
}
