import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";

type ImportFileButtonProps = { supplyId: string; isPrimary?: boolean };

export function ImportFileButton({
  supplyId,
  isPrimary,
}: ImportFileButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      needsServer
      variant={isPrimary ? "primary" : "outline"}
      icon="document-attach-outline"
      label={t("meter.importFile")}
      onPress={() => navigation.navigate("ConsumptionImport", { supplyId })}
    />
  );
}
