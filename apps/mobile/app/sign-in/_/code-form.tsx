import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { TextField } from "@/components/form/text-field";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useLanguage } from "@/lib/i18n";
import { useApi } from "@/lib/runtime";
import { showToast } from "@/lib/toast";

type CodeFormProps = {
  email: string;
  onResult: (result: Schemas["SignInResult"]) => Promise<void>;
  onChangeEmail: () => void;
};

export function CodeForm({ email, onResult, onChangeEmail }: CodeFormProps) {
  const { t } = useTranslation();
  const locale = useLanguage();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        code: z
          .string()
          .trim()
          .regex(/^\d{6}$/, t("signIn.codeInvalid")),
      }),
    ),
    defaultValues: { code: "" },
  });
  const signIn = useApi().useMutation("post", "/auth/sessions", {
    onSuccess: onResult,
  });
  const resendCode = useApi().useMutation("post", "/auth/email-codes", {
    onMutate: () => signIn.reset(),
    onSuccess: () => {
      form.reset();
      showToast(t("signIn.codeResent"));
    },
  });
  const submitCode = form.handleSubmit(({ code }) =>
    signIn.mutate({ body: { email, code, locale } }),
  );

  return (
    <>
      <Text variant="heading" role="heading">
        {t("signIn.codeTitle")}
      </Text>
      <TextField
        control={form.control}
        name="code"
        label={t("signIn.code")}
        hint={t("signIn.codeHint", { email })}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={6}
        autoFocus
        onSubmitEditing={() => submitCode()}
      />
      <ErrorNotice error={signIn.error ?? resendCode.error} />
      <Button
        label={t("signIn.submit")}
        onPress={submitCode}
        isLoading={signIn.isPending}
      />
      <View className="flex-row flex-wrap justify-center">
        <Button
          variant="ghost"
          label={t("signIn.resendCode")}
          onPress={() => resendCode.mutate({ body: { email, locale } })}
          isLoading={resendCode.isPending}
        />
        <Button
          variant="ghost"
          label={t("signIn.changeEmail")}
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
}
