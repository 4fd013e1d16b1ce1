import type { Schemas } from "@/lib/api/types";

/** Tells whether the best offer would cost less than the current tariff after the installation. */
export function hasCheaperOffer({
  best_offer: best,
  current_tariff: current,
}: Schemas["SolarEstimate"]): boolean {
  if (!best) return false;
  return !current || best.offer.annual_eur < current.offer.annual_eur;
}
