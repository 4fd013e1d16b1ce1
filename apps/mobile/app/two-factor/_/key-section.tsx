import { openURL } from "expo-linking";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { CopyButton } from "@/components/ui/copy-button";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";

type KeySectionProps = { authenticatorKey: Schemas["AuthenticatorKey"] };

export function KeySection({ authenticatorKey }: KeySectionProps) {
  const { t } = useTranslation();
  const [isAppMissing, setIsAppMissing] = useState(false);
  const { secret, otpauth_url } = authenticatorKey;
  return (
    <Section
      title={t("security.enable.keyTitle")}
      description={t("security.enable.keyDescription")}
    >
      <Button
        variant="outline"
        icon="open-outline"
        label={t("security.enable.openAuthenticator")}
        onPress={() => openURL(otpauth_url).catch(() => setIsAppMissing(true))}
      />
      {isAppMissing && (
        <Notice tone="warning" message={t("security.enable.appMissing")} />
      )}
      <View className="gap-1 rounded-xl bg-background p-3">
        <Text variant="caption">{t("security.enable.keyLabel")}</Text>
        <Text selectable variant="value">
          {secret.match(/.{1,4}/g)?.join(" ")}
        </Text>
      </View>
      <CopyButton label={t("security.enable.copyKey")} text={secret} />
    </Section>
  );
}
