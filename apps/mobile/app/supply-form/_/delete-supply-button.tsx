import { useTranslation } from "react-i18next";

import { DeleteButton } from "@/components/ui/delete-button";
import { getSupplyBillsDirectory } from "@/lib/bills";
import { removeInverterCredentials } from "@/lib/inverter-credentials";
import { useApi, useServices } from "@/lib/runtime";

type DeleteSupplyButtonProps = { supplyId: string; onDeleted: () => void };

export function DeleteSupplyButton({
  supplyId,
  onDeleted,
}: DeleteSupplyButtonProps) {
  const { t } = useTranslation();
  const { fileStore, secureStorage } = useServices();
  const request = useApi().useMutation("delete", "/supplies/{supply_id}");

  async function deleteSupply(): Promise<void> {
    await request.mutateAsync({ params: { path: { supply_id: supplyId } } });
    await removeInverterCredentials(secureStorage, supplyId);
    await fileStore.deleteDirectory(getSupplyBillsDirectory(supplyId));
  }

  return (
    <DeleteButton
      texts={t("supply.delete", { returnObjects: true })}
      onDelete={deleteSupply}
      onDeleted={onDeleted}
    />
  );
}
