import { useTranslation } from "react-i18next";

import { ConfirmButton } from "@/components/ui/confirm-button";
import { useApi } from "@/lib/runtime";

type RevokeButtonProps = { supplyId: string; status: "pending" | "linked" };

export function RevokeButton({ supplyId, status }: RevokeButtonProps) {
  const { t } = useTranslation();
  const revokeLink = useApi().useMutation(
    "delete",
    "/supplies/{supply_id}/meter",
  );
  return (
    <ConfirmButton
      needsServer
      variant="destructive"
      texts={t(`meter.revoke.${status}`, { returnObjects: true })}
      request={revokeLink}
      onConfirm={() =>
        revokeLink.mutate({ params: { path: { supply_id: supplyId } } })
      }
    />
  );
}
