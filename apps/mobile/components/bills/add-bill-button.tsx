import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";

type AddBillButtonProps = { supplyId: string; isPrimary?: boolean };

export function AddBillButton({ supplyId, isPrimary }: AddBillButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      needsServer
      variant={isPrimary ? "primary" : "outline"}
      icon="receipt-outline"
      label={t("bills.add")}
      onPress={() => navigation.navigate("BillImport", { supplyId })}
    />
  );
}
