import { z } from "zod";

export const FUEL_TYPES = [
  "gasoline_95",
  "diesel",
  "gasoline_98",
  "diesel_premium",
  "gasoline_95_premium",
  "renewable_diesel",
  "agricultural_diesel",
  "lpg",
  "cng",
  "lng",
  "hydrogen",
  "adblue",
] as const;
export const CONNECTOR_CHOICES = [
  "any",
  "type_2",
  "ccs2",
  "chademo",
  "schuko",
] as const;
export const MIN_POWERS_KW = [0, 7, 22, 50, 150];

/** A missing or unknown value takes its default, so a filter that an older version saved loads. */
export const filterSchema = z.object({
  kind: z.enum(["fuel", "ev"]).catch("fuel"),
  fuel: z.enum(FUEL_TYPES).catch("gasoline_95"),
  connector: z.enum(CONNECTOR_CHOICES).catch("any"),
  min_power_kw: z.literal(MIN_POWERS_KW).catch(0),
  order: z.enum(["best", "distance"]).catch("best"),
});

export type StationFilter = z.infer<typeof filterSchema>;

/** True if both filters select the same stations, in any order. */
export function hasSameSelection(
  first: StationFilter,
  second: StationFilter,
): boolean {
  return (["kind", "fuel", "connector", "min_power_kw"] as const).every(
    name => first[name] === second[name],
  );
}
