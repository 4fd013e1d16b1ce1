import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SupplierLogo } from "@/components/offers/supplier-logo";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Chevron } from "@/components/ui/chevron";
import { ListItem } from "@/components/ui/list-item";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { roundSaving } from "@/lib/savings";

type AlertCardProps = { alert: Schemas["Alert"]; onPress: () => void };

export function AlertCard({ alert, onPress }: AlertCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const savingEur = roundSaving(alert.saving_eur, alert.current_annual_eur);
  return (
    <Card onPress={onPress}>
      <View>
        <View className="min-h-6 flex-row items-center gap-2">
          <Text variant="caption" className="flex-1">
            {`${alert.supply_alias} · ${formatter.formatDate(alert.sent_at)}`}
          </Text>
          {!alert.read && <Badge tone="warning" label={t("alerts.unread")} />}
        </View>
        <Text
          variant="value"
          className={
            alert.has_offer_ended ? "text-muted-foreground" : "text-success"
          }
        >
          {alert.has_offer_ended
            ? t("alerts.offerEnded")
            : t("alerts.saving", { amount: formatter.formatEuros(savingEur) })}
        </Text>
      </View>
      <ListItem
        leading={
          <SupplierLogo name={alert.supplier} logoUrl={alert.logo_url} />
        }
        title={alert.tariff_name}
        description={alert.supplier}
        trailing={<Chevron />}
      />
    </Card>
  );
}
