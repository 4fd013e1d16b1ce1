import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import type { Schemas } from "@/lib/api/types";

type Draft = Schemas["BillDraftResult"];
type DraftNoticesProps = { draft: Draft };

function getOutcome(
  draft: Draft,
): "duplicate" | "complete" | "partial" | "fileOnly" | "nothing" {
  if (draft.is_duplicate) return "duplicate";
  if (draft.parsed_ok) return "complete";
  const values = [draft.period_end, draft.total_eur, draft.energy_kwh];
  if (values.some(value => value !== null)) return "partial";
  return draft.has_file ? "fileOnly" : "nothing";
}

export function DraftNotices({ draft }: DraftNoticesProps) {
  const { t } = useTranslation();
  const outcome = getOutcome(draft);
  const message = t(`billImport.outcomes.${outcome}`);
  return (
    <>
      {outcome === "complete" ? (
        <Notice icon="checkmark-circle-outline" message={message} />
      ) : (
        <Notice tone="warning" message={message} />
      )}
      {draft.warnings.map(warning => (
        <Notice
          key={warning}
          tone="warning"
          message={t(`billImport.warnings.${warning}`)}
        />
      ))}
      {draft.is_adjustment && <Notice message={t("bills.adjustmentHint")} />}
      {draft.surplus_eur !== null && (
        <Notice icon="sunny-outline" message={t("billImport.review.surplus")} />
      )}
    </>
  );
}
