import { useState } from "react";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/query-state";
import { Section } from "@/components/ui/section";
import type { Schemas } from "@/lib/api/types";

import { ChangeTiles } from "./change-tiles";
import { DemandNotice } from "./demand-notice";
import { PeakChart } from "./peak-chart";
import { PowerSlider } from "./power-slider";
import { findOutcome, getInitialPowers, POWER_PERIODS } from "./powers";
import { usePowerOptions } from "./use-power-options";

type CalculatorProps = { advice: Schemas["PowerAdvice"] };

export function Calculator({ advice }: CalculatorProps) {
  const { t } = useTranslation();
  const initialPowers = getInitialPowers(advice);
  const [powers, setPowers] = useState(initialPowers);
  const optionsQuery = usePowerOptions(powers, initialPowers);

  function renderControls(options: Schemas["PowerOptions"]) {
    const { change, exceededHourCount } = findOutcome(options, powers);
    return (
      <Section title={t("power.calculator")}>
        {POWER_PERIODS.map(period => (
          <PowerSlider
            key={period}
            label={t(`power.periods.${period}`)}
            demand={advice[period]}
            options={options[period]}
            powerKw={powers[period]}
            onChange={powerKw =>
              setPowers(current => ({ ...current, [period]: powerKw }))
            }
          />
        ))}
        <ChangeTiles change={change} />
        <DemandNotice
          advice={advice}
          powers={powers}
          exceededHourCount={exceededHourCount}
        />
      </Section>
    );
  }

  return (
    <>
      <QueryState query={optionsQuery} isInline>
        {renderControls}
      </QueryState>
      {advice.monthly_peaks.length > 0 && (
        <PeakChart peaks={advice.monthly_peaks} powers={powers} />
      )}
    </>
  );
}
