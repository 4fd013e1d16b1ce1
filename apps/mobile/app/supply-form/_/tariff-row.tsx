import { useTranslation } from "react-i18next";

import { SupplierLogo } from "@/components/offers/supplier-logo";
import { ListItem } from "@/components/ui/list-item";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

type TariffRowProps = { tariff: Schemas["TariffSummary"] };

export function TariffRow({ tariff }: TariffRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const prices =
    tariff.type === "fixed"
      ? [tariff.energy_price_p1]
      : [
          tariff.energy_price_p1,
          tariff.energy_price_p2,
          tariff.energy_price_p3,
        ];
  const hasPublishedPrices =
    tariff.type === "indexed" || tariff.type === "regulated";
  const priceText = hasPublishedPrices
    ? t(`compare.types.${tariff.type}`)
    : `${prices.map(price => formatter.formatNumber(price, 6)).join(" · ")}\u00a0€/kWh`;
  return (
    <ListItem
      leading={
        <SupplierLogo name={tariff.supplier ?? ""} logoUrl={tariff.logo_url} />
      }
      title={tariff.name}
      description={[
        tariff.supplier,
        tariff.gas_toll_band && t(`supply.gas.bands.${tariff.gas_toll_band}`),
        priceText,
      ]
        .filter(Boolean)
        .join("\n")}
    />
  );
}
