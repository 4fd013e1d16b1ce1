import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { useSupply } from "@/lib/supply";

type ComparisonWarningsProps = { comparison: Schemas["ComparisonResult"] };

export function ComparisonWarnings({ comparison }: ComparisonWarningsProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const supply = useSupply();
  return (
    <>
      {comparison.penalty_end && (
        <Notice
          tone="warning"
          icon="lock-closed-outline"
          message={t("compare.penalty", {
            date: formatter.formatDate(comparison.penalty_end),
          })}
        />
      )}
      {supply.social_discount !== "" && (
        <Notice tone="warning" message={t("compare.socialDiscountWarning")} />
      )}
    </>
  );
}
