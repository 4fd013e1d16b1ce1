import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/form/choice-field";
import { TextField } from "@/components/form/text-field";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { StepList } from "@/components/ui/step-list";

import {
  CREDENTIAL_NAMES,
  type CredentialName,
  type LinkValues,
} from "./link-values";

type CredentialFieldsProps = { control: Control<LinkValues> };

export function CredentialFields({ control }: CredentialFieldsProps) {
  const { t } = useTranslation();
  const maker = useWatch({ control, name: "maker" });
  const hints: Partial<Record<CredentialName, string>> = {
    server: t("solar.link.serverHint"),
    plant_name: t("solar.link.plantNameHint"),
  };
  return (
    <>
      <Card>
        <ChoiceField
          control={control}
          name="maker"
          label={t("solar.link.maker")}
          options={{ huawei: "Huawei", solax: "SolaX", foxess: "FoxESS" }}
        />
        <StepList
          steps={t(`solar.makers.${maker}.steps`, { returnObjects: true })}
        />
      </Card>
      <Section
        title={t("solar.link.credentials", {
          maker: t(`solar.makers.${maker}.cloud`),
        })}
      >
        {CREDENTIAL_NAMES[maker].map(name => (
          <TextField
            key={name}
            control={control}
            name={name}
            label={t(`solar.link.fields.${name}`)}
            hint={hints[name]}
            secureTextEntry={name === "password" || name === "token"}
            autoCapitalize={name === "serial_number" ? "characters" : "none"}
            autoComplete="off"
            autoCorrect={false}
          />
        ))}
      </Section>
    </>
  );
}
