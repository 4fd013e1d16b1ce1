import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { useMeterQuery } from "@/lib/meter";

type LinkMeterButtonProps = { supplyId: string; isPrimary?: boolean };

/** Renders nothing if the server has no Datadis account. */
export function LinkMeterButton({ supplyId, isPrimary }: LinkMeterButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meter = useMeterQuery(supplyId).data;
  if (meter?.operator === null) return null;
  const hasLink = meter?.status === "pending" || meter?.status === "linked";
  return (
    <Button
      needsServer={!hasLink}
      variant={isPrimary ? "primary" : "outline"}
      icon="link-outline"
      label={t(hasLink ? "meter.seeLink" : "meter.connect")}
      onPress={() => navigation.navigate("MeterLink", { supplyId })}
    />
  );
}
