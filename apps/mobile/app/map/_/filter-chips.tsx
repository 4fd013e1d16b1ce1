import { useTranslation } from "react-i18next";

import { SelectChip } from "@/components/ui/select-chip";
import {
  CONNECTOR_CHOICES,
  FUEL_TYPES,
  MIN_POWERS_KW,
  type StationFilter,
} from "@/lib/stations/filter";

export type FilterProps = {
  filter: StationFilter;
  onFilterChange: (filter: StationFilter) => void;
};

export function FilterChips({ filter, onFilterChange }: FilterProps) {
  const { t } = useTranslation();
  if (filter.kind === "fuel") {
    return (
      <SelectChip
        label={t("map.filters.fuel")}
        options={FUEL_TYPES.map(value => ({
          value,
          label: t(`map.fuels.${value}`),
        }))}
        value={filter.fuel}
        onChange={fuel => onFilterChange({ ...filter, fuel })}
      />
    );
  }
  return (
    <>
      <SelectChip
        label={t("map.filters.connector")}
        options={CONNECTOR_CHOICES.map(value => ({
          value,
          label: t(`map.connectors.${value}`),
        }))}
        value={filter.connector}
        emptyValue="any"
        onChange={connector => onFilterChange({ ...filter, connector })}
      />
      <SelectChip
        label={t("map.filters.minPower")}
        options={MIN_POWERS_KW.map(powerKw => ({
          value: String(powerKw),
          label:
            powerKw === 0
              ? t("map.filters.anyPower")
              : t("map.filters.fromPower", { powerKw }),
        }))}
        value={String(filter.min_power_kw)}
        emptyValue="0"
        onChange={value =>
          onFilterChange({ ...filter, min_power_kw: Number(value) })
        }
      />
    </>
  );
}
