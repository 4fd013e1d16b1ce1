import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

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
