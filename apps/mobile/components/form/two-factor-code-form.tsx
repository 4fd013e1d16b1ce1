import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";

import { TextField } from "./text-field";

const CODE_KINDS = {
  authenticator: { pattern: /^\d{3}\s?\d{3}$/, inputMode: "numeric" },
  recovery: { pattern: /^([a-z\d]{4}[\s-]?){3}$/i, inputMode: "text" },
} as const;

type TwoFactorCodeFormProps = {
  submitLabel: string;
  onSubmit: (code: string) => void;
  request: { error: unknown; isPending: boolean; reset: () => void };
  /** During setup there are no recovery codes yet, and the keyboard would hide the key. */
  isSetup?: boolean;
};

export function TwoFactorCodeForm({
  submitLabel,
  onSubmit,
  request,
  isSetup,
}: TwoFactorCodeFormProps) {
  const { t } = useTranslation();
  const [kind, setKind] = useState<keyof typeof CODE_KINDS>("authenticator");
  const otherKind = kind === "recovery" ? "authenticator" : "recovery";
  const { pattern, inputMode } = CODE_KINDS[kind];
  const form = useForm({
    resolver: zodResolver(
      z.object({
        code: z
          .string()
          .trim()
          .regex(pattern, t(`security.codes.${kind}.invalid`)),
      }),
    ),
    defaultValues: { code: "" },
  });
  const submitCode = form.handleSubmit(({ code }) => onSubmit(code));

  function switchKind(): void {
    form.reset();
    request.reset();
    setKind(otherKind);
  }

  return (
    <>
      <TextField
        // iOS changes the keyboard only when the input remounts.
        key={kind}
        control={form.control}
        name="code"
        label={t(`security.codes.${kind}.label`)}
        hint={t(`security.codes.${kind}.hint`)}
        inputMode={inputMode}
        autoComplete="one-time-code"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!isSetup}
        onSubmitEditing={() => submitCode()}
      />
      <ErrorNotice error={request.error} />
      <Button
        label={submitLabel}
        onPress={submitCode}
        isLoading={request.isPending}
      />
      {!isSetup && (
        <Button
          variant="ghost"
          label={t(`security.codes.${otherKind}.choose`)}
          onPress={switchKind}
        />
      )}
    </>
  );
}
