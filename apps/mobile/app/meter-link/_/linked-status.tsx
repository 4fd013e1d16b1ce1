import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { HistoryProgress } from "@/components/meter/history-progress";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Footnote } from "@/components/ui/footnote";
import { ListItem } from "@/components/ui/list-item";
import { Section } from "@/components/ui/section";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { isLoadingHistory } from "@/lib/meter";

import { HolderForm } from "./holder-form";
import { ProblemNotice } from "./problem-notice";
import { SyncButton } from "./sync-button";

type LinkedStatusProps = {
  supplyId: string;
  meter: Schemas["MeterState"];
  link: Schemas["MeterLinkState"];
};

export function LinkedStatus({ supplyId, meter, link }: LinkedStatusProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { last_sync_at: lastSyncAt, newest_reading_date: newestDate } = meter;
  const endDate =
    link.authorization_end && formatter.formatDate(link.authorization_end);
  const details = [
    {
      title: t("meter.lastSync"),
      value: lastSyncAt && formatter.formatDateTime(lastSyncAt),
    },
    {
      title: t("meter.linked.newestReading"),
      value: newestDate && formatter.formatDate(newestDate),
    },
    { title: t("meter.linked.authorizedUntil"), value: endDate },
  ];
  return (
    <>
      {link.needs_renewal && (
        <Section
          title={t("meter.attention.linked")}
          description={t("meter.renewal", { date: endDate })}
        >
          <HolderForm
            supplyId={supplyId}
            submitLabel={t("meter.authorizeAgain")}
          />
        </Section>
      )}
      <EmptyState
        icon="checkmark"
        title={t("meter.linked.title")}
        message={t("meter.linked.message")}
      >
        {isLoadingHistory(meter) && <HistoryProgress link={link} />}
        <ProblemNotice link={link} />
        <Button
          label={t("compare.seeOffers")}
          onPress={() =>
            navigation.navigate(
              "Supply",
              { supplyId, screen: "Compare" },
              { pop: true },
            )
          }
        />
      </EmptyState>
      <Card>
        {details.map(({ title, value }) => (
          <ListItem
            key={title}
            title={title}
            description={value ?? t("meter.linked.notYet")}
          />
        ))}
        <SyncButton
          supplyId={supplyId}
          label={t(
            link.is_running ? "meter.contacting" : "meter.linked.syncNow",
          )}
          isRunning={link.is_running}
        />
        <Footnote>{t("meter.linked.syncLimit")}</Footnote>
      </Card>
    </>
  );
}
