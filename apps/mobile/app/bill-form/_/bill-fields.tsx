import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TextField } from "@/components/form/text-field";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { PERIODS } from "@/lib/periods";

import { DateField } from "./date-field";
import type { BillFormValues } from "./form-values";

const TOTAL_FIELDS = ["total_eur", "energy_kwh"] as const;

type BillFieldsProps = { control: Control<BillFormValues>; isGas: boolean };

export function BillFields({ control, isGas }: BillFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Card className="flex-row flex-wrap">
        <DateField control={control} name="period_start" />
        <DateField control={control} name="period_end" />
        {TOTAL_FIELDS.map(name => (
          <View key={name} className="min-w-36 flex-1">
            <TextField
              control={control}
              name={name}
              label={t(`bills.form.${name}`)}
              inputMode="decimal"
            />
          </View>
        ))}
      </Card>
      {!isGas && (
        <Section
          title={t("bills.form.split")}
          description={t("bills.form.splitHint")}
        >
          <View className="flex-row gap-2">
            {PERIODS.map(period => (
              <View key={period} className="flex-1 justify-end">
                <TextField
                  control={control}
                  name={`energy_${period}_kwh`}
                  label={t(`bills.periods.${period}`)}
                  inputMode="decimal"
                  className="px-3"
                />
              </View>
            ))}
          </View>
        </Section>
      )}
      <Section
        title={t("bills.contract")}
        description={t("bills.form.contractHint")}
      >
        <View className="flex-row flex-wrap gap-3">
          <DateField control={control} name="contract_end" />
          <DateField control={control} name="penalty_end" />
        </View>
      </Section>
    </>
  );
}
