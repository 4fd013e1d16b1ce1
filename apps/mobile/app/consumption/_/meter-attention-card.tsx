import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { HistoryProgress } from "@/components/meter/history-progress";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListItem } from "@/components/ui/list-item";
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
    <Card
      className="bg-warning-surface"
      onPress={() => navigation.navigate("MeterLink", { supplyId })}
    >
      <ListItem
        leading={<Icon name="alert-circle-outline" color="warning" />}
        title={t(`meter.attention.${meter.status}`)}
        trailing={<Icon name="chevron-forward" color="warning" />}
      />
    </Card>
  );
}
