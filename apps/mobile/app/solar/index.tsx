import { useState } from "react";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { ChipGroup } from "@/components/ui/chip-group";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useApi } from "@/lib/runtime";

import { DesignerPanel } from "./_/design/designer-panel";
import { FreshnessBadge } from "./_/live/freshness-badge";
import { LivePanel } from "./_/live/live-panel";
import { NoSupplyPrompt } from "./_/no-supply-prompt";

const MODES = ["live", "designer"] as const;

export function SolarScreen() {
  const { t } = useTranslation();
  const [mode, setMode] = useState<(typeof MODES)[number]>("live");
  const [chosenSupplyId, setChosenSupplyId] = useState<string>();
  const suppliesQuery = useApi().useQuery("get", "/supplies");
  const supplies =
    suppliesQuery.data?.filter(({ kind }) => kind === "electricity") ?? [];
  const isLive = mode === "live";
  const supply =
    supplies.find(({ id }) => id === chosenSupplyId) ??
    // Until the user chooses, watch a home with panels and simulate one without.
    supplies.find(({ has_solar }) => has_solar === isLive) ??
    supplies[0];

  function renderPanel() {
    if (!supply) return <NoSupplyPrompt />;
    return isLive ? (
      <LivePanel
        key={supply.id}
        supply={supply}
        onOpenDesigner={() => setMode("designer")}
      />
    ) : (
      <DesignerPanel key={supply.id} supplyId={supply.id} />
    );
  }

  return (
    <Screen
      isMainTab
      title={t("solar.tab")}
      action={isLive && supply && <FreshnessBadge supplyId={supply.id} />}
    >
      <ScrollContent isRefreshable>
        <SegmentedControl
          label={t("solar.modeLabel")}
          options={MODES.map(value => ({
            value,
            label: t(`solar.modes.${value}`),
          }))}
          value={mode}
          onChange={setMode}
        />
        {supply && supplies.length > 1 && (
          <ChipGroup
            label={t("solar.supplyLabel")}
            options={supplies.map(({ id, alias }) => ({
              value: id,
              label: alias,
            }))}
            value={supply.id}
            onChange={setChosenSupplyId}
          />
        )}
        <QueryState isInline query={suppliesQuery}>
          {renderPanel}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
