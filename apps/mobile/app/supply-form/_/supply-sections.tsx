import { useFormContext, useWatch } from "react-hook-form";

import type { SupplyFormValues } from "./form-values";
import { GasSection } from "./gas-section";
import { HomeSection } from "./home-section";
import { IdentitySection } from "./identity-section";
import { PowerSection } from "./power-section";
import { TariffSection } from "./tariff-section";

type SupplySectionsProps = { isNew?: boolean };

export function SupplySections({ isNew }: SupplySectionsProps) {
  const { control } = useFormContext<SupplyFormValues>();
  const kind = useWatch({ control, name: "kind" });
  return (
    <>
      <IdentitySection isCupsEditable={isNew} />
      {kind === "gas" ? <GasSection /> : <PowerSection />}
      <TariffSection />
      <HomeSection />
    </>
  );
}
