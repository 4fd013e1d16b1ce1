import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useApi, useRuntime } from "@/lib/runtime";

export function SignOutButton() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  // The phone is cleared even if the server is unreachable.
  const signOut = useApi().useMutation("post", "/auth/sign-out", {
    // The cache is about to be cleared, so a refetch would only get a 401.
    meta: { isReadOnly: true },
    onSettled: () => session.clearTokens(),
  });

  function revokeSession(): void {
    const tokens = session.getTokens();
    if (tokens)
      signOut.mutate({ body: { refresh_token: tokens.refresh_token } });
  }

  return (
    <>
      <Button
        variant="outline"
        icon="log-out-outline"
        label={t("account.signOut.action")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("account.signOut.title")}
        message={t("account.signOut.message")}
        confirmLabel={t("account.signOut.confirm")}
        onConfirm={revokeSession}
        onCancel={() => setIsConfirming(false)}
        isLoading={signOut.isPending}
      />
    </>
  );
}
