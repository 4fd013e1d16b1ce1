import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

import { describeSpecialPrice } from "./special-price";

type TermsSectionProps = { breakdown: Schemas["OfferBreakdown"] };

export function TermsSection({
  breakdown: { offer, terms },
}: TermsSectionProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function describeIntroPrice({
    month_count,
    second_year_eur,
  }: Schemas["IntroPrice"]): string {
    const secondYear =
      second_year_eur === null
        ? t("offer.terms.laterPriceUnknown")
        : t("offer.terms.secondYear", {
            amount: formatter.formatEuros(second_year_eur),
          });
    const length =
      month_count === null
        ? t("offer.terms.introLengthUnknown")
        : t("offer.terms.introPrice", { count: month_count });
    return `${length} ${secondYear}`;
  }

  function describeMinimumTerm(monthCount: number | null): string {
    if (monthCount === null) return t("offer.terms.minimumTermUnknown");
    return monthCount === 0
      ? t("offer.terms.noMinimumTerm")
      : t("offer.terms.minimumTerm", { count: monthCount });
  }

  return (
    <Section title={t("offer.terms.title")}>
      <Text>{t(`offer.types.${offer.type}`)}</Text>
      {offer.type === "regulated" && !offer.badges.includes("current") && (
        <Notice message={t("offer.terms.regulatedSignUp")} />
      )}
      {terms.special_price && (
        <Notice
          icon="time-outline"
          message={describeSpecialPrice(terms.special_price, t, formatter)}
        />
      )}
      {terms.intro_price && (
        <Notice
          tone="warning"
          message={describeIntroPrice(terms.intro_price)}
        />
      )}
      {offer.badges.includes("loses_social_discount") && (
        <Notice tone="warning" message={t("compare.socialDiscountWarning")} />
      )}
      {terms.virtual_battery_percent > 0 && (
        <Text>
          {t("offer.terms.virtualBattery", {
            percent: formatter.formatPercent(terms.virtual_battery_percent),
          })}
        </Text>
      )}
      {terms.surcharge_price > 0 && (
        <Text>
          {t("offer.terms.surcharge", {
            price: formatter.formatUnitPrice(terms.surcharge_price),
          })}
        </Text>
      )}
      {terms.new_customers_only && (
        <Text>{t("offer.terms.newCustomersOnly")}</Text>
      )}
      <Text>{describeMinimumTerm(terms.minimum_term_months)}</Text>
    </Section>
  );
}
