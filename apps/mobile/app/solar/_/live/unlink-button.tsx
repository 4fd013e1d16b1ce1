import { useTranslation } from "react-i18next";

import { ConfirmButton } from "@/components/ui/confirm-button";
import { useApi } from "@/lib/runtime";
import { useSetSolarLive } from "@/lib/solar-live";
import { showToast } from "@/lib/toast";

type UnlinkButtonProps = { supplyId: string; linkId: string };

export function UnlinkButton({ supplyId, linkId }: UnlinkButtonProps) {
  const { t } = useTranslation();
  const setSolarLive = useSetSolarLive(supplyId);
  const unlink = useApi().useMutation("delete", "/solar-links/{link_id}", {
    onSuccess: async () => {
      await setSolarLive({ link: null });
      showToast(t("solar.unlink.done"));
    },
  });
  return (
    <ConfirmButton
      needsServer
      variant="destructive"
      texts={t("solar.unlink", { returnObjects: true })}
      request={unlink}
      onConfirm={() => unlink.mutate({ params: { path: { link_id: linkId } } })}
    />
  );
}
