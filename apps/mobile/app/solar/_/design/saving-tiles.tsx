import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatTile } from "@/components/ui/stat-tile";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { roundSaving } from "@/lib/savings";

import { useBestCaseLabels } from "./use-best-case-labels";

type SavingTilesProps = {
  saving: Schemas["SolarSaving"] | Schemas["SolarDesignSummary"];
  isBestCase: boolean;
};

export function SavingTiles({ saving, isBestCase }: SavingTilesProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { markUpperBound, markLowerBound } = useBestCaseLabels(isBestCase);
  const savingEur = roundSaving(saving.saving_eur, saving.baseline_eur);
  return (
    <View className="flex-row gap-2">
      <StatTile
        isSaving={savingEur > 0}
        label={t("solarDesign.savings.annualSaving")}
        value={markUpperBound(formatter.formatEuros(savingEur))}
      />
      <StatTile
        label={t("solarDesign.savings.payback")}
        value={
          saving.payback_years === null
            ? t("solarDesign.savings.never")
            : markLowerBound(
                formatter.formatQuantity(
                  saving.payback_years,
                  t("solarDesign.savings.years"),
                  1,
                ),
              )
        }
      />
    </View>
  );
}
