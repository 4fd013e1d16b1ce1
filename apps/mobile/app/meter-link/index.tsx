import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { ImportFileButton } from "@/components/meter/import-file-button";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { EmptyState } from "@/components/ui/empty-state";
import type { Schemas } from "@/lib/api/types";
import { useMeterQuery } from "@/lib/meter";

import { Introduction } from "./_/introduction";
import { LinkedStatus } from "./_/linked-status";
import { PendingGuide } from "./_/pending-guide";
import { RevokeButton } from "./_/revoke-button";

export function MeterLinkScreen({ route }: ScreenProps<"MeterLink">) {
  const { t } = useTranslation();
  const { supplyId } = route.params;
  const meterQuery = useMeterQuery(supplyId);

  function renderStep(meter: Schemas["MeterState"]) {
    const { operator, link, status } = meter;
    if (!operator) {
      return (
        <EmptyState
          icon="unlink-outline"
          title={t("meter.unconfigured.title")}
          message={t("meter.unconfigured.message")}
        >
          <ImportFileButton supplyId={supplyId} isPrimary />
        </EmptyState>
      );
    }
    if (link && status === "pending") {
      return (
        <PendingGuide supplyId={supplyId} link={link} operator={operator} />
      );
    }
    if (link && status === "linked") {
      return <LinkedStatus supplyId={supplyId} meter={meter} link={link} />;
    }
    return <Introduction supplyId={supplyId} link={link} />;
  }

  return (
    <Screen
      title={t("meter.title")}
      subtitle={
        meterQuery.data && t(`meter.statuses.${meterQuery.data.status}`)
      }
    >
      <QueryState query={meterQuery}>
        {meter => (
          // The key scrolls each step to its top.
          <ScrollContent key={meter.status} isRefreshable>
            {renderStep(meter)}
            {(meter.status === "pending" || meter.status === "linked") && (
              <RevokeButton supplyId={supplyId} status={meter.status} />
            )}
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
