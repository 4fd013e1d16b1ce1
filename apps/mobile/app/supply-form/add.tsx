import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { BillSources } from "@/components/bills/bill-sources";
import { Screen } from "@/components/screen/screen";
import { SectionHeading } from "@/components/ui/section-heading";
import { useApi } from "@/lib/runtime";

import { EMPTY_VALUES } from "./_/form-values";
import { KindField } from "./_/kind-field";
import { buildCreateBody } from "./_/request-body";
import { SupplyForm } from "./_/supply-form";
import { SupplySections } from "./_/supply-sections";

export function AddSupplyScreen({ navigation }: ScreenProps<"AddSupply">) {
  const { t } = useTranslation();
  const createSupply = useApi().useMutation("post", "/supplies", {
    onSuccess: supply => navigation.replace("Supply", { supplyId: supply.id }),
  });
  return (
    <Screen title={t("supply.add")}>
      <SupplyForm
        initialValues={EMPTY_VALUES}
        onSave={values =>
          createSupply.mutateAsync({ body: buildCreateBody(values) })
        }
      >
        <BillSources />
        <SectionHeading title={t("supply.form.manual")} />
        <KindField />
        <SupplySections isNew />
      </SupplyForm>
    </Screen>
  );
}
