import { type Control, Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/form/text-field";
import { Section } from "@/components/ui/section";
import { Slider } from "@/components/ui/slider";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

import type { DesignValues } from "./design-form";

const COMPASS_SECTOR_DEGREES = 45;

type InstallationFieldsProps = {
  control: Control<DesignValues>;
  estimate?: Schemas["SolarEstimate"] | null;
};

export function InstallationFields({
  control,
  estimate,
}: InstallationFieldsProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function formatAzimuth(azimuth: number): string {
    const directions = t("solarDesign.directions", { returnObjects: true });
    const index =
      Math.round(azimuth / COMPASS_SECTOR_DEGREES) % directions.length;
    return `${directions[index]} · ${azimuth}°`;
  }

  const sliders = [
    {
      name: "kwp",
      // A home with panels can add only a battery.
      minimum: estimate?.already_exports ? 0 : 0.5,
      maximum: 15,
      step: 0.1,
      formatValue: (kwp: number) => formatter.formatQuantity(kwp, "kWp", 2),
    },
    {
      name: "battery_kwh",
      minimum: 0,
      maximum: 30,
      step: 0.5,
      formatValue: (kwh: number) =>
        kwh
          ? formatter.formatQuantity(kwh, "kWh", 2)
          : t("solarDesign.noBattery"),
    },
    {
      name: "tilt",
      minimum: 0,
      maximum: 90,
      step: 5,
      formatValue: (tilt: number) => `${tilt}°`,
    },
    {
      name: "azimuth",
      minimum: 0,
      maximum: 360,
      step: 5,
      formatValue: formatAzimuth,
    },
  ] as const;

  return (
    <Section
      title={t("solarDesign.installation")}
      description={t("solarDesign.kwpHint")}
    >
      {sliders.map(({ name, formatValue, ...range }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <Slider
              label={t(`solarDesign.fields.${name}`)}
              valueText={formatValue(field.value)}
              value={field.value}
              onChange={field.onChange}
              {...range}
            />
          )}
        />
      ))}
      <TextField
        control={control}
        name="cost_eur"
        inputMode="decimal"
        label={t("solarDesign.fields.cost_eur")}
        hint={t("solarDesign.costHint")}
        placeholder={formatter.formatInput(estimate?.cost_eur)}
        isComplete={() => true}
      />
    </Section>
  );
}
