import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { BillTotalCard } from "@/components/bills/bill-total-card";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useBillsQuery } from "@/lib/bills";

import { DeleteBillButton } from "./_/delete-bill-button";
import { DetailsSection } from "./_/details-section";
import { FileSection } from "./_/file-section";
import { MeterCheckSection } from "./_/meter-check-section";

export function BillScreen({ navigation, route }: ScreenProps<"Bill">) {
  const { t } = useTranslation();
  const billsQuery = useBillsQuery(route.params.supplyId);
  const bill = billsQuery.data?.find(({ id }) => id === route.params.billId);
  return (
    <Screen
      title={t("bills.title")}
      subtitle={bill?.supplier_name || undefined}
      action={
        bill && (
          <DeleteBillButton bill={bill} onDeleted={() => navigation.goBack()} />
        )
      }
    >
      <QueryState query={billsQuery}>
        {() => (
          <ScrollContent isRefreshable>
            {bill ? (
              <>
                <BillTotalCard bill={bill} label={t("bills.total")} />
                {bill.is_adjustment ? (
                  <Notice message={t("bills.adjustmentHint")} />
                ) : (
                  <MeterCheckSection bill={bill} />
                )}
                {bill.file_uri && <FileSection bill={bill} />}
                <DetailsSection bill={bill} />
                <Button
                  needsServer
                  variant="outline"
                  icon="create-outline"
                  label={t("bills.edit")}
                  onPress={() => navigation.navigate("EditBill", { bill })}
                />
              </>
            ) : (
              <Notice message={t("errors.not_found")} />
            )}
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
