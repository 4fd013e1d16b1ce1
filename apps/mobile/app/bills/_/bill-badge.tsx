import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import type { Schemas } from "@/lib/api/types";

type BillBadgeProps = { bill: Schemas["Bill"] };

export function BillBadge({ bill }: BillBadgeProps) {
  const { t } = useTranslation();
  const check = bill.meter_check;
  if (!check && !bill.is_adjustment) return null;
  return (
    <View className="items-start">
      {check ? (
        <Badge
          tone={check.matches ? "success" : "warning"}
          label={t(
            check.matches ? "bills.check.matches" : "bills.check.differs",
          )}
        />
      ) : (
        <Badge label={t("bills.adjustment")} />
      )}
    </View>
  );
}
