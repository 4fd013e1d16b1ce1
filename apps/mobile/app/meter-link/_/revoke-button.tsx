import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useApi } from "@/lib/runtime";

type RevokeButtonProps = { supplyId: string; status: "pending" | "linked" };

export function RevokeButton({ supplyId, status }: RevokeButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const revokeLink = useApi().useMutation(
    "delete",
    "/supplies/{supply_id}/meter",
    {
      onSuccess: () => setIsConfirming(false),
    },
  );
  return (
    <>
      <Button
        needsServer
        variant="destructive"
        label={t(`meter.revoke.${status}.action`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t(`meter.revoke.${status}.title`)}
        message={t(`meter.revoke.${status}.message`)}
        confirmLabel={t(`meter.revoke.${status}.confirm`)}
        onConfirm={() =>
          revokeLink.mutate({ params: { path: { supply_id: supplyId } } })
        }
        onCancel={() => setIsConfirming(false)}
        isLoading={revokeLink.isPending}
        error={revokeLink.error}
      />
    </>
  );
}
