import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { CopyButton } from "@/components/ui/copy-button";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";

type RecoveryCodesProps = { codes: string[] };

export function RecoveryCodes({ codes }: RecoveryCodesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="shield-checkmark"
      title={t("security.recovery.title")}
      message={t("security.recovery.message")}
    >
      <View className="flex-row flex-wrap justify-center gap-2 rounded-xl bg-background px-2 py-3">
        {codes.map(code => (
          <Text
            selectable
            key={code}
            variant="strong"
            className="min-w-[45%] text-center"
            // Inter's contextual alternates draw an x between digits as a multiplication sign.
            style={{ fontFamily: "System", fontWeight: "bold" }}
          >
            {code}
          </Text>
        ))}
      </View>
      <Notice tone="warning" message={t("security.recovery.warning")} />
      <CopyButton label={t("security.recovery.copy")} text={codes.join("\n")} />
      <Button
        label={t("security.recovery.done")}
        onPress={() => navigation.goBack()}
      />
    </EmptyState>
  );
}
