import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useApi } from "@/lib/runtime";
import { useSetSolarLive } from "@/lib/solar-live";
import { showToast } from "@/lib/toast";

type UnlinkButtonProps = { supplyId: string; linkId: string };

export function UnlinkButton({ supplyId, linkId }: UnlinkButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const setSolarLive = useSetSolarLive(supplyId);
  const unlink = useApi().useMutation("delete", "/solar-links/{link_id}", {
    onSuccess: async () => {
      await setSolarLive({ link: null });
      showToast(t("solar.unlink.done"));
    },
  });
  return (
    <>
      <Button
        needsServer
        variant="ghost"
        label={t("solar.unlink.action")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("solar.unlink.title")}
        message={t("solar.unlink.message")}
        confirmLabel={t("solar.unlink.confirm")}
        onConfirm={() =>
          unlink.mutate({ params: { path: { link_id: linkId } } })
        }
        onCancel={() => setIsConfirming(false)}
        isLoading={unlink.isPending}
        error={unlink.error}
      />
    </>
  );
}
