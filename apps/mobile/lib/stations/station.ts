import type { Schemas } from "@/lib/api/types";

export type Station = Schemas["StationRecord"];
export type StationKind = Station["kind"];
export type StationKey = Pick<Station, "kind" | "external_id">;
export type FuelType = Schemas["FuelPrice"]["fuel"];
export type ConnectorChoice = Schemas["ConnectorGroup"]["type"] | "any";

const FUELS_SOLD_BY_WEIGHT: FuelType[] = ["cng", "lng", "hydrogen"];

export function getStationKey({ kind, external_id }: StationKey): StationKey {
  return { kind, external_id };
}

export function isSameStation(first: StationKey, second: StationKey): boolean {
  return first.kind === second.kind && first.external_id === second.external_id;
}

export function getFuelUnit(fuel: FuelType): "kilogram" | "litre" {
  return FUELS_SOLD_BY_WEIGHT.includes(fuel) ? "kilogram" : "litre";
}

/** Returns the price of `fuel`, or the station's first price if it does not sell `fuel`. */
export function getMainPrice(
  station: Station,
  fuel: FuelType,
): Schemas["FuelPrice"] | undefined {
  return station.prices.find(price => price.fuel === fuel) ?? station.prices[0];
}

/** Returns 0 if the power is unknown. */
export function getMaxPowerKw(
  station: Station,
  connector: ConnectorChoice,
): number {
  const powersKw = station.connectors
    .filter(group => connector === "any" || group.type === connector)
    .map(group => group.power_kw ?? 0);
  return Math.max(0, ...powersKw);
}
