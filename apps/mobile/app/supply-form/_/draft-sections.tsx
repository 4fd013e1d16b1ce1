import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDraftDescriptions } from "@/components/bills/use-draft-descriptions";
import { Button } from "@/components/ui/button";
import { DetailRow } from "@/components/ui/detail-row";
import { ListItem } from "@/components/ui/list-item";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import type { Schemas } from "@/lib/api/types";

import { AliasField } from "./alias-field";
import { describesWholeSupply } from "./draft-values";
import { HomeSection } from "./home-section";
import { KindField } from "./kind-field";
import { SupplySections } from "./supply-sections";

type DraftSectionsProps = { draft: Schemas["BillDraftResult"] };

/** Summarizes what a bill gave, and shows the whole form if something is missing or on request. */
export function DraftSections({ draft }: DraftSectionsProps) {
  const { t } = useTranslation();
  const descriptions = useDraftDescriptions(draft);
  const [showsAllFields, setShowsAllFields] = useState(
    !describesWholeSupply(draft),
  );
  if (showsAllFields) {
    return (
      <>
        <Notice
          message={t(
            draft.has_social_discount
              ? "billImport.newSupply.checkSocialDiscount"
              : "billImport.newSupply.complete",
          )}
        />
        {draft.kind === null && <KindField />}
        <SupplySections isNew />
      </>
    );
  }
  const quantity = draft.kind === "gas" ? "annual_gas_kwh" : "power";
  return (
    <>
      <Section title={t("billImport.newSupply.title")}>
        <AliasField />
      </Section>
      <Section title={t("billImport.newSupply.summary")}>
        <DetailRow
          label={t("supply.form.postcode")}
          value={draft.postcode ?? ""}
        />
        <DetailRow
          label={t(`billImport.values.${quantity}`)}
          value={descriptions[quantity]}
        />
        <ListItem
          title={t("supply.form.cupsName")}
          description={draft.cups ?? ""}
        />
        {draft.has_usable_prices || draft.regulated_tariff_id ? (
          <ListItem
            title={t("billImport.values.tariff")}
            description={descriptions.tariff}
          />
        ) : (
          <Notice message={t("billImport.newSupply.noPrices")} />
        )}
        <Button
          variant="outline"
          icon="create-outline"
          label={t("billImport.newSupply.showAll")}
          onPress={() => setShowsAllFields(true)}
        />
      </Section>
      <HomeSection />
    </>
  );
}
