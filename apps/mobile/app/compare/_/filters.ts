import type { Schemas } from "@/lib/api/types";

type Offer = Schemas["RankedOffer"];

const SPECIAL_BADGES: Offer["badges"] = [
  "second_home",
  "seasonal",
  "electric_vehicle",
];

const PREDICATES = {
  all: () => true,
  fixed: offer => offer.type === "fixed",
  tou: offer => offer.type === "tou",
  advanced: offer => offer.type === "advanced",
  indexed: offer => offer.type === "indexed",
  regulated: offer => offer.type === "regulated",
  promotion: offer => offer.badges.includes("promotion"),
  surplus: offer => offer.surplus_eur > 0,
  special: offer => offer.badges.some(badge => SPECIAL_BADGES.includes(badge)),
} satisfies Record<string, (offer: Offer) => boolean>;

export type Filter = keyof typeof PREDICATES;

export function listFiltersWithResults(offers: Offer[]): Filter[] {
  return (Object.keys(PREDICATES) as Filter[]).filter(filter =>
    offers.some(PREDICATES[filter]),
  );
}

/** Each offer keeps its rank in the unfiltered list. */
export function filterOffers(
  offers: Offer[],
  filter: Filter,
): { offer: Offer; rank: number }[] {
  return offers
    .map((offer, index) => ({ offer, rank: index + 1 }))
    .filter(({ offer }) => PREDICATES[filter](offer));
}
