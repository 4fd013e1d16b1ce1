import { useTranslation } from "react-i18next";

import { UnknownCostPrompt } from "@/components/consumption/unknown-cost-prompt";
import { QueryState } from "@/components/query-state";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Section } from "@/components/ui/section";
import { StepList } from "@/components/ui/step-list";
import { useFormatter } from "@/lib/format";
import { useApi } from "@/lib/runtime";
import { useSupply } from "@/lib/supply";

import { Calculator } from "./_/calculator";
import { getInitialPowers } from "./_/powers";
import { Recommendation } from "./_/recommendation";

export function PowerScreen() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const adviceQuery = useApi().useQuery("get", "/supplies/{supply_id}/power", {
    params: { path: { supply_id: useSupply().id } },
  });
  return (
    <QueryState query={adviceQuery}>
      {advice => (
        <ScrollContent isRefreshable>
          <Recommendation advice={advice} />
          {advice.missing_data !== "consumption" && (
            <>
              <UnknownCostPrompt missingData={advice.missing_data} />
              {/* The key moves the sliders to a new recommendation. */}
              <Calculator
                key={JSON.stringify(getInitialPowers(advice))}
                advice={advice}
              />
              <Section
                title={t("power.howTo.title")}
                description={t("power.howTo.description")}
              >
                <StepList
                  steps={t("power.howTo.steps", {
                    returnObjects: true,
                    fee: formatter.formatEuros(advice.verification_fee_eur, 2),
                  })}
                />
              </Section>
            </>
          )}
        </ScrollContent>
      )}
    </QueryState>
  );
}
