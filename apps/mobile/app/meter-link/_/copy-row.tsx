import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { copyText } from "@/lib/clipboard";

type CopyRowProps = { label: string; value: string };

/** A value to enter in Datadis, on a brand card. */
export function CopyRow({ label, value }: CopyRowProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <View accessible className="flex-1">
        <Text variant="caption" className="text-brand-muted">
          {label}
        </Text>
        <Text
          variant="title"
          className="text-accent"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </Text>
      </View>
      <IconButton
        icon="copy-outline"
        label={t("meter.pending.copy", { label })}
        onPress={() => copyText(value)}
      />
    </View>
  );
}
