import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AddBillButton } from "@/components/bills/add-bill-button";
import { BillTotalCard } from "@/components/bills/bill-total-card";
import { QueryState } from "@/components/query-state";
import { ListContent } from "@/components/screen/list-content";
import { EmptyState } from "@/components/ui/empty-state";
import { useBillsQuery } from "@/lib/bills";
import { useSupply } from "@/lib/supply";

import { BillCard } from "./_/bill-card";

export function BillsScreen() {
  const { t } = useTranslation();
  const supply = useSupply();
  const billsQuery = useBillsQuery(supply.id);
  const addButton = <AddBillButton supplyId={supply.id} isPrimary />;
  return (
    <QueryState query={billsQuery}>
      {bills => (
        <ListContent
          data={bills}
          keyExtractor={bill => bill.id}
          renderItem={({ item }) => <BillCard bill={item} />}
          ListHeaderComponent={
            bills[0] && (
              <View className="gap-3 pb-3">
                <BillTotalCard bill={bills[0]} label={t("bills.latest")} />
                {addButton}
              </View>
            )
          }
          ListEmptyComponent={
            <EmptyState
              icon="receipt-outline"
              title={t("bills.empty.title")}
              message={t(`bills.empty.${supply.kind}`)}
            >
              {addButton}
            </EmptyState>
          }
        />
      )}
    </QueryState>
  );
}
