import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MainFigure } from "@/components/ui/main-figure";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { useSupply } from "@/lib/supply";

type ProposalProps = { label: string; proposal: Schemas["PowerProposal"] };

export function Proposal({ label, proposal }: ProposalProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const supply = useSupply();
  const {
    power_p1_kw: p1Kw,
    power_p2_kw: p2Kw,
    exceeded_hour_count: count,
  } = proposal;

  function describeChange({
    annual_saving_eur: savingEur,
    fee_eur,
  }: Schemas["PowerChange"]): string {
    if (p1Kw === supply.power_p1_kw && p2Kw === supply.power_p2_kw)
      return t("power.change.none");
    const fee = formatter.formatEuros(fee_eur, 2);
    if (savingEur === null) return t("power.change.feeOnly", { fee });
    const amount = formatter.formatEuros(Math.abs(savingEur));
    return t(savingEur < 0 ? "power.change.extraCost" : "power.change.saving", {
      amount,
      fee,
    });
  }

  return (
    <View className="gap-1">
      <MainFigure
        label={label}
        value={formatter.formatPower(p1Kw)}
        unit={
          p1Kw === p2Kw
            ? undefined
            : t("power.andOffPeak", { power: formatter.formatPower(p2Kw) })
        }
      />
      <Text className="text-brand-foreground">
        {describeChange(proposal.change)}
        {count > 0 &&
          ` ${t("power.exceeded", { count, hours: formatter.formatNumber(count) })}`}
      </Text>
    </View>
  );
}
