import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListItem } from "@/components/ui/list-item";
import { MainFigure } from "@/components/ui/main-figure";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/lib/format";
import { getMaxPowerKw, type Station } from "@/lib/stations/station";

type ConnectorsProps = { station: Station };

export function Connectors({ station }: ConnectorsProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const maxPowerKw = getMaxPowerKw(station, "any");

  function formatPower(powerKw: number | null): string {
    return powerKw
      ? formatter.formatQuantity(powerKw, "kW", 1)
      : t("map.station.unknownPower");
  }

  return (
    <>
      <Card variant="brand" className="gap-1">
        <MainFigure
          label={t("map.station.maxPower")}
          value={formatPower(maxPowerKw)}
        />
        {station.operator !== "" && (
          <Text className="text-brand-foreground">
            {t("map.station.operator", { name: station.operator })}
          </Text>
        )}
      </Card>
      <Section
        title={t("map.station.connectors")}
        description={t("map.station.askOperator")}
      >
        {station.connectors.map(({ type, power_kw, count }) => (
          <ListItem
            key={`${type} ${power_kw}`}
            leading={<IconDisc name="flash" />}
            title={t(`map.connectors.${type}`)}
            description={t("map.station.connectorCount", { count })}
            trailing={<Text variant="strong">{formatPower(power_kw)}</Text>}
          />
        ))}
      </Section>
    </>
  );
}
