import { useTranslation } from "react-i18next";

import { DeleteButton } from "@/components/ui/delete-button";
import type { Schemas } from "@/lib/api/types";
import { getBillDirectory } from "@/lib/bills";
import { useApi, useServices } from "@/lib/runtime";

type DeleteBillButtonProps = { bill: Schemas["Bill"]; onDeleted: () => void };

export function DeleteBillButton({ bill, onDeleted }: DeleteBillButtonProps) {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const request = useApi().useMutation("delete", "/bills/{bill_id}");

  async function deleteBill(): Promise<void> {
    await request.mutateAsync({ params: { path: { bill_id: bill.id } } });
    await fileStore.deleteDirectory(getBillDirectory(bill));
  }

  return (
    <DeleteButton
      texts={t("bills.delete", { returnObjects: true })}
      onDelete={deleteBill}
      onDeleted={onDeleted}
    />
  );
}
