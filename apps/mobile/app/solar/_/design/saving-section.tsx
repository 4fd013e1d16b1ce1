import { useTranslation } from "react-i18next";

import { OfferBadges } from "@/components/offers/offer-badges";
import { RecentLevelNote } from "@/components/offers/recent-level-note";
import { SupplierLogo } from "@/components/offers/supplier-logo";
import { ListItem } from "@/components/ui/list-item";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

import { SavingTiles } from "./saving-tiles";

type SavingSectionProps = {
  estimate: Schemas["SolarEstimate"];
  basis: "current_tariff" | "best_offer";
};

export function SavingSection({ estimate, basis }: SavingSectionProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const saving = estimate[basis];
  if (!saving) return null;

  const { offer, battery_saving_eur: batterySavingEur } = saving;
  return (
    <Section title={t(`solarDesign.savings.${basis}.title`)}>
      {basis === "best_offer" && (
        <>
          <ListItem
            leading={
              <SupplierLogo name={offer.supplier} logoUrl={offer.logo_url} />
            }
            title={offer.name}
            description={offer.supplier}
          />
          <OfferBadges offer={offer} />
        </>
      )}
      <Text>
        {t("solarDesign.savings.annualCost", {
          amount: formatter.formatEuros(offer.annual_eur),
        })}{" "}
        {/* Compare scales a partial year instead of completing it, so its figure would differ. */}
        {!estimate.is_partial &&
          t(`solarDesign.savings.${basis}.baseline`, {
            amount: formatter.formatEuros(saving.baseline_eur),
          })}
      </Text>
      <SavingTiles saving={saving} isBestCase={estimate.is_best_case} />
      {basis === "best_offer" && (
        <Text variant="caption">{t("solarDesign.savings.switchExcluded")}</Text>
      )}
      {batterySavingEur !== null && (
        <Notice
          icon="battery-charging-outline"
          message={
            Math.round(batterySavingEur) > 0
              ? t("solarDesign.savings.batteryAdds", {
                  amount: formatter.formatEuros(batterySavingEur),
                })
              : t("solarDesign.savings.batteryAddsNothing")
          }
        />
      )}
      <RecentLevelNote offer={offer} />
    </Section>
  );
}
