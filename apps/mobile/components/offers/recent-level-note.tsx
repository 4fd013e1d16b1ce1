import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

type RecentLevelNoteProps = {
  offer: Schemas["RankedOffer"];
  /** Names the best offer as the subject, where the context suggests the current tariff. */
  isBestOffer?: boolean;
};

/** Shows an hourly-priced offer's cost at the market level of the last 90 days. */
export function RecentLevelNote({ offer, isBestOffer }: RecentLevelNoteProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (offer.recent_annual_eur === null) return null;
  const isHigher = offer.recent_annual_eur > offer.annual_eur;
  return (
    <Notice
      tone={isHigher ? "warning" : "neutral"}
      icon={isHigher ? "trending-up" : "trending-down"}
      message={t(
        isBestOffer ? "compare.bestRecentLevel" : "compare.recentLevel",
        {
          amount: formatter.formatEuros(offer.recent_annual_eur),
        },
      )}
    />
  );
}
