import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChoiceField } from "@/components/form/choice-field";
import { RadioList } from "@/components/ui/radio-list";
import { Text } from "@/components/ui/text";

import type { SupplyFormValues } from "./form-values";

export function SocialDiscountFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<SupplyFormValues>();
  const category = useWatch({ control, name: "social_discount" });
  const { field } = useController({
    control,
    name: "social_discount_limit_kwh",
  });
  const households = t("supply.socialDiscount.households", {
    returnObjects: true,
  });
  return (
    <>
      <ChoiceField
        control={control}
        name="social_discount"
        label={t("supply.socialDiscount.question")}
        options={t("supply.socialDiscount.categories", { returnObjects: true })}
      />
      {category !== "none" && (
        <View className="gap-1.5">
          <Text variant="label">{t("supply.socialDiscount.household")}</Text>
          <RadioList<string>
            label={t("supply.socialDiscount.household")}
            options={Object.entries(households).map(([value, label]) => ({
              value,
              label,
            }))}
            value={field.value}
            onChange={field.onChange}
          />
          <Text variant="caption">
            {t("supply.socialDiscount.limit", {
              limitKwh: Number(field.value),
            })}
          </Text>
        </View>
      )}
    </>
  );
}
