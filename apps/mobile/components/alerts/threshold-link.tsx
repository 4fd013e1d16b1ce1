import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { LinkCard } from "@/components/ui/link-card";
import { useFormatter } from "@/lib/format";
import { useApi } from "@/lib/runtime";

export function ThresholdLink() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const account = useApi().useQuery("get", "/account").data;
  return (
    <LinkCard
      icon="notifications-outline"
      title={t("alerts.threshold.title")}
      description={
        account &&
        t("alerts.threshold.summary", {
          amount: formatter.formatEuros(account.alert_threshold_eur),
        })
      }
      onPress={() => navigation.navigate("AlertThreshold")}
    />
  );
}
