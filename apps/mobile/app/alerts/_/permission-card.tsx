import { openSettings } from "expo-linking";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/section";

import { useNotificationPermission } from "./use-notification-permission";

export function PermissionCard() {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  if (!permission || permission === "granted") return null;
  return (
    <Section
      title={t("alerts.permission.title")}
      description={t("alerts.permission.message")}
    >
      {permission === "blocked" ? (
        <Button
          variant="outline"
          label={t("common.openSettings")}
          onPress={openSettings}
        />
      ) : (
        <Button
          label={t("alerts.permission.request")}
          onPress={requestPermission}
        />
      )}
    </Section>
  );
}
