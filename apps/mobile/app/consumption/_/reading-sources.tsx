import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ImportFileButton } from "@/components/meter/import-file-button";
import { LinkCard } from "@/components/ui/link-card";
import { useFormatter } from "@/lib/format";
import { useMeterQuery } from "@/lib/meter";
import { useSupply } from "@/lib/supply";

export function ReadingSources() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const supplyId = useSupply().id;
  const meter = useMeterQuery(supplyId).data;
  return (
    <>
      {meter && (
        <LinkCard
          icon="link-outline"
          title={t(`meter.statuses.${meter.status}`)}
          description={
            meter.last_sync_at
              ? `${t("meter.lastSync")}: ${formatter.formatDateTime(meter.last_sync_at)}`
              : t(meter.operator ? "meter.benefit" : "meter.unconfigured.title")
          }
          onPress={() => navigation.navigate("MeterLink", { supplyId })}
        />
      )}
      <ImportFileButton supplyId={supplyId} />
    </>
  );
}
