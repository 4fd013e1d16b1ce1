import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { Screen } from "@/components/screen/screen";
import { useApi } from "@/lib/runtime";
import { useSupplyQuery } from "@/lib/supply";
import { showToast } from "@/lib/toast";

import { BillForm } from "./_/bill-form";

export function EditBillScreen({ navigation, route }: ScreenProps<"EditBill">) {
  const { t } = useTranslation();
  const { bill } = route.params;
  const supply = useSupplyQuery(bill.supply_id).data;
  const updateBill = useApi().useMutation("patch", "/bills/{bill_id}", {
    onSuccess: () => {
      showToast(t("bills.saved"));
      navigation.popTo("Bill", { supplyId: bill.supply_id, billId: bill.id });
    },
  });
  return (
    <Screen title={t("bills.edit")} subtitle={supply?.alias}>
      <BillForm
        source={bill}
        isGas={supply?.kind === "gas"}
        submitLabel={t("common.save")}
        onSave={body =>
          updateBill.mutateAsync({
            params: { path: { bill_id: bill.id } },
            body,
          })
        }
      />
    </Screen>
  );
}
