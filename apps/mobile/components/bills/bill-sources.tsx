import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

import { UploadOptions } from "./upload-options";

type BillSourcesProps = { supplyId?: string };

/** The ways to import a bill, with the QR code first. */
export function BillSources({ supplyId }: BillSourcesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Card variant="brand" className="gap-4">
        <View className="flex-row items-center gap-4">
          <Icon name="qr-code" color="brand-foreground" size={52} />
          <View className="flex-1 gap-0.5">
            <Text
              variant="value"
              role="heading"
              className="text-brand-foreground"
            >
              {t("billImport.sources.title")}
            </Text>
            <Text variant="caption" className="text-brand-muted">
              {t("billImport.sources.message")}
            </Text>
          </View>
        </View>
        <Button
          needsServer
          variant="accent"
          icon="scan"
          label={t("billImport.sources.scan")}
          onPress={() => navigation.navigate("BillScan", { supplyId })}
        />
      </Card>
      <UploadOptions
        supplyId={supplyId}
        onDraft={draft =>
          navigation.navigate("BillReview", { supplyId, draft })
        }
      />
    </>
  );
}
