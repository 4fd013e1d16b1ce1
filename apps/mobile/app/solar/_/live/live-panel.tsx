import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/query-state";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { LinkCard } from "@/components/ui/link-card";
import type { Schemas } from "@/lib/api/types";
import { removeInverterCredentials } from "@/lib/inverter-credentials";
import { useServices } from "@/lib/runtime";
import { useSolarLiveQuery } from "@/lib/solar-live";

import { LinkedInverter } from "./linked-inverter";

type LivePanelProps = { supply: Schemas["Supply"]; onOpenDesigner: () => void };

export function LivePanel({ supply, onOpenDesigner }: LivePanelProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { secureStorage } = useServices();
  const liveQuery = useSolarLiveQuery(supply.id);

  // Reacting to the state also covers an inverter that was unlinked on another device.
  const isUnlinked =
    liveQuery.isFetchedAfterMount &&
    liveQuery.isSuccess &&
    !liveQuery.data.link;
  useEffect(() => {
    if (isUnlinked) removeInverterCredentials(secureStorage, supply.id);
  }, [isUnlinked, secureStorage, supply.id]);

  return (
    <QueryState isInline query={liveQuery}>
      {({ link }) =>
        link ? (
          <LinkedInverter supply={supply} link={link} />
        ) : (
          <>
            <EmptyState
              icon="sunny-outline"
              title={t("solar.noLink.title")}
              message={t("solar.noLink.message")}
            >
              <Button
                needsServer
                label={t("solar.noLink.action")}
                onPress={() =>
                  navigation.navigate("InverterLink", { supplyId: supply.id })
                }
              />
            </EmptyState>
            {!supply.has_solar && (
              <LinkCard
                icon="calculator-outline"
                title={t("solar.designerTeaser.title")}
                description={t("solar.designerTeaser.description")}
                onPress={onOpenDesigner}
              />
            )}
          </>
        )
      }
    </QueryState>
  );
}
