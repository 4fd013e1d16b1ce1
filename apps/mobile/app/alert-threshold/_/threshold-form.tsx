import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { TextField } from "@/components/form/text-field";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Text } from "@/components/ui/text";
import { parseAmount } from "@/lib/decimal";
import { useApi } from "@/lib/runtime";
import { showToast } from "@/lib/toast";

const thresholdSchema = z.int().min(1).max(1000);

type ThresholdFormProps = { thresholdEur: number };

export function ThresholdForm({ thresholdEur }: ThresholdFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        amount: z
          .string()
          .refine(
            text => thresholdSchema.safeParse(parseAmount(text)).success,
            t("alerts.threshold.invalid"),
          ),
      }),
    ),
    defaultValues: { amount: String(thresholdEur) },
  });
  const updateAccount = useApi().useMutation("patch", "/account", {
    onSuccess: () => showToast(t("alerts.threshold.saved")),
  });
  const saveThreshold = form.handleSubmit(({ amount }) =>
    updateAccount.mutate(
      { body: { alert_threshold_eur: parseAmount(amount) } },
      { onSuccess: () => navigation.goBack() },
    ),
  );

  return (
    <Card className="gap-4">
      <Text variant="heading" role="heading">
        {t("alerts.threshold.question")}
      </Text>
      <TextField
        control={form.control}
        name="amount"
        label={t("alerts.threshold.label")}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={() => saveThreshold()}
      />
      <ErrorNotice error={updateAccount.error} />
      <Button
        needsServer
        label={t("common.save")}
        onPress={saveThreshold}
        isLoading={updateAccount.isPending}
      />
    </Card>
  );
}
