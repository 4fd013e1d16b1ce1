import { useTranslation } from "react-i18next";

import { ConfirmButton } from "@/components/ui/confirm-button";
import { useRuntime } from "@/lib/runtime";
import { showToast } from "@/lib/toast";

export function DeleteAccountButton() {
  const { t } = useTranslation();
  const { api, session } = useRuntime();
  const deleteAccount = api.useMutation("post", "/account/deletion", {
    // The cache is about to be cleared, so a refetch would only get a 401.
    meta: { isReadOnly: true },
    onSuccess: async () => {
      await session.clearTokens();
      showToast(t("privacy.deletion.done"));
    },
  });

  return (
    <ConfirmButton
      needsServer
      variant="destructive"
      icon="trash-outline"
      texts={t("privacy.deletion", { returnObjects: true })}
      request={deleteAccount}
      onConfirm={() => deleteAccount.mutate({})}
    />
  );
}
