import type { TFunction } from "i18next";
import { z } from "zod";

import type { InverterCredentials } from "@/lib/inverter-credentials";

export type LinkValues = Required<InverterCredentials>;
export type CredentialName = Exclude<keyof LinkValues, "maker">;

export const CREDENTIAL_NAMES: Record<LinkValues["maker"], CredentialName[]> = {
  huawei: ["username", "password", "server", "plant_name"],
  solax: ["token", "serial_number"],
  foxess: ["token", "serial_number"],
};

export function buildInitialValues(
  linkedMaker: LinkValues["maker"] | undefined,
  stored: InverterCredentials | null,
): LinkValues {
  return {
    maker: linkedMaker ?? "huawei",
    token: "",
    serial_number: "",
    username: "",
    password: "",
    server: "eu5",
    plant_name: "",
    ...(stored?.maker === linkedMaker ? stored : null),
  };
}

export function createLinkSchema(
  t: TFunction,
): z.ZodType<LinkValues, LinkValues> {
  return z.custom<LinkValues>().superRefine((values, context) => {
    for (const name of CREDENTIAL_NAMES[values.maker]) {
      if (name !== "plant_name" && values[name].trim() === "") {
        context.addIssue({
          code: "custom",
          path: [name],
          message: t("errors.required"),
        });
      }
    }
  });
}

/** Leaves out what was typed for another maker. */
export function selectCredentials(values: LinkValues): InverterCredentials {
  const entries = CREDENTIAL_NAMES[values.maker].map(name => [
    name,
    values[name],
  ]);
  return { maker: values.maker, ...Object.fromEntries(entries) };
}
