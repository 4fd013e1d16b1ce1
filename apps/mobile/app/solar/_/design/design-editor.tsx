import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryState } from "@/components/query-state";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Footnote } from "@/components/ui/footnote";
import { Notice } from "@/components/ui/notice";

import { hasCheaperOffer } from "./cheaper-offer";
import {
  buildInstallation,
  type DesignValues,
  type Installation,
} from "./design-form";
import { EnergySection } from "./energy-section";
import { InstallationFields } from "./installation-fields";
import { SavingSection } from "./saving-section";
import { SimulationDataPrompt } from "./simulation-data-prompt";
import { useSimulationQuery } from "./use-simulation-query";
import { VerdictCard } from "./verdict-card";

type DesignEditorProps = {
  supplyId: string;
  form: UseFormReturn<DesignValues>;
  onSave: (installation: Installation) => void;
  isSaving: boolean;
  saveError: unknown;
};

export function DesignEditor({
  supplyId,
  form,
  onSave,
  isSaving,
  saveError,
}: DesignEditorProps) {
  const { t } = useTranslation();
  const query = useSimulationQuery(supplyId, form);
  const { estimate, missing_data: missingData } = query.data ?? {};
  // Placeholder data is the result of the previous values.
  const resultClasses = query.isPlaceholderData
    ? "gap-3 opacity-50"
    : "gap-3 opacity-100";

  if (missingData && !estimate)
    return <SimulationDataPrompt supplyId={supplyId} reason={missingData} />;
  return (
    <>
      <View className={resultClasses}>
        <QueryState isInline query={query}>
          {() => estimate && <VerdictCard estimate={estimate} />}
        </QueryState>
      </View>
      {query.isPlaceholderData && query.isPaused && (
        <Notice tone="warning" message={t("solarDesign.offline")} />
      )}
      {estimate?.already_exports && (
        <Notice message={t("solarDesign.alreadyExports")} />
      )}
      <InstallationFields control={form.control} estimate={estimate} />
      {estimate && (
        <>
          {estimate.is_best_case && (
            <SimulationDataPrompt supplyId={supplyId} reason="best_case" />
          )}
          {missingData && (
            <SimulationDataPrompt supplyId={supplyId} reason={missingData} />
          )}
          <View className={resultClasses}>
            <EnergySection estimate={estimate} />
            <SavingSection estimate={estimate} basis="current_tariff" />
            {hasCheaperOffer(estimate) && (
              <SavingSection estimate={estimate} basis="best_offer" />
            )}
          </View>
          <ErrorNotice error={saveError} />
          <Button
            needsServer
            icon="bookmark-outline"
            label={t("solarDesign.save")}
            onPress={form.handleSubmit(values =>
              onSave(buildInstallation(values)),
            )}
            isLoading={isSaving}
          />
          <Footnote>{t("solarDesign.method")}</Footnote>
        </>
      )}
    </>
  );
}
