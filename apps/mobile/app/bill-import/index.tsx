import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { BillSources } from "@/components/bills/bill-sources";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Footnote } from "@/components/ui/footnote";

import { SupplyBillSources } from "./_/supply-bill-sources";

export function BillImportScreen({ route }: ScreenProps<"BillImport">) {
  const { t } = useTranslation();
  const { supplyId } = route.params;
  return (
    <Screen title={t("bills.add")}>
      <ScrollContent>
        {supplyId ? <SupplyBillSources supplyId={supplyId} /> : <BillSources />}
        <Footnote>{t("billImport.sources.privacy")}</Footnote>
      </ScrollContent>
    </Screen>
  );
}
