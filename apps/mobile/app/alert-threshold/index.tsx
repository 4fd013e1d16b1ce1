import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Section } from "@/components/ui/section";
import { StepList } from "@/components/ui/step-list";
import { useApi } from "@/lib/runtime";

import { ThresholdForm } from "./_/threshold-form";

export function AlertThresholdScreen() {
  const { t } = useTranslation();
  const accountQuery = useApi().useQuery("get", "/account");
  return (
    <Screen title={t("alerts.threshold.title")}>
      <ScrollContent>
        <QueryState isInline query={accountQuery}>
          {account => (
            <ThresholdForm thresholdEur={account.alert_threshold_eur} />
          )}
        </QueryState>
        <Section title={t("alerts.rules.title")}>
          <StepList
            steps={[
              t("alerts.rules.nightly"),
              t("alerts.rules.weekly"),
              t("alerts.rules.hourlyPrices"),
            ]}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
