import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { IconButton } from "@/components/ui/icon-button";
import { useApi } from "@/lib/runtime";
import { showToast } from "@/lib/toast";
import { useIsOnline } from "@/lib/use-is-online";

type DeleteSupplyButtonProps = { supplyId: string; onDeleted: () => void };

export function DeleteSupplyButton({
  supplyId,
  onDeleted,
}: DeleteSupplyButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteSupply = useApi().useMutation("delete", "/supplies/{supply_id}", {
    onSuccess: () => {
      showToast(t("supply.delete.done"));
      onDeleted();
    },
  });
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t("supply.delete.action")}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming && !deleteSupply.isSuccess}
        title={t("supply.delete.title")}
        message={t("supply.delete.message")}
        confirmLabel={t("common.delete")}
        onConfirm={() =>
          deleteSupply.mutate({ params: { path: { supply_id: supplyId } } })
        }
        onCancel={() => setIsConfirming(false)}
        isLoading={deleteSupply.isPending}
        error={deleteSupply.error}
      />
    </>
  );
}
