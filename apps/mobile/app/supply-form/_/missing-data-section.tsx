import { Card } from "@/components/ui/card";
import type { Schemas } from "@/lib/api/types";
import type { MissingData } from "@/lib/supply";

import { GasSection } from "./gas-section";
import { SurplusFields } from "./surplus-fields";
import { TariffSection } from "./tariff-section";

type MissingDataSectionProps = {
  supply: Schemas["Supply"];
  missingData: MissingData;
};

/** Only the fields that provide `missingData`. */
export function MissingDataSection({
  supply,
  missingData,
}: MissingDataSectionProps) {
  if (missingData === "annual_gas_kwh") return <GasSection />;
  if (missingData === "current_surplus_price" && supply.current_prices) {
    return (
      <Card>
        <SurplusFields />
      </Card>
    );
  }
  return <TariffSection />;
}
