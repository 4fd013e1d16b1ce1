import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { WarningLink } from "@/components/ui/warning-link";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { useSupply } from "@/lib/supply";

type ComparisonWarningsProps = { comparison: Schemas["ComparisonResult"] };

export function ComparisonWarnings({ comparison }: ComparisonWarningsProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const supply = useSupply();
  const tariffBand = supply.current_tariff?.gas_toll_band;
  return (
    <>
      {tariffBand && tariffBand !== comparison.gas_year?.gas_toll_band && (
        <WarningLink
          title={t("compare.gasBandMismatch.title")}
          description={t("compare.gasBandMismatch.description")}
          onPress={() =>
            navigation.navigate("EditSupply", {
              supplyId: supply.id,
              missingData: "current_tariff",
            })
          }
        />
      )}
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
