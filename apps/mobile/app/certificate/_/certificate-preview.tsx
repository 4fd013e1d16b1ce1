import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

import type { CertificateTexts } from "./use-certificate-texts";

type CertificatePreviewProps = { texts: CertificateTexts };

export function CertificatePreview({ texts }: CertificatePreviewProps) {
  const { t } = useTranslation();
  return (
    <Card accessible variant="brand" className="p-2">
      <View className="items-center gap-1 rounded-xl border border-accent/50 px-4 py-5">
        <Icon name="ribbon" color="accent" size={36} />
        <Text variant="caption" className="pt-1 text-center text-brand-muted">
          {texts.introduction}
        </Text>
        <Text variant="heading" className="max-w-full text-center text-accent">
          {texts.holderName || t("academy.certificate.namePlaceholder")}
        </Text>
        <Text variant="caption" className="text-center text-brand-muted">
          {texts.achievement}
        </Text>
        <Text variant="value" className="text-center text-brand-foreground">
          {texts.courseTitle}
        </Text>
        <Text variant="caption" className="pt-2 text-center text-brand-muted">
          {texts.score} · {texts.date}
        </Text>
      </View>
    </Card>
  );
}
