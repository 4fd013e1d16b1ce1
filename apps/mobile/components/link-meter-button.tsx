import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import type { Schemas } from "@/lib/api/types";

type LinkMeterButtonProps = { supply: Schemas["Supply"] };

/** Renders nothing once the meter is linked. */
export function LinkMeterButton({ supply }: LinkMeterButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (supply.meter_status === "linked") return null;
  return (
    <Button
      needsServer
      variant="outline"
      icon="link-outline"
      label={t("compare.linkMeter")}
      onPress={() => navigation.navigate("MeterLink", { supplyId: supply.id })}
    />
  );
}
