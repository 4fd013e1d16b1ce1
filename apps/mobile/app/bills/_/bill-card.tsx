import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListItem } from "@/components/ui/list-item";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

import { BillBadge } from "./bill-badge";

type BillCardProps = { bill: Schemas["Bill"] };

export function BillCard({ bill }: BillCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() =>
        navigation.navigate("Bill", {
          supplyId: bill.supply_id,
          billId: bill.id,
        })
      }
    >
      <ListItem
        leading={
          <IconDisc
            name={bill.file_uri ? "document-attach-outline" : "receipt-outline"}
          />
        }
        title={t("bills.until", {
          date: formatter.formatDate(bill.period_end),
        })}
        description={t("bills.usage", {
          energy: formatter.formatQuantity(bill.energy_kwh, "kWh"),
          count: bill.day_count,
        })}
        trailing={
          <Text variant="value">
            {formatter.formatEuros(bill.total_eur, 2)}
          </Text>
        }
      />
      <BillBadge bill={bill} />
    </Card>
  );
}
