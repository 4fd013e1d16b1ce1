import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/form/choice-field";
import { Text } from "@/components/ui/text";

import type { SupplyFormValues } from "./form-values";

const LIMIT_OPTIONS = {
  "1587": "1587",
  "2222": "2222",
  "2698": "2698",
  "4761": "4761",
};

export function SocialDiscountFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<SupplyFormValues>();
  const [category, limitKwh] = useWatch({
    control,
    name: ["social_discount", "social_discount_limit_kwh"],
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
        <>
          <ChoiceField
            control={control}
            name="social_discount_limit_kwh"
            label={t("supply.socialDiscount.limit")}
            options={LIMIT_OPTIONS}
          />
          <Text variant="caption">
            {t(`supply.socialDiscount.households.${limitKwh}`)}
          </Text>
        </>
      )}
    </>
  );
}
