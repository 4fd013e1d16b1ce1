import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { DataTime } from "@/components/stations/data-time";
import { SaveButton } from "@/components/stations/save-button";
import { Footnote } from "@/components/ui/footnote";
import { buildSavedPlace } from "@/lib/stations/saved-places";

import { AddressCard } from "./_/address-card";
import { Connectors } from "./_/connectors";
import { FuelPrices } from "./_/fuel-prices";
import { HoursSection } from "./_/hours-section";
import { useStation } from "./_/use-station";

export function StationScreen({ route }: ScreenProps<"Station">) {
  const { t } = useTranslation();
  const { stationKey, fuel } = route.params;
  const query = useStation(stationKey);
  const { data } = query;
  return (
    <Screen
      title={data?.name ?? t(`map.${stationKey.kind}.name`)}
      subtitle={data?.municipality || undefined}
      action={data && <SaveButton place={buildSavedPlace(data)} />}
    >
      <QueryState query={query}>
        {station => (
          <ScrollContent isRefreshable>
            {station.kind === "fuel" ? (
              <FuelPrices station={station} fuel={fuel} />
            ) : (
              <Connectors station={station} />
            )}
            <DataTime
              kind={station.kind}
              publishedAt={station.published_at}
              fetchedAt={query.dataUpdatedAt}
            />
            <AddressCard station={station} />
            <HoursSection openingHours={station.opening_hours} />
            <Footnote>{t(`map.${station.kind}.source`)}</Footnote>
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
