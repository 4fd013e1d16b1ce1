import { useTranslation } from "react-i18next";

import { ConfirmButton } from "@/components/ui/confirm-button";
import { useApi, useRuntime } from "@/lib/runtime";

export function SignOutButton() {
  const { t } = useTranslation();
  const { session } = useRuntime();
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
    <ConfirmButton
      variant="outline"
      icon="log-out-outline"
      texts={t("account.signOut", { returnObjects: true })}
      request={signOut}
      onConfirm={revokeSession}
    />
  );
}
