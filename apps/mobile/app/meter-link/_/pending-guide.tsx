import { useTranslation } from "react-i18next";

import { ImportFileButton } from "@/components/meter/import-file-button";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Footnote } from "@/components/ui/footnote";
import { Section } from "@/components/ui/section";
import { StepList } from "@/components/ui/step-list";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { openLink } from "@/lib/links";

import { CopyRow } from "./copy-row";
import { ProblemNotice } from "./problem-notice";
import { SyncButton } from "./sync-button";

type PendingGuideProps = {
  supplyId: string;
  link: Schemas["MeterLinkState"];
  operator: Schemas["DatadisOperator"];
};

export function PendingGuide({ supplyId, link, operator }: PendingGuideProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!link.authorization_end) {
    return (
      <EmptyState
        icon="hourglass-outline"
        title={t("meter.preparing.title")}
        message={t("meter.preparing.message")}
      >
        <ProblemNotice link={link} />
        <SyncButton
          supplyId={supplyId}
          label={t(link.is_running ? "meter.contacting" : "common.retry")}
          isRunning={link.is_running}
        />
        {link.problem && <ImportFileButton supplyId={supplyId} />}
      </EmptyState>
    );
  }
  return (
    <>
      <Card variant="brand">
        <CopyRow label={t("meter.pending.operatorNif")} value={operator.nif} />
        <CopyRow
          label={t("meter.pending.endDate")}
          value={formatter.formatDate(link.authorization_end, "numeric")}
        />
        <Text className="text-brand-foreground">
          {t("meter.pending.reason")}
        </Text>
      </Card>
      <Section title={t("meter.pending.title")}>
        <StepList
          steps={t("meter.pending.steps", {
            returnObjects: true,
            cups: link.cups,
          })}
        />
        <Button
          icon="open-outline"
          label={t("meter.openDatadis")}
          onPress={() => openLink(operator.portal_url)}
        />
        <SyncButton
          supplyId={supplyId}
          label={t(
            link.is_running ? "meter.contacting" : "meter.pending.check",
          )}
          isRunning={link.is_running}
        />
        <ProblemNotice link={link} />
      </Section>
      <Footnote>
        {t("meter.pending.expiry", {
          date: formatter.formatDate(link.request_expires_at),
        })}
        {link.checked_at &&
          ` ${t("meter.pending.lastCheck", { time: formatter.formatDateTime(link.checked_at) })}`}
      </Footnote>
    </>
  );
}
