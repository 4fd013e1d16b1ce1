import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { getErrorMessage } from "@/lib/api/errors";
import { useRuntime } from "@/lib/runtime";
import { showToast } from "@/lib/toast";
import { useIsOnline } from "@/lib/use-is-online";

export function ReadAllButton() {
  const { t } = useTranslation();
  const { api, services } = useRuntime();
  const isOnline = useIsOnline();
  const markAllRead = api.useMutation("post", "/alerts/read-all", {
    onSuccess: () => services.notifier.dismissAllNotifications(),
    onError: error => showToast(getErrorMessage(error)),
  });
  return (
    <IconButton
      icon="checkmark-done"
      label={t("alerts.markAllRead")}
      disabled={!isOnline || markAllRead.isPending}
      onPress={() => markAllRead.mutate({})}
    />
  );
}
