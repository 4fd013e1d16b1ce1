import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { HistoryProgress } from "@/components/meter/history-progress";
import { Card } from "@/components/ui/card";
import { WarningLink } from "@/components/ui/warning-link";
import { isLoadingHistory, useMeterQuery } from "@/lib/meter";
import { useSupply } from "@/lib/supply";

/** Shows the meter link only while it is loading or waits for the user. */
export function MeterAttentionCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const supplyId = useSupply().id;
  const meter = useMeterQuery(supplyId).data;
  if (!meter?.link || meter.status === "none") return null;
  if (isLoadingHistory(meter)) {
    return (
      <Card>
        <HistoryProgress link={meter.link} />
      </Card>
    );
  }
  if (meter.status === "linked" && !meter.link.needs_renewal) return null;
  return (
    <WarningLink
      title={t(`meter.attention.${meter.status}`)}
      onPress={() => navigation.navigate("MeterLink", { supplyId })}
    />
  );
}
