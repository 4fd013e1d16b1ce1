import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListItem } from "@/components/ui/list-item";
import { Notice } from "@/components/ui/notice";
import { StatTile } from "@/components/ui/stat-tile";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

import { MissingReadingsSection } from "./missing-readings-section";

type MeterCheckSectionProps = { bill: Schemas["Bill"] };

export function MeterCheckSection({ bill }: MeterCheckSectionProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const check = bill.meter_check;
  if (!check) return <MissingReadingsSection supplyId={bill.supply_id} />;

  const difference = t(
    check.difference_kwh > 0 ? "bills.check.over" : "bills.check.under",
    {
      energy: formatter.formatQuantity(
        Math.abs(check.difference_kwh),
        "kWh",
        1,
      ),
    },
  );
  const worth =
    check.difference_eur &&
    t("bills.check.worth", {
      amount: formatter.formatEuros(Math.abs(check.difference_eur), 2),
    });
  return (
    <Card>
      <ListItem
        leading={
          <Icon
            name={check.matches ? "checkmark-circle" : "alert-circle"}
            color={check.matches ? "success" : "warning"}
            size={28}
          />
        }
        title={t(check.matches ? "bills.check.matches" : "bills.check.differs")}
      />
      <View className="flex-row gap-2">
        <StatTile
          label={t("bills.check.billed")}
          value={formatter.formatQuantity(bill.energy_kwh, "kWh", 1)}
        />
        <StatTile
          label={t("bills.check.metered")}
          value={formatter.formatQuantity(check.meter_kwh, "kWh", 1)}
        />
      </View>
      {!check.matches && (
        <Notice
          tone="warning"
          icon="cash-outline"
          message={worth ? `${difference} ${worth}` : difference}
        />
      )}
      <Text variant="caption">
        {t(check.matches ? "bills.check.rounding" : "bills.check.advice")}
      </Text>
    </Card>
  );
}
