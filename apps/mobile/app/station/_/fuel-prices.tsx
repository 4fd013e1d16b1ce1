import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { MainFigure } from "@/components/ui/main-figure";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { useFormatter } from "@/lib/format";
import {
  type FuelType,
  getFuelUnit,
  getMainPrice,
  type Station,
} from "@/lib/stations/station";

type FuelPricesProps = { station: Station; fuel: FuelType };

export function FuelPrices({ station, fuel }: FuelPricesProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const mainPrice = getMainPrice(station, fuel);
  if (!mainPrice) return <Notice message={t("map.station.noPrices")} />;
  return (
    <>
      <Card variant="brand">
        <MainFigure
          label={t(`map.fuels.${mainPrice.fuel}`)}
          value={formatter.formatEuros(mainPrice.price_eur, 3)}
          unit={t(`map.units.${getFuelUnit(mainPrice.fuel)}`)}
        />
      </Card>
      <Section
        title={t("map.station.prices")}
        description={t("map.station.taxIncluded")}
      >
        {station.prices.map(price => (
          <DetailRow
            key={price.fuel}
            label={t(`map.fuels.${price.fuel}`)}
            value={
              formatter.formatEuros(price.price_eur, 3) +
              t(`map.unitSuffixes.${getFuelUnit(price.fuel)}`)
            }
          />
        ))}
      </Section>
    </>
  );
}
