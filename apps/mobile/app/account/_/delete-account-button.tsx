import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useRuntime } from "@/lib/runtime";
import { showToast } from "@/lib/toast";

export function DeleteAccountButton() {
  const { t } = useTranslation();
  const { api, session } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAccount = api.useMutation("post", "/account/deletion", {
    // The cache is about to be cleared, so a refetch would only get a 401.
    meta: { isReadOnly: true },
    onSuccess: async () => {
      await session.clearTokens();
      showToast(t("privacy.deletion.done"));
    },
  });

  function closeDialog(): void {
    setIsConfirming(false);
    deleteAccount.reset();
  }

  return (
    <>
      <Button
        needsServer
        variant="destructive"
        icon="trash-outline"
        label={t("privacy.deletion.action")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("privacy.deletion.title")}
        message={t("privacy.deletion.message")}
        confirmLabel={t("privacy.deletion.confirm")}
        onConfirm={() => deleteAccount.mutate({})}
        onCancel={closeDialog}
        isLoading={deleteAccount.isPending}
        error={deleteAccount.error}
      />
    </>
  );
}
