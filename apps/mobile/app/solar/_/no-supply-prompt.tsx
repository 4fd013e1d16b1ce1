import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/empty-state";
import { Button } from "@/components/ui/button";

export function NoSupplyPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="sunny-outline"
      title={t("solar.noSupply.title")}
      message={t("solar.noSupply.message")}
    >
      <Button
        needsServer
        label={t("solar.noSupply.action")}
        onPress={() => navigation.navigate("AddSupply")}
      />
    </EmptyState>
  );
}
