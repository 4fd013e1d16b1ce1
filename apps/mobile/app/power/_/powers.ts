import type { Schemas } from "@/lib/api/types";

export const POWER_PERIODS = ["p1", "p2"] as const;

/** Kilowatts by power period. */
export type Powers = Record<(typeof POWER_PERIODS)[number], number>;

export function getInitialPowers({
  recommended,
  p1,
  p2,
}: Schemas["PowerAdvice"]): Powers {
  return {
    p1: recommended?.power_p1_kw ?? p1.contracted_kw,
    p2: recommended?.power_p2_kw ?? p2.contracted_kw,
  };
}

type Outcome = {
  exceededHourCount: number;
  /** Undefined while `options` holds neither of the selected powers fixed. */
  change?: Schemas["PowerChange"];
};

export function findOutcome(
  options: Schemas["PowerOptions"],
  powers: Powers,
): Outcome {
  const p1 = options.p1.find(option => option.power_kw === powers.p1);
  const p2 = options.p2.find(option => option.power_kw === powers.p2);
  const exceededHourCount =
    (p1?.exceeded_hour_count ?? 0) + (p2?.exceeded_hour_count ?? 0);
  if (options.power_p2_kw === powers.p2)
    return { exceededHourCount, change: p1?.change };
  if (options.power_p1_kw === powers.p1)
    return { exceededHourCount, change: p2?.change };
  return { exceededHourCount };
}
